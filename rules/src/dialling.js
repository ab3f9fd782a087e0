import { getCountryCallingCode } from 'libphonenumber-js'

const TO_FLAG_LETTER = 0x1f1e6 - 'A'.codePointAt(0)

// 'JP +81 🇯🇵'. The letters lead, so that typing them finds a country in a long list.
export function diallingLabel(region) {
  const flag = region.replace(/./g, letter =>
    String.fromCodePoint(letter.codePointAt(0) + TO_FLAG_LETTER)
  )
  return `${region} +${getCountryCallingCode(region)} ${flag}`
}
