import assert from 'node:assert/strict'
import { after, before, it } from 'node:test'

import { bucketIndex, withIntensity } from '@dialglow/rules/buckets'
import { EMOJI_KEYS, NO_REACTIONS } from '@dialglow/rules/posts'
import { countBy, omit } from 'es-toolkit'
import fc from 'fast-check'

import { startServer } from '../../../test/support/server.js'
import { openShow, react, unreact, vote, withPoll } from '../../../test/support/timeline.js'
import {
  episodeCorrected,
  episodesTouchedBy,
  eraseFromEpisode,
  recountEpisode,
  removePosts,
  restorePosts
} from './index.js'

let server
before(async () => (server = await startServer()))
after(() => server.close())

const inTransaction = (work, ...args) => server.db.transaction(tx => work(tx, ...args))

it('counts reactions by when they were given, to the millisecond', async () => {
  const { show, ann, bob, cy } = await openShow(server, { startedAgo: '3 days' })
  const post = await show.post(ann, 'Ha')
  for (const [listener, emojiKey, offset] of [
    [ann, 'wow', '-1 ms'],
    [ann, 'heart', '0'],
    [bob, 'heart', '1 minute'],
    [cy, 'laugh', '299.999 seconds'],
    [ann, 'cry', '5 minutes'],
    [ann, 'clap', '2 days']
  ]) {
    await server.db.query(
      'INSERT INTO reactions VALUES ($1, $2, $3, $4::timestamptz + $5::interval)',
      [post.id, listener.id, emojiKey, show.startAt, offset]
    )
  }
  await recountEpisode(server.db, show.id)

  const { startAt, buckets } = await show.heatmap(bob)
  assert.equal(startAt, show.startAt)
  assert.deepEqual(buckets, [
    { index: -1, count: 1, intensity: 1 / 3, emojiKey: 'wow' },
    { index: 0, count: 3, intensity: 1, emojiKey: 'heart' },
    { index: 1, count: 1, intensity: 1 / 3, emojiKey: 'cry' },
    { index: 576, count: 1, intensity: 1 / 3, emojiKey: 'clap' }
  ])
})

it('picks the five stretches whose posts drew the most, each with its most-loved post', async () => {
  const { show, ann, bob } = await openShow(server, { startedAgo: '1 day' })
  const drawn = [
    [0, 1],
    [300, 2],
    [599, 3],
    [600, 4],
    [900, 2],
    [1200, 3],
    [1500, 2],
    [null, 5]
  ]
  for (const [moment, reactions] of drawn) {
    const post = await show.post(ann, `At ${moment}`, { moment })
    await Promise.all(EMOJI_KEYS.slice(0, reactions).map(key => react(bob, post, key)))
  }
  assert.deepEqual(
    (await show.highlights(bob)).map(({ moment, count, post }) => [moment, count, post.text]),
    [
      [300, 5, 'At 599'],
      [600, 4, 'At 600'],
      [1200, 3, 'At 1200'],
      [900, 2, 'At 900'],
      [1500, 2, 'At 1500']
    ]
  )
})

// Every total that a listener can see, against the rows that it is a total of.
async function assertTotals(show, viewer) {
  const { db } = server
  const { items: posts } = await show.read(viewer)
  const postIds = posts.map(post => post.id)
  const reactions = await db.rows('SELECT * FROM reactions WHERE post_id = ANY($1)', [postIds])
  const votes = await db.rows('SELECT * FROM votes')
  const { startAt, ...totals } = await db.row(
    `SELECT start_at, post_count, last_post_at
     FROM episodes JOIN programs ON programs.id = program_id WHERE episodes.id = $1`,
    [show.id]
  )
  assert.deepEqual(totals, { postCount: posts.length, lastPostAt: posts.at(-1)?.createdAt ?? null })

  for (const post of posts) {
    const own = reactions.filter(reaction => reaction.postId === post.id)
    assert.deepEqual(post.reactionCounts, { ...NO_REACTIONS, ...countBy(own, row => row.emojiKey) })
  }
  for (const poll of await db.rows('SELECT * FROM polls WHERE post_id = ANY($1)', [postIds])) {
    const chose = option =>
      votes.filter(row => row.pollId === poll.id && row.optionIndex === option)
    assert.deepEqual(
      poll.counts,
      [0, 1, 2].map(option => chose(option).length)
    )
  }

  const tallied = indexOf =>
    Object.entries(countBy(reactions, indexOf)).map(([index, count]) => ({ index: +index, count }))
  const heatmap = await show.heatmap(viewer)
  assert.equal(heatmap.startAt, startAt ?? posts[0]?.createdAt ?? null)
  assert.deepEqual(
    heatmap.buckets.map(bucket => omit(bucket, ['emojiKey'])),
    withIntensity(tallied(reaction => bucketIndex(reaction.createdAt, heatmap.startAt)))
  )
  assert.deepEqual(
    (await show.highlights(viewer)).map(({ moment, count }) => ({ index: moment / 300, count })),
    tallied(({ postId }) => Math.floor(posts.find(post => post.id === postId).moment / 300)).sort(
      (a, b) => b.count - a.count || a.index - b.index
    )
  )
}

for (const [kind, startedAgo] of [
  ['a start time', '1 day'],
  ['no start time', null]
]) {
  it(`keeps every total exact through any change to an episode with ${kind}`, async () => {
    const { show, ann, bob, cy } = await openShow(server, { startedAgo })
    const people = [ann, bob, cy]
    const viewer = await server.listener()
    const posts = []
    for (let place = 0; place < 9; place++) {
      const post = await show.post(people[place % 3], 'Hm', { moment: place * 130, ...withPoll() })
      await Promise.all(
        people.flatMap((person, index) => [
          react(person, post, EMOJI_KEYS[(place + index) % 2]),
          vote(person, post, (place * index) % 3)
        ])
      )
      posts.push(post)
    }
    await server.db.query(
      `WITH spread AS (
         UPDATE posts SET created_at = created_at - (1200 - moment) * interval '3 seconds'
         WHERE episode_id = $1 RETURNING id, created_at)
       UPDATE reactions SET created_at = spread.created_at + interval '4 minutes'
       FROM spread WHERE post_id = spread.id`,
      [show.id]
    )
    await recountEpisode(server.db, show.id)

    const changes = [
      react,
      unreact,
      (_, post) => inTransaction(removePosts, [post.id, posts[0].id]),
      (_, post) => inTransaction(restorePosts, [post.id, posts[0].id]),
      (person, post) => person.delete(`/posts/${post.id}`),
      async () => {
        await server.db.query(
          `UPDATE episodes SET start_at = start_at + '2 minutes' WHERE id = $1`,
          [show.id]
        )
        await inTransaction(episodeCorrected, show.id)
      }
    ]
    const step = fc.tuple(
      ...[changes, people, posts, ['laugh', 'heart']].map(all => fc.constantFrom(...all))
    )
    for (const [change, ...args] of fc.sample(step, { seed: 11, numRuns: 40 })) {
      await change(...args)
      await assertTotals(show, viewer)
    }

    for (const person of people) {
      assert.deepEqual(await episodesTouchedBy(server.db, person.id), [show.id])
      while (await inTransaction(eraseFromEpisode, show.id, person.id))
        await assertTotals(show, viewer)
      assert.deepEqual(await episodesTouchedBy(server.db, person.id), [])
      await assertTotals(show, viewer)
    }
  })
}
