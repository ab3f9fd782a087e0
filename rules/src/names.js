import { deburr } from 'es-toolkit'

// NFKC has already turned ～ into ~, and 〜 is punctuation.
const IGNORED = /[\p{White_Space}\p{P}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800~]/gu
const DECORATION = /[\p{S}\p{Me}ー]/gu
const KATAKANA = /[ァ-ヶヽヾ]/g
const SMALL_VOWELS = /[ぁぃぅぇぉ]/g

const shiftBy = steps => kana => String.fromCharCode(kana.charCodeAt(0) + steps)

// Two names with one key are the same name.
export const nameKey = name =>
  name
    .normalize('NFKC')
    .toLowerCase()
    // Lower-casing picks a sigma by where the word ends, and spacing must not matter.
    .replace(/ς/g, 'σ')
    .replace(IGNORED, '')
    .normalize('NFKC')

// Also blind to symbols, accents, long vowels and the kind of kana. Empty for symbols alone.
export const looseKey = text =>
  deburr(nameKey(text))
    .replace(DECORATION, '')
    .replace(KATAKANA, shiftBy(-0x60))
    .replace(SMALL_VOWELS, shiftBy(1))
    .normalize('NFC')

// What search and the similar-name warning compare, so that "♪♪" can be found too.
export const searchKey = name => looseKey(name) || nameKey(name)
