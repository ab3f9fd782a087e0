const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu
const LETTERS = /\P{M}\p{M}{0,2}/gu
const FILLER = /^(a|an|and|at|for|in|of|on|the|to|with)$/i
// Scripts in which the start of the first word reads better than initials.
const UNSPACED = /^[\u2e80-\ud7ff]/

const lettersOf = text => text.match(LETTERS) ?? []

// The two characters that stand for a name on its cover.
export function monogram(name) {
  const text = name.normalize('NFKC').trim()
  const words = text.match(WORDS) ?? [text]
  const telling = words.filter(word => !FILLER.test(word))
  const [first, second] = telling.length > 0 ? telling : words
  if (second && !UNSPACED.test(first) && !UNSPACED.test(second)) {
    return (lettersOf(first)[0] + lettersOf(second)[0]).toUpperCase()
  }
  const [initial = '', next = ''] = lettersOf(first)
  return initial.toUpperCase() + next
}
