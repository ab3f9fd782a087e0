import { looseKey } from '@dialglow/rules/names'

const BEFORE_LATIN_WORD = /(?<!\p{Script=Latin})(?=\p{Script=Latin})/u

// The loose key of an emoji or a symbol is empty, so those are compared as they are written.
const plainKey = text => text.normalize('NFKC').replace(/\s|\uFE0F/g, '')

// The key has no spaces, but "music at" holds no cat: a match across words must begin with one.
function standsIn(text, wordKey) {
  const words = text.normalize('NFKC').split(BEFORE_LATIN_WORD).map(looseKey)
  return words.some(
    (word, at) => word.includes(wordKey) || words.slice(at).join('').startsWith(wordKey)
  )
}

export function isMuted(text, mutedWords) {
  if (!text || mutedWords.length === 0) return false
  const key = looseKey(text)
  return mutedWords.some(word => {
    const wordKey = looseKey(word)
    if (!wordKey) return plainKey(word) !== '' && plainKey(text).includes(plainKey(word))
    return key.includes(wordKey) && (!/^[a-z]/.test(wordKey) || standsIn(text, wordKey))
  })
}

export const isPostMuted = ({ text, poll }, mutedWords) =>
  [text, ...(poll?.options ?? [])].some(part => isMuted(part, mutedWords))
