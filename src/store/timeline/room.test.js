import { NO_REACTIONS } from '@dialglow/rules/posts'
import fc from 'fast-check'

import { CHANGE_OF_EVENT, postChange, postOf } from './changes.js'
import { MOST_SHOWN, applyChanges, newRoom, replace } from './room.js'

const WHOLE = { along: false, from: -Infinity, to: Infinity }
const emptyRoom = () => replace(newRoom({}), { items: [], cursor: '0', view: 0 }, WHOLE)

const newPost = (id, version) => ({
  id,
  seq: version,
  version,
  replyTo: null,
  reactionCounts: NO_REACTIONS,
  myReactions: [],
  poll: {
    id,
    postId: id,
    options: ['A'],
    closesAt: null,
    closed: false,
    counts: null,
    myVote: null
  }
})

const counted = ({ reactionCounts }) => ({ ...reactionCounts, wow: reactionCounts.wow + 1 })

// What each deed does to a post, and the event that tells of it.
const DEEDS = {
  react: post => ['reaction:update', { reactionCounts: counted(post) }],
  reactMyself: post => [
    'reaction:update',
    { reactionCounts: counted(post), myReactions: post.myReactions.length ? [] : ['wow'] }
  ],
  vote: ({ poll, version }) => ['poll:update', { poll: { ...poll, counts: [version], myVote: 0 } }],
  close: ({ poll }) => ['poll:update', { poll: { ...poll, closed: true, counts: [0] } }],
  requote: ({ version }) => ['post:update', { replyTo: { text: `${version}` } }],
  remove: () => ['post:removed', {}]
}

// Plays deeds on a simple model of the server. Gives its final posts, and every change that a
// viewer hears of: from the socket without their own fields, and in replies with them.
function play(deeds) {
  const posts = new Map()
  const removed = new Set()
  const changes = []
  deeds.forEach(([id, deed], at) => {
    const version = at + 1
    let [event, fields] = posts.has(id)
      ? DEEDS[deed](posts.get(id))
      : ['post:new', newPost(id, version)]
    if (removed.delete(id)) [event, fields] = ['post:update', {}]
    if (event === 'post:removed') removed.add(id)
    const post = { ...posts.get(id), ...fields, version }
    posts.set(id, post)

    const { closed, counts } = post.poll
    const poll = { ...post.poll, myVote: undefined, counts: closed ? counts : null }
    const item = ['post:new', 'post:update'].includes(event)
      ? { ...post, myReactions: undefined, poll }
      : { postId: id, version, reactionCounts: post.reactionCounts, closed, counts }
    changes.push(CHANGE_OF_EVENT[event](item))
    if (fields.myReactions || fields.poll) changes.push(postChange(post))
  })
  return { changes, visible: [...posts.values()].filter(post => !removed.has(post.id)) }
}

const deliveries = fc
  .array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom(...Object.keys(DEEDS))), {
    minLength: 1,
    maxLength: 30,
    size: 'max'
  })
  .map(play)
  .chain(({ changes, visible }) => {
    const twice = [...changes, ...changes]
    return fc.record({
      visible: fc.constant(visible),
      heard: fc.shuffledSubarray(twice, { minLength: twice.length }),
      batchSize: fc.integer({ min: 1, max: 8 })
    })
  })

test('batches in any order, with repeats, end in the timeline that the server has', () => {
  fc.assert(
    fc.property(deliveries, ({ visible, heard, batchSize }) => {
      let room = emptyRoom()
      for (let at = 0; at < heard.length; at += batchSize) {
        room = applyChanges(room, heard.slice(at, at + batchSize))
      }
      expect(room.list.map(({ id }) => postOf(room.entries.get(id)))).toEqual(visible)
    }),
    { seed: 7, numRuns: 300 }
  )
})

test('a late copy of a removed post does not bring it back', () => {
  const post = postChange(newPost('a', 1))
  const removal = CHANGE_OF_EVENT['post:removed']({ postId: 'a', version: 2 })
  const room = applyChanges(emptyRoom(), [post, removal], '2')
  expect(room.entries.size).toBe(0)
  expect(applyChanges(room, [post]).list).toEqual([])
})

test('a room holds no more after a long busy show than after a minute of it', () => {
  let room = emptyRoom()
  for (let version = 1; version < 4000; version += 2) {
    const toOldPost = {
      postId: `old${version}`,
      version: version + 1,
      reactionCounts: NO_REACTIONS
    }
    const changes = [
      postChange(newPost(`p${version}`, version)),
      CHANGE_OF_EVENT['reaction:update'](toOldPost)
    ]
    room = applyChanges(room, changes, `${version + 1}`)
  }
  expect(room.entries.size).toBeLessThanOrEqual(MOST_SHOWN)
  expect(room.list.at(-1).id).toBe('p3999')
})
