import { createMemoryStorage } from '../../../test/store/device.js'
import { meddling, pass, setUpWorld } from '../../../test/store/world.js'
import { selectUser, signedIn, signedOut } from '../session/index.js'
import {
  discardDraft,
  queueDraft,
  retryDraft,
  selectDraftHold,
  selectDraftIds,
  selectDrafts,
  selectTyping,
  typingChanged
} from './index.js'

const world = setUpWorld()

const SENDS = /POST .*posts/

const write = (device, text, rest) =>
  device.dispatch(queueDraft({ episode: world.episode, text, ...rest }))
const waiting = device => device.select(selectDrafts).map(draft => draft.text)
const posted = () => world.backend.all('posts').map(post => post.text)
const stored = ({ rows }) => [...rows.values()].join()

test('a post is on the device before it is sent, and on screen exactly once throughout', async () => {
  const storage = createMemoryStorage()
  const storedAtSend = []
  const api = meddling(world.backend.api, SENDS, answer => {
    storedAtSend.push([...storage.rows.keys()].filter(key => key.includes(':draft:')).length)
    return answer
  })
  const ann = await world.enterRoom(undefined, { api, storage })
  const copies = new Set()
  ann.store.subscribe(() => copies.add(ann.texts().length + ann.inRoom(selectDraftIds).length))
  write(ann, 'Hello')
  await pass()
  expect([storedAtSend, [...copies], ann.texts(), waiting(ann)]).toEqual([[1], [1], ['Hello'], []])
})

test('drafts outlive a restart, and go out oldest first when the server is back', async () => {
  const other = world.addEpisode()
  const before = await world.startDevice()
  const revive = world.backend.fail(/./)
  await write(before, 'one')
  await write(before, 'two', { episode: other })
  jest.setSystemTime(Date.now() - 3_600_000)
  await write(before, 'three')
  await before.stop()

  const after = await world.startDevice({ storage: before.storage, session: null })
  expect(waiting(after)).toEqual(['one', 'two', 'three'])
  expect(after.select(selectDraftHold).code).toBe('offline')
  revive()
  await pass(15_000)
  expect([posted(), waiting(after)]).toEqual([['one', 'two', 'three'], []])
})

test('a post whose answer is lost is made once', async () => {
  let losses = 2
  const lose = answer => (losses-- > 0 ? Promise.reject(new Error('Lost')) : answer)
  const ann = await world.startDevice({ api: meddling(world.backend.api, SENDS, lose) })
  write(ann, 'Once')
  await pass(15_000)
  expect([world.callsTo(SENDS).length, posted(), waiting(ann)]).toEqual([3, ['Once'], []])
})

test.each([429, 503])('the queue waits out a %i for as long as it is told to', async status => {
  const ann = await world.startDevice()
  const relent = world.backend.refuse(SENDS, status, { retryAfter: 40 })
  write(ann, 'one')
  await pass()
  relent()
  write(ann, 'two')
  ann.foreground.set(true)
  await pass(39_999)
  expect([posted(), ann.select(selectDraftHold).status]).toEqual([[], status])
  await pass(1001)
  expect([posted(), ann.select(selectDraftHold)]).toEqual([['one', 'two'], null])
})

test('a refused draft keeps its text, holds up no other, and can be retried or discarded', async () => {
  const ann = await world.startDevice()
  world.ann.user.status = 'suspended'
  write(ann, 'refused')
  await pass()
  world.ann.user.status = 'active'
  write(ann, 'orphan', { replyToId: world.episode.id })
  write(ann, 'fine')
  await pass(60_000)
  const [refused, orphan] = ann.select(selectDrafts)
  expect([refused.error.code, orphan.error.code]).toEqual(['suspended', 'parent_gone'])

  ann.dispatch(retryDraft(refused.id))
  ann.dispatch(discardDraft(orphan.id))
  await pass()
  expect([posted(), waiting(ann)]).toEqual([['fine', 'refused'], []])
  expect(stored(ann.storage)).not.toContain('orphan')
})

test('a draft that keeps crashing the server is set aside with Retry', async () => {
  const ann = await world.startDevice()
  world.backend.refuse(SENDS, 500)
  write(ann, 'Poison')
  await pass(60_000)
  expect([world.callsTo(SENDS).length, ann.select(selectDrafts)[0].error.status]).toEqual([4, 500])
})

test('after a 401 drafts wait for their own account, and no other sees or sends them', async () => {
  const device = await world.startDevice()
  world.backend.table('sessions').delete(world.ann.token)
  write(device, 'From Ann')
  await pass()
  expect(device.select(selectUser)).toBeNull()

  device.dispatch(signedIn(world.bob))
  await pass(60_000)
  expect([waiting(device), posted()]).toEqual([[], []])

  device.dispatch(signedOut())
  device.dispatch(signedIn(world.backend.openSession(world.ann.user)))
  await pass()
  expect(world.backend.all('posts')).toMatchObject([{ authorId: world.ann.user.id }])
})

test('signing out leaves nothing that was written or read on the device', async () => {
  world.say('secret post')
  const ann = await world.enterRoom()
  world.killServer()
  await write(ann, 'secret draft')
  ann.dispatch(typingChanged({ episodeId: world.episode.id, typing: { text: 'secret words' } }))
  await pass(1000)
  expect(stored(ann.storage).match(/secret/g)).toHaveLength(3)
  ann.dispatch(signedOut())
  await pass(1000)
  expect(stored(ann.storage)).not.toMatch(new RegExp(`secret|${world.ann.token}`))
})

test("two tabs keep each other's drafts, and each is posted once, in order", async () => {
  const first = await world.startDevice()
  const second = await world.startDevice({ storage: first.storage })
  const revive = world.killServer()
  for (const [at, tab] of [first, second, first, second].entries()) {
    write(tab, `${at}`)
    await pass(10)
  }
  second.foreground.set(true)
  await pass()
  await second.dispatch(discardDraft(second.select(selectDrafts)[2].id))
  revive()
  await pass(15_000)
  expect([posted(), waiting(first), waiting(second)]).toEqual([['0', '1', '3'], [], []])
})

test('a full device gives up its cache for a draft, and says so if that is not enough', async () => {
  const ann = await world.enterRoom()
  await pass(1000)
  const { setItem, rows } = ann.storage
  let isFull = () => rows.get('dialglow:cache')?.includes('timeline')
  ann.storage.setItem = (key, value) =>
    key.includes(':draft:') && isFull() ? Promise.reject(new Error('Full')) : setItem(key, value)
  expect(await write(ann, 'fits')).toEqual({})

  isFull = () => true
  expect((await write(ann, 'too much')).error.code).toBe('storage_full')
  await pass(1000)
  expect([posted(), waiting(ann)]).toEqual([['fits'], ['too much']])
})

test("a draft written on air keeps that moment, by the server's clock", async () => {
  world.episode = world.addEpisode({ minutesAgo: 10 })
  const slowDevice = answer => ({ ...answer, serverTime: answer.serverTime + 60_000 })
  const ann = await world.startDevice({ api: meddling(world.backend.api, /./, slowDevice) })
  const revive = world.killServer()
  write(ann, 'In a tunnel')
  await pass(300_000)
  revive()
  await pass()
  expect(world.backend.all('posts')).toMatchObject([{ moment: 660, listenedLater: false }])
})

test('half-typed text is kept for each episode, until it is sent', async () => {
  const other = world.addEpisode()
  const before = await world.startDevice()
  for (const { id } of [world.episode, other]) {
    before.dispatch(typingChanged({ episodeId: id, typing: { text: 'I was about to' } }))
  }
  await write(before, 'I was about to say')
  await before.stop()
  const after = await world.startDevice({ storage: before.storage, session: null })
  expect(after.inRoom(selectTyping)).toBeUndefined()
  expect(after.select(selectTyping, other.id)).toEqual({ text: 'I was about to' })
})
