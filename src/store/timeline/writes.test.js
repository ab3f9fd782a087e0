import { meddling, pass, setUpWorld } from '../../../test/store/world.js'
import { closePoll, deletePost, toggleReaction, vote } from './index.js'

const world = setUpWorld()

const POLL = { options: ['Yes', 'No'], duration: 'open' }

const at = (post, rest) => ({ episodeId: post.episodeId, postId: post.id, ...rest })
const laughAt = (ann, post) => ann.dispatch(toggleReaction(at(post, { emojiKey: 'laugh' })))
const laughs = (ann, { id }) => [ann.post(id).reactionCounts.laugh, ann.post(id).myReactions]

test('a storm of taps shows at once, goes out one request at a time, and the last wins', async () => {
  const post = world.say('Ha')
  const ann = await world.enterRoom()
  const answer = world.backend.delay(/reactions/)
  for (let taps = 1; taps <= 6; taps++) {
    laughAt(ann, post)
    expect(laughs(ann, post)).toEqual(taps % 2 ? [1, ['laugh']] : [0, []])
  }
  expect(world.callsTo(/reactions/)).toHaveLength(1)
  answer()
  await pass()
  expect(world.callsTo(/reactions/).map(call => call.method)).toEqual(['PUT', 'DELETE'])
  expect([laughs(ann, post), post.reactions]).toEqual([[0, []], []])
})

test('a tap is never counted twice when the link is quicker than the answer', async () => {
  const post = world.say('Ha')
  const ann = await world.enterRoom()
  const counts = new Set()
  ann.store.subscribe(() => counts.add(ann.post(post.id).reactionCounts.laugh))
  await laughAt(ann, post)
  expect([...counts]).toEqual([1])
})

test('a refused reaction is put back, with the reason', async () => {
  const post = world.say('Ha')
  const ann = await world.enterRoom()
  world.backend.refuse(/reactions/, 429)
  expect((await laughAt(ann, post)).error.code).toBe('rate_limited')
  expect(laughs(ann, post)).toEqual([0, []])
})

test('a reaction whose answer was lost ends as the server has it', async () => {
  const post = world.say('Ha')
  const api = meddling(world.backend.api, /reactions/, () => Promise.reject(new Error('Lost')))
  const ann = await world.enterRoom(undefined, { api })
  await laughAt(ann, post)
  await pass()
  expect(laughs(ann, post)).toEqual([1, ['laugh']])
})

test('offline, taps say that they need a connection and change nothing', async () => {
  const post = world.say('Which?', { poll: POLL })
  const ann = await world.enterRoom()
  world.killServer()
  await pass()
  const before = ann.post(post.id)
  for (const tap of [toggleReaction, vote, closePoll, deletePost]) {
    const { error } = await ann.dispatch(tap(at(post, { emojiKey: 'laugh', optionIndex: 0 })))
    expect(error.code).toBe('offline')
  }
  expect(ann.post(post.id)).toBe(before)
  expect(world.callsTo(/^(PUT|POST|DELETE)/)).toEqual([])
})

test('a vote shows results that move live, and a second vote is refused', async () => {
  const post = world.say('Which?', { poll: POLL })
  const ann = await world.enterRoom()
  const bob = await world.enterRoom(undefined, { session: world.bob })
  await ann.dispatch(vote(at(post, { optionIndex: 1 })))
  expect(bob.post(post.id).poll.counts).toBeNull()
  await bob.dispatch(vote(at(post, { optionIndex: 0 })))
  const { error } = await ann.dispatch(vote(at(post, { optionIndex: 0 })))
  await bob.dispatch(closePoll(at(post)))
  expect(error.code).toBe('already_voted')
  expect(ann.post(post.id).poll).toMatchObject({ counts: [1, 1], myVote: 1, closed: true })
})

test("a post deleted from outside its room leaves the device's copy too", async () => {
  const post = world.say('Regret')
  const bob = await world.enterRoom(undefined, { session: world.bob })
  bob.close()
  await bob.dispatch(deletePost(at(post)))
  world.killServer()
  await bob.open()
  expect(bob.texts()).toEqual([])
})
