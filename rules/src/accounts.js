import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js'
import { z } from 'zod'

import { problem } from './problems.js'
import { storableString, textField } from './text.js'

export const LANGUAGES = ['en', 'ja']
export const CODE_LENGTH = 8
export const CODE_MINUTES = 10
export const HANDLE_LENGTH = { min: 3, max: 20 }
export const HANDLE_HOLD_DAYS = 30

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu
const DASHES = /[\p{Dash}ー]/gu

// Full-width letters and digits become plain, and the blanks that pasting brings along go.
const plain = text => text.normalize('NFKC').replace(INVISIBLE, '').trim()
const compact = text => plain(text).replace(/\s/g, '')
const required = problem('required', 'Must not be empty.')

export const languageSchema = z.object({ language: z.enum(LANGUAGES) })

const mailAddress = z.email().max(254)

const emailField = storableString
  .overwrite(text => plain(text).toLowerCase().replaceAll('。', '.'))
  .refine(Boolean, required)
  .refine(
    text => mailAddress.safeParse(text).success,
    problem('email', 'Enter a mail address such as name@example.com.')
  )

export const REGIONS = getCountries()
export const isRegion = code => REGIONS.includes(code)

// `region` says how to read a number that has no country code. Gives { number, country }.
export function parsePhone({ phone, region }) {
  const parsed = parsePhoneNumberFromString(phone, { defaultCountry: region, extract: false })
  return parsed?.isValid() ? parsed : undefined
}

const phoneFields = {
  phone: storableString.overwrite(compact).refine(Boolean, required),
  region: storableString
    .overwrite(text => compact(text).toUpperCase())
    .refine(isRegion, problem('region', 'Use a two-letter country code such as JP.'))
    .optional()
}

const dialable = z.refine(input => input.phone === undefined || parsePhone(input), {
  ...problem('phone', 'Enter a phone number with its country code, such as +81 90 1234 5678.'),
  path: ['phone']
})

export const emailSchema = z.object({ email: emailField })
export const phoneSchema = z.object(phoneFields).check(dialable)

export const codeRequestSchema = z
  .object({ email: emailField, ...phoneFields, ...languageSchema.shape })
  .partial()
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    ...problem('required', 'Give either a mail address or a phone number.'),
    path: ['email']
  })
  .check(dialable)

export const codeSchema = z.object({
  code: storableString
    .overwrite(text => compact(text).replace(DASHES, ''))
    .refine(
      text => text.length === CODE_LENGTH && /^\d+$/.test(text),
      problem('code', `Enter all ${CODE_LENGTH} digits.`, { length: CODE_LENGTH })
    )
})

export const formatCode = code => `${code.slice(0, 4)} ${code.slice(4)}`

const tidyHandle = text => text.normalize('NFKC').trim().replace(/^@/, '')

export const handleKey = handle => tidyHandle(handle).toLowerCase()

const SERVICE_NAME = /dialglow|ダイ[アヤ]ルグロ[ーウ]|運営/u
const STAFF_TITLE =
  /^(the)?(admin|administrator|moderator|official|operator|staff|support|system)s?(team)?$|^(管理者|管理人|公式|事務局|サポート|スタッフ|モデレーター|オペレーター)$/u

function posesAsService(handle) {
  const letters = handleKey(handle).replace(/[\p{N}_]/gu, '')
  return SERVICE_NAME.test(letters) || STAFF_TITLE.test(letters)
}

// Cyrillic and Greek have twins of Latin letters, so a mix could pass for someone else.
const mixesScripts = handle =>
  /\p{Script=Latin}/u.test(handle) && /[\p{Script=Cyrillic}\p{Script=Greek}]/u.test(handle)

export const handleSchema = z.object({
  handle: z
    .string()
    .overwrite(tidyHandle)
    .pipe(
      textField(HANDLE_LENGTH)
        .refine(
          text =>
            /^(\p{L}\p{M}*|[\p{Nd}_])+$/u.test(text) &&
            !/\p{Default_Ignorable_Code_Point}/u.test(text),
          problem('handle_characters', 'Use only letters, digits and _.')
        )
        .refine(
          text => !mixesScripts(text),
          problem('handle_scripts', 'Do not mix Latin letters with Cyrillic or Greek ones.')
        )
        .refine(
          text => !posesAsService(text),
          problem('handle_reserved', 'This handle is reserved.')
        )
    )
})
