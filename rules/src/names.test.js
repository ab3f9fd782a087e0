import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { looseKey, nameKey, searchKey } from './names.js'

const SEEDED = { seed: 1242, numRuns: 300 }
const letters = fc.array(fc.constantFrom(...'abzABZ019éÖΣσ深夜らじおラジオパ한♪'), { minLength: 1 })
const noise = fc.constantFrom(...' \u3000\t\u200b\u00ad\ufeff・!！?「」-_.~～〜', '')
const widen = text =>
  text.replace(/[!-~]/g, ascii => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0))

test('case, width, spacing, punctuation and invisible characters never make a new name', () => {
  fc.assert(
    fc.property(letters, fc.infiniteStream(noise), (name, gaps) => {
      const respelled = name.map(letter => letter + gaps.next().value).join('')
      assert.equal(nameKey(widen(respelled.toUpperCase())), nameKey(name.join('')))
      assert.equal(nameKey(respelled.normalize('NFD')), nameKey(name.join('')))
    }),
    SEEDED
  )
})

test('a key is its own key, and the same name is always a similar one', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      assert.equal(nameKey(nameKey(name)), nameKey(name))
      assert.equal(looseKey(nameKey(name)), looseKey(name))
      assert.equal(looseKey(looseKey(name)), looseKey(name))
    }),
    SEEDED
  )
})

test('half-width kana and a voicing mark typed apart spell the same name', () => {
  assert.equal(nameKey('ﾗｼﾞｵ'), 'ラジオ')
  assert.equal(nameKey('ラシ゛オ'), 'ラジオ')
})

test('kana, long vowels, accents and symbols make a different name with the same loose key', () => {
  for (const [one, other] of [
    ['ほしぞららじお', 'ホシゾララジオ'],
    ['コーヒーアワー', 'コヒアワ'],
    ['ナイトウェイ', 'ナイトウエイ'],
    ['Café Søndag', 'Cafe Sondag'],
    ['星☆空♪', '星空']
  ]) {
    assert.notEqual(nameKey(one), nameKey(other))
    assert.equal(looseKey(one), looseKey(other))
  }
})

test('voiced kana stay apart from unvoiced ones', () => {
  assert.notEqual(looseKey('バス'), looseKey('ハス'))
})

test('a name of symbols alone can still be searched for', () => {
  assert.equal(looseKey('♪ ♪'), '')
  assert.equal(searchKey('♪ ♪'), '♪♪')
})
