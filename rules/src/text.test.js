import assert from 'node:assert/strict'
import { test } from 'node:test'

import { textField } from './text.js'

test('a name is one line with single spaces, while a post keeps its own', () => {
  const typed = ' Café     Late\r\n深夜　便 '
  assert.equal(textField({ max: 60 }).parse(typed), 'Café Late 深夜　便')
  assert.equal(textField({ max: 60, multiline: true }).parse(typed), 'Café     Late\n深夜　便')
})
