// How alike two search keys are.
import { escapeRegExp, range, sumBy } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'

const CLOSE_TRIGRAMS = 0.75
const SHORTEST_WITH_TYPO = 4
const WEIGHT_PER_TYPO = 7

// A kanji, kana or hangul says about as much as two letters.
const weigh = key => sumBy([...key], character => (character >= '\u2e80' ? 2 : 1))

function trigrams(key) {
  const padded = ` ${key} `
  return new Set(range(key.length).map(at => padded.slice(at, at + 3)))
}

function trigramShare(a, b) {
  const [ofA, ofB] = [trigrams(a), trigrams(b)]
  return (2 * [...ofA].filter(gram => ofB.has(gram)).length) / (ofA.size + ofB.size)
}

// The shorter a name, the less may stand around it: "PM" is inside many names by chance.
const standsInside = (part, whole) => whole.includes(part) && weigh(whole) <= weigh(part) ** 2 / 2

// Every way to get one character wrong: another, one too many, one too few, or two swapped.
function typoPattern(key) {
  const characters = [...key].map(escapeRegExp)
  const spell = (at, count, ...instead) =>
    [...characters.slice(0, at), ...instead, ...characters.slice(at + count)].join('')
  return characters
    .flatMap((character, at) => [
      spell(at, 1, `(?:.?|.${character}|${character}.)`),
      spell(at, 2, characters[at + 1], character)
    ])
    .join('|')
}

function differByTypos(a, b) {
  const edits = distance(a, b)
  if (edits > 2) return false
  const swapped = edits === 2 && [...a].sort().join('') === [...b].sort().join('')
  return (swapped ? 1 : edits) * WEIGHT_PER_TYPO <= Math.max(weigh(a), weigh(b))
}

// From 0, not worth a warning, to 1, the same key.
export function likeness(a, b) {
  if (a === b) return 1
  const share = trigramShare(a, b)
  const alike =
    share >= CLOSE_TRIGRAMS || standsInside(a, b) || standsInside(b, a) || differByTypos(a, b)
  return alike ? 0.1 + 0.8 * share : 0
}

export const forgivesTypo = query => [...query].length >= SHORTEST_WITH_TYPO

// Gives a test for keys that would hold the query but for one slip of the thumb.
export function matchWithTypo(query) {
  const pattern = new RegExp(typoPattern(query), 'u')
  return key => pattern.test(key)
}
