import assert from 'node:assert/strict'
import { test } from 'node:test'

import { programChanges, programInput, programNameField } from './programs.js'

const ruleFor = name => programNameField.safeParse(name).error?.issues[0].params.rule

test('a name has 2 to 60 characters and more than punctuation', () => {
  assert.equal(ruleFor('夜話'), undefined)
  assert.equal(ruleFor('👨‍👩‍👧‍👦'.repeat(60)), undefined)
  assert.equal(ruleFor(' 夜 '), 'too_short')
  assert.equal(ruleFor('a'.repeat(61)), 'too_long')
  assert.equal(ruleFor('\ufdfa'.repeat(60)), 'too_long')
  assert.equal(ruleFor('!? 〜'), 'only_punctuation')
})

test('a new program gets defaults, and a correction changes only what it names', () => {
  const named = { name: 'Owl Hours', genre: 'talk' }
  assert.deepEqual(programInput.parse(named), { ...named, dayNote: '', timeZone: 'UTC' })
  assert.deepEqual(programChanges.parse({ genre: 'news' }), { genre: 'news' })
})
