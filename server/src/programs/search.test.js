import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { range } from 'es-toolkit'

import { insertPrograms, readAllPages } from '../../../test/support/programs.js'
import { startServer } from '../../../test/support/server.js'
import { MOST_HOLDERS } from './nameIndex.js'

const STATIONS = range(MOST_HOLDERS + 20).map(number => `Dawn Chorus on Coast Radio ${number}`)
const LONG_NAME = 'An Unreasonably Long Conversation About Lighthouses'

const server = await startServer()
after(server.close)
const listener = await server.listener()
await insertPrograms(server.db, [
  ...['Jazz', 'Jazz Boat', 'Jazzland', 'Slow Jazz', 'All That Jazz'],
  ...['Coast', 'Coastal Walks', 'Dawn Chorus', ...STATIONS],
  ...['夜更かし喫茶室', 'ほしぞらラジオ', 'Café ★ Noir', 'AM', '♪♪', '100% Vinyl', LONG_NAME]
])

const search = async (q, limit = 200) =>
  (await readAllPages(listener, '/programs', { q, limit })).map(program => program.name)

test('results run exact, then prefix, then popular, from page to page', async () => {
  assert.deepEqual(await search('jazz', 2), [
    'Jazz',
    'Jazzland',
    'Jazz Boat',
    'All That Jazz',
    'Slow Jazz'
  ])
})

test('the order is the same when hundreds of names match', async () => {
  assert.deepEqual(await search('coast'), ['Coast', 'Coastal Walks', ...STATIONS.toReversed()])
})

test('any part of a name finds it, from one character, however it is typed', async () => {
  for (const [name, ...queries] of [
    ['夜更かし喫茶室', '茶', '喫茶', '更カシ'],
    ['ほしぞらラジオ', 'ﾎｼｿﾞﾗ', 'らーじお'],
    ['Café ★ Noir', 'ＣＡＦＥ　ｎ'],
    ['♪♪', '♪'],
    ['100% Vinyl', '0% v'],
    [LONG_NAME, LONG_NAME.slice(3)]
  ]) {
    for (const query of queries) assert.deepEqual(await search(query), [name], query)
  }
})

test('a typo is forgiven wherever it falls', async () => {
  for (const query of ['kighthouses', 'lighhtouses', 'lighthoses', 'lighthousses']) {
    assert.deepEqual(await search(query), [LONG_NAME], query)
  }
  assert.deepEqual(await search('夜更かし契茶室'), ['夜更かし喫茶室'])
})

test('wildcards, quotes and empty text find nothing', async () => {
  for (const query of ['', ' ', '%', '_', '\\', "'", '^$|+', `${LONG_NAME.slice(0, 40)} Goats`]) {
    assert.deepEqual(await search(query), [], query)
  }
})

test('the warning names the closest program, however many others look a little alike', async () => {
  const warningFor = async name =>
    (await listener.post('/programs', { name, genre: 'talk' })).body.existing?.name

  assert.equal(await warningFor('The Dawn Chorus'), 'Dawn Chorus')
  assert.equal(await warningFor('Dawn Chorus on Caost Radio 217'), STATIONS[217])
  assert.equal(await warningFor('MOON 夜更かし喫茶室'), '夜更かし喫茶室')
  assert.equal(await warningFor('ホシゾラらじお'), 'ほしぞらラジオ')
  assert.equal(await warningFor('Sweet Dreams'), undefined)
})
