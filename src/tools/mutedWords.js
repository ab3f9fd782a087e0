import { looseKey } from '@dialglow/rules/names'

// The loose key of an emoji or a symbol is empty, so those are compared as they are written.
const plainKey = text => text.normalize('NFKC').replace(/\s|\uFE0F/g, '')

export function isMuted(text, mutedWords) {
  if (!text || mutedWords.length === 0) return false
  const key = looseKey(text)
  return mutedWords.some(word => {
    const wordKey = looseKey(word)
    if (wordKey) return key.includes(wordKey)
    return plainKey(word) !== '' && plainKey(text).includes(plainKey(word))
  })
}
