import assert from 'node:assert/strict'
import { test } from 'node:test'

import { likeness, matchWithTypo } from './likeness.js'
import { searchKey } from './names.js'

const between = (a, b) => likeness(searchKey(a), searchKey(b))

test('a strand in front, filler words, a typo or other kana draw a warning either way round', () => {
  for (const [a, b] of [
    ['MOON 夜更かし喫茶室', '夜更かし喫茶室'],
    ['The Al Voss Show', 'Al Voss'],
    ['Midnight Mailbag', 'Midnight Malibag'],
    ['Owl Hours', 'Owl Huors'],
    ['Ｑらじ', 'Qラジ']
  ]) {
    assert.ok(between(a, b) > 0, `${a} and ${b}`)
    assert.equal(between(a, b), between(b, a))
  }
})

test('a very short name or one shared word draws no warning', () => {
  for (const [a, b] of [
    ['AM', 'Sweet Dreams'],
    ['AM', 'FM'],
    ['夜話', '港町の夜話と音楽'],
    ['Midnight Mailbag', 'Midnight Jazz']
  ]) {
    assert.equal(between(a, b), 0, `${a} and ${b}`)
  }
})

test('search forgives one slip, and not two', () => {
  const finds = query => matchWithTypo(query)('themidnightmailbag')
  for (const query of ['midnigt', 'midnighht', 'midnjght', 'mindight']) assert.ok(finds(query))
  assert.ok(!finds('mudnught'))
})
