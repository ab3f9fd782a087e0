import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { readAllPages } from '../../../test/support/programs.js'
import { startServer } from '../../../test/support/server.js'
import { addEpisode, react } from '../../../test/support/timeline.js'
import { setEpisodeStatus } from '../episodes/index.js'

const server = await startServer()
after(server.close)
const { db } = server
const viewer = await server.listener()

// A section, read in small pages and narrowed to the programs of these episodes.
async function section(name, episodes) {
  const programs = await readAllPages(viewer, '/programs', { section: name, limit: 2 })
  return programs
    .map(program => ({
      ...program,
      place: episodes.findIndex(one => one.programId === program.id)
    }))
    .filter(({ place }) => place >= 0)
}

async function withActivity({ posts, reactions = [] }) {
  const [episode, author] = await Promise.all([addEpisode(db), server.listener()])
  let post
  for (let count = 0; count < posts; count++) post = await episode.post(author, 'Hello')
  for (const emojiKey of reactions) await react(author, post, emojiKey)
  return { ...episode, author, lastPost: post }
}

const age = (table, column, id, interval) =>
  db.query(`UPDATE ${table} SET created_at = now() - $2::interval WHERE ${column} = $1`, [
    id,
    interval
  ])

test('Popular is ordered by exactly posts + 0.5 × reactions of the last seven days', async () => {
  const episodes = await Promise.all(
    [
      { posts: 1, reactions: ['laugh', 'heart', 'wow', 'cry', 'clap'] },
      { posts: 3 },
      { posts: 2, reactions: ['wow'] },
      { posts: 6, reactions: ['laugh', 'heart', 'wow'] },
      { posts: 2, reactions: ['laugh', 'heart', 'wow', 'cry'] },
      { posts: 5, reactions: ['laugh', 'heart'] }
    ].map(withActivity)
  )
  await server.runJob('score_programs')

  const [, almostOld, , oldPosts, partlyDeleted, allOld] = episodes
  await age('posts', 'episode_id', almostOld.id, '6 days 23 hours')
  await age('posts', 'episode_id', oldPosts.id, '8 days')
  await partlyDeleted.author.delete(`/posts/${partlyDeleted.lastPost.id}`)
  await age('posts', 'episode_id', allOld.id, '8 days')
  await age('reactions', 'post_id', allOld.lastPost.id, '8 days')
  await server.runJob('score_programs')

  assert.deepEqual(
    (await section('popular', episodes)).map(({ place, score7d }) => [place, score7d]),
    [...[3.5, 3, 2.5, 1.5, 1, 0].entries()]
  )
})

test('Recently active runs by the latest post that still stands, and New by creation', async () => {
  const episodes = []
  for (const posts of [1, 1, 0]) episodes.push(await withActivity({ posts }))
  const order = async name => (await section(name, episodes)).map(({ place }) => place)

  assert.deepEqual(await order('new'), [2, 1, 0])
  assert.deepEqual(await order('recent'), [1, 0])
  await episodes[0].post(viewer, 'Still here')
  assert.deepEqual(await order('recent'), [0, 1])
  await db.transaction(tx => setEpisodeStatus(tx, episodes[0].id, 'removed'))
  assert.deepEqual(await order('recent'), [1])
})

test('On air lists what you follow, then the fullest rooms, counted over all processes', async () => {
  const starts = ['1 minute', '110 minutes', '1 hour', '121 minutes', '-5 minutes', null]
  const episodes = await Promise.all(starts.map(startedAgo => addEpisode(db, { startedAgo })))
  const [followed, full, quiet] = episodes
  await viewer.put(`/programs/${followed.programId}/follow`)
  await db.query(
    `INSERT INTO room_counts (episode_id, process_id, listeners, expires_at)
     SELECT $1, gen_random_uuid(), count, now() + interval '1 hour' FROM unnest('{4,3}'::int[]) count`,
    [full.id]
  )

  assert.deepEqual(
    (await section('onair', episodes)).map(({ episodeId, listeners }) => [episodeId, listeners]),
    [
      [followed.id, 0],
      [full.id, 7],
      [quiet.id, 0]
    ]
  )
})
