import { range } from 'es-toolkit'

import { meddling, pass, setUpWorld } from '../../../test/store/world.js'
import { selectOnline } from '../runtime/index.js'
import { setMutedWords } from '../settings/index.js'
import {
  jumpTo,
  loadNewer,
  loadOlder,
  placeChanged,
  selectPostIds,
  selectLandingId,
  selectTimeline,
  selectUnseenCount
} from './index.js'

const world = setUpWorld()

const numbers = (from, to) => range(from, to).map(String)
const readAt = (ann, post) =>
  ann.dispatch(placeChanged({ episodeId: world.episode.id, postId: post.id }))

test('a room opens on its latest posts, and new ones arrive without asking', async () => {
  world.sayMany(60)
  const ann = await world.enterRoom()
  const asked = world.backend.calls.length
  world.say('60')
  await pass(60_000)
  expect(ann.texts()).toEqual(numbers(10, 61))
  expect(world.backend.calls).toHaveLength(asked)
})

test('a reaction changes one row, and nothing else that the screen selects', async () => {
  const [first, second] = world.sayMany(2)
  const ann = await world.enterRoom()
  const others = () => [ann.post(first.id), ann.inRoom(selectPostIds), ann.inRoom(selectTimeline)]
  const before = others()
  world.backend.feed.react(world.bob.user, second, 'clap')
  expect(ann.post(second.id).reactionCounts.clap).toBe(1)
  others().forEach((selected, at) => expect(selected).toBe(before[at]))
})

test('paging to the first post and back passes every post once, in a bounded window', async () => {
  world.sayMany(420)
  const ann = await world.enterRoom()
  const expectUnbroken = () => {
    const texts = ann.texts()
    expect(texts.length).toBeLessThanOrEqual(200)
    expect(texts).toEqual(numbers(Number(texts[0]), Number(texts.at(-1)) + 1))
  }
  while (ann.inRoom(selectTimeline).hasOlder) {
    await ann.dispatch(loadOlder(world.episode.id))
    expectUnbroken()
  }
  expect(ann.texts()[0]).toBe('0')
  while (ann.inRoom(selectTimeline).hasNewer) {
    await ann.dispatch(loadNewer(world.episode.id))
    expectUnbroken()
  }
  expect(ann.texts().at(-1)).toBe('419')
})

test('what happens while a page is on its way is not lost', async () => {
  const posts = world.sayMany(60)
  const api = meddling(world.backend.api, /GET .*posts/, (answer, { query }) => {
    if (query.before) {
      world.backend.feed.react(world.bob.user, posts[3], 'cry')
      world.backend.feed.removePost(posts[4].id)
    }
    return answer
  })
  const ann = await world.enterRoom(undefined, { api })
  await ann.dispatch(loadOlder(world.episode.id))
  expect(ann.post(posts[3].id).reactionCounts.cry).toBe(1)
  expect(ann.texts().slice(3, 5)).toEqual(['3', '5'])
})

test('a jump reaches posts that are not loaded, by time or by post, and comes back', async () => {
  const startAt = Date.parse(world.episode.startAt)
  const posts = world.sayMany(300, at => ({
    createdAt: new Date(startAt + at * 1000).toISOString()
  }))
  const ann = await world.enterRoom({ postId: posts[30].id })
  expect(ann.inRoom(selectTimeline)).toMatchObject({ target: { postId: posts[30].id } })

  await ann.dispatch(jumpTo(world.episode.id, { time: posts[150].createdAt }))
  world.say('300')
  expect(ann.inRoom(selectTimeline).target).toEqual({ postId: posts[150].id })
  expect(ann.texts()).toEqual(numbers(125, 175))
  expect(ann.inRoom(selectUnseenCount)).toBe(1)

  await ann.dispatch(jumpTo(world.episode.id))
  expect([ann.texts().at(-1), ann.inRoom(selectUnseenCount)]).toEqual(['300', 0])
})

test('a link to a post that has gone opens the room, and a removed episode says so', async () => {
  const [gone] = world.sayMany(2)
  world.backend.feed.deletePost(gone.id)
  const ann = await world.enterRoom({ postId: gone.id })
  const cutShort = await world.enterRoom({ postId: gone.id.slice(0, 9) })
  expect([ann.texts(), cutShort.texts()]).toEqual([['1'], ['1']])

  world.episode.status = 'removed'
  world.backend.emitter.toRoom(world.episode.id, 'episode:update', { items: [world.episode] })
  await pass()
  expect([ann.inRoom(selectTimeline).status, ann.texts()]).toEqual(['gone', []])
})

test('a reader who stays behind in a fast room keeps their place, and sees how many are new', async () => {
  const posts = world.sayMany(20)
  const ann = await world.enterRoom()
  readAt(ann, posts[5])
  world.sayMany(300)
  expect(ann.texts().slice(0, 20)).toEqual(numbers(0, 20))
  expect(ann.texts()).toHaveLength(200)
  expect([ann.inRoom(selectUnseenCount), ann.inRoom(selectTimeline).hasNewer]).toEqual([300, true])
})

test('with the link down the room is polled every 20 s, and catches up when it is back', async () => {
  const [first] = world.sayMany(1)
  const ann = await world.enterRoom()
  world.backend.emitter.setUp(false)
  await pass()
  world.say('1')
  await pass(19_999)
  expect(ann.texts()).toEqual(['0'])
  await pass(1)
  expect([ann.texts(), ann.select(selectOnline)]).toEqual([['0', '1'], true])

  world.say('2')
  world.backend.feed.deletePost(first.id)
  const answerCatchUp = world.backend.delay(/GET .*posts/)
  world.backend.emitter.setUp(true)
  await pass()
  world.say('3')
  answerCatchUp()
  await pass()
  expect(ann.texts()).toEqual(['1', '2', '3'])
})

test("the link's cursor is not trusted until a catch-up has succeeded", async () => {
  const ann = await world.enterRoom()
  world.backend.emitter.setUp(false)
  await pass()
  world.say('missed')
  const recover = world.backend.refuse(/GET .*posts/, 503, { retryAfter: 5 })
  world.backend.emitter.setUp(true)
  await pass()
  world.say('heard')
  recover()
  await pass(4999)
  expect(ann.texts()).toEqual(['heard'])
  await pass(1001)
  expect(ann.texts()).toEqual(['missed', 'heard'])
})

test('after a very long time in the background the room jumps to now', async () => {
  const ann = await world.enterRoom()
  ann.link.leave(world.episode.id)
  world.sayMany(700)
  ann.foreground.set(true)
  await pass()
  expect(ann.texts()).toEqual(numbers(650, 700))
  expect(ann.inRoom(selectTimeline)).toMatchObject({ hasOlder: true, hasNewer: false })
})

test('a block takes the other person off the screen and the device, and the place is kept', async () => {
  const { user: cat } = world.backend.addListener()
  const posts = world.sayMany(150)
  world.backend.feed.addPost(cat, world.episode, { text: 'unwelcome' })
  const ann = await world.enterRoom()
  await ann.dispatch(loadOlder(world.episode.id))
  readAt(ann, posts[60])
  const { target } = ann.inRoom(selectTimeline)
  await pass(1000)
  expect(ann.storage.rows.get('dialglow:cache')).toContain('unwelcome')

  world.backend.insert('blocks', { blockerId: cat.id, blockedId: world.ann.user.id })
  world.ann.user.view += 1
  world.backend.emitter.toUser(world.ann.user.id, 'account:changed', { view: 1 })
  await pass(1000)
  world.say('150')
  expect(ann.texts()).toEqual(numbers(0, 151))
  expect(ann.inRoom(selectTimeline).target).toBe(target)
  expect(ann.storage.rows.get('dialglow:cache')).not.toContain('unwelcome')
})

test('when the server goes back to a backup, so does the room', async () => {
  const posts = world.sayMany(3)
  const ann = await world.enterRoom()
  const revive = world.killServer()
  world.backend.table('posts').delete(posts[2].id)
  world.episode.version = 2
  revive()
  await pass()
  world.say('anew')
  expect(ann.texts()).toEqual(['0', '1', 'anew'])
})

test('a restored post comes back with my own reactions on it', async () => {
  const post = world.say('Back again')
  world.backend.feed.react(world.ann.user, post, 'heart')
  const ann = await world.enterRoom()
  world.backend.feed.removePost(post.id)
  expect(ann.texts()).toEqual([])
  world.backend.feed.restorePost(post.id)
  await pass()
  expect(ann.post(post.id).myReactions).toEqual(['heart'])
})

test("muted words hide others' posts and quotes, but never my own posts", async () => {
  const spoiler = world.say('The ＥＮＤＩＮＧ is…')
  const reply = world.say('No way', { replyToId: spoiler.id })
  world.backend.feed.addPost(world.ann.user, world.episode, { text: 'My ending' })
  world.say('Which?', { poll: { options: ['The start', 'The ending'], duration: '1h' } })
  const ann = await world.enterRoom({ postId: spoiler.id })
  ann.dispatch(setMutedWords(['ending']))
  expect(ann.inRoom(selectLandingId)).toBe(reply.id)
  expect(ann.texts()).toEqual(['No way', 'My ending'])
  expect(ann.post(reply.id).replyTo).toBeNull()
})
