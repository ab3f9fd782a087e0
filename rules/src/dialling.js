import { getCountryCallingCode } from 'libphonenumber-js'

const TO_FLAG_LETTER = 0x1f1e6 - 'A'.codePointAt(0)

// 'JP' as people know it from a phone's keypad: '🇯🇵 +81'.
export function diallingLabel(region) {
  const flag = region.replace(/./g, letter =>
    String.fromCodePoint(letter.codePointAt(0) + TO_FLAG_LETTER)
  )
  return `${flag} +${getCountryCallingCode(region)}`
}
