import { createMemoryStorage } from '../../../test/store/device.js'
import { pass, setUpWorld } from '../../../test/store/world.js'
import { api, itemsOf, pagedList } from '../api/index.js'
import { queueDraft, selectDraftCount } from '../drafts/index.js'
import { selectOnline } from '../runtime/index.js'
import { selectUser } from '../session/index.js'
import { selectTimeline } from '../timeline/index.js'
import { keepCopy, readCopy } from './index.js'

const world = setUpWorld()

const { getKeptPosts } = api.injectEndpoints({
  endpoints: build => ({
    getKeptPosts: pagedList(build, {
      query: () => ({ path: '/me/posts' }),
      extraOptions: { keepOnDevice: true }
    })
  })
}).endpoints

async function restartOffline(device, options) {
  await device.stop()
  world.killServer()
  return world.enterRoom(undefined, { storage: device.storage, session: null, ...options })
}

test('lists and timelines open from the device on a cold start with no server', async () => {
  world.say('Kept')
  const before = await world.enterRoom(undefined, { session: world.bob })
  await before.dispatch(getKeptPosts.initiate())
  world.say('Heard live')
  before.foreground.set(false)

  const after = await restartOffline(before)
  const { data, error } = await after.dispatch(getKeptPosts.initiate())
  expect([itemsOf(data)[0].text, error.code]).toEqual(['Kept', 'offline'])
  expect([after.texts(), after.select(selectOnline)]).toEqual([['Kept', 'Heard live'], false])
})

test('a room opened from the device is put right by itself when the server is back', async () => {
  const [first] = world.sayMany(2)
  const ann = await world.enterRoom()
  ann.close()
  const revive = world.backend.fail(/./)
  world.backend.feed.deletePost(first.id)
  world.say('2')
  await ann.open()
  expect(ann.texts()).toEqual(['0', '1'])
  await pass(120_000)
  revive()
  await pass(15_000)
  expect([ann.texts(), ann.select(selectOnline)]).toEqual([['1', '2'], true])
})

test("one account's copies are never shown to another", async () => {
  world.say('For Ann')
  const bob = await restartOffline(await world.enterRoom(), { session: world.bob })
  expect([bob.texts(), bob.inRoom(selectTimeline).status]).toEqual([[], 'failed'])
})

test.each([
  ['cut short', row => row.slice(0, 40)],
  ['of another shape', row => JSON.stringify({ ...JSON.parse(row), entries: '7' })],
  ['broken inside', row => row.replace('reactionCounts', 'x')]
])('a cache that is %s is dropped, and the session and drafts are not', async (_, damage) => {
  world.say('Kept')
  const before = await world.enterRoom()
  world.killServer()
  await before.dispatch(queueDraft({ episode: world.episode, text: 'Mine' }))
  await before.stop()
  const { rows } = before.storage
  rows.set('dialglow:cache', damage(rows.get('dialglow:cache')))

  const after = await restartOffline(before)
  expect(after.texts()).toEqual([])
  expect([after.select(selectUser).handle, after.select(selectDraftCount)]).toEqual(['ann', 1])
})

test("the cache drops its oldest copies to stay within one of Android's rows", async () => {
  const ann = await world.startDevice()
  for (let at = 0; at < 40; at++) ann.dispatch(keepCopy(`${at}`, '夜'.repeat(50_000)))
  await ann.persistor.flush()
  expect(Buffer.byteLength(ann.storage.rows.get('dialglow:cache'))).toBeLessThan(1_600_000)
  expect([0, 39].map(at => ann.dispatch(readCopy(`${at}`))?.length)).toEqual([undefined, 50_000])
})

test('a busy room writes the cache every ten seconds, not for each batch', async () => {
  const storage = createMemoryStorage()
  await world.enterRoom(undefined, { storage })
  await pass(20_000)
  const setItem = jest.spyOn(storage, 'setItem')
  for (let at = 0; at < 60; at++) {
    world.say(`${at}`)
    await pass(500)
  }
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(Array(3).fill('dialglow:cache'))
})
