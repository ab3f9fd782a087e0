import assert from 'node:assert/strict'
import { test } from 'node:test'

import { codeRequestSchema, handleKey, handleSchema, parsePhone, phoneSchema } from './accounts.js'
import { problemsByField } from './problems.js'

function ruleBroken(schema, input) {
  const { error } = schema.safeParse(input)
  return error && Object.values(problemsByField(error.issues))[0].rule
}

test('a handle can be written in any script', () => {
  for (const handle of [
    'owl_99',
    'ラジオっ子',
    'コーヒー',
    'Радио',
    'हिन्दी_fan',
    'smooth_operator'
  ]) {
    assert.equal(handleSchema.parse({ handle }).handle, handle)
  }
  assert.equal(handleKey('＠ﾗｼﾞｵ_Ｆａｎ'), 'ラジオ_fan')
})

test('a handle that is invisible in part, or could pass for another, is refused with the reason', () => {
  const refused = {
    required: ['\u3164\u3164\u3164'],
    too_short: ['ab'],
    too_long: ['a'.repeat(21)],
    broken_character: ['owl\0', 'owl\ud800'],
    handle_characters: ['night owl', 'ow\u200bl', 'owl\u3164', 'owl\ufe0f', 'owl🦉', '\u0301owl'],
    handle_scripts: ['r\u0430dio', 'radi\u03bf'],
    handle_reserved: ['Operator', 'ＡＤＭＩＮ_1', 'dial_glow_news', '運営チーム']
  }
  for (const [rule, handles] of Object.entries(refused)) {
    for (const handle of handles) assert.equal(ruleBroken(handleSchema, { handle }), rule, handle)
  }
})

test('a phone number is read as people write it', () => {
  for (const input of [
    { phone: '＋８１ ９０ １２３４ ５６７８' },
    { phone: '+81 (0)90-1234-5678', region: 'US' },
    { phone: '\u202a090‐1234‐5678\u202c', region: 'jp' }
  ]) {
    assert.equal(parsePhone(phoneSchema.parse(input)).number, '+819012345678')
  }
})

test('a code goes to exactly one well-formed address', () => {
  for (const [input, rule] of [
    [{}, 'required'],
    [{ email: 'a@example.com', phone: '+819012345678' }, 'required'],
    [{ email: 'a@example.com, b@example.com' }, 'email'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
    [{ email: 'ann lee@example.com' }, 'email'],
    [{ phone: '090-1234-5678' }, 'phone'],
    [{ phone: '090-1234-5678', region: 'Japan' }, 'region']
  ]) {
    assert.equal(ruleBroken(codeRequestSchema, input), rule, JSON.stringify(input))
  }
})
