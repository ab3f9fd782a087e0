import { countGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

import { problem } from './problems.js'

// Room for the longest emoji, but not for towers of combining marks.
const UNITS_PER_CHARACTER = 16

const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]/u
const UNSTORABLE = /[\0\p{Cs}]/u

export const tidyText = text => (VISIBLE.test(text) ? text.replace(/\r\n?/g, '\n').trim() : '')

const asOneLine = text => text.replace(/[\p{Cc}\u2028\u2029]/gu, ' ').replace(/\s{2,}/g, ' ')

export const countCharacters = text => countGraphemes(tidyText(text))

// Any string that PostgreSQL can hold as it is.
export const storableString = z
  .string()
  .refine(
    text => !UNSTORABLE.test(text),
    problem('broken_character', 'Contains a NUL or half of a surrogate pair.')
  )

// Text that people type, measured in characters as they see them.
export function textField({ min = 0, max, multiline = false }) {
  const tooLong = problem('too_long', `Use at most ${max} characters.`, { max })
  return storableString
    .overwrite(text => tidyText(multiline ? text : asOneLine(text)))
    .refine(text => min === 0 || text !== '', problem('required', 'Must not be empty.'))
    .refine(
      text => text.length <= max * UNITS_PER_CHARACTER && countGraphemes(text) <= max,
      tooLong
    )
    .refine(
      text => min <= 1 || countGraphemes(text) >= min,
      problem('too_short', `Use at least ${min} characters.`, { min })
    )
    .describe(`${min} to ${max} characters`)
}
