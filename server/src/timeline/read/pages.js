import { BUCKET_SECONDS } from '@dialglow/rules/buckets'
import { pageCursor } from '@dialglow/rules/posts'
import { problem } from '@dialglow/rules/problems'
import { z } from 'zod'

import { limitTo } from '../../db/planning.js'
import { invalid, notFound } from '../../http/errors.js'
import { decodeCursor, encodeCursor } from '../../http/paging.js'
import { postHidden, postVisible } from '../../visibility/index.js'
import { jsonObject, onTimelineOf, postJson } from '../postJson.js'
import { LARGEST_INTEGER } from '../schemas.js'
import { snapshotReader } from './snapshot.js'

const postsWhere = (condition, order, limit) => `to_json(ARRAY(
  SELECT ${postJson('$1', 'post')} FROM posts post
  WHERE post.episode_id = $2 AND ${condition} AND ${onTimelineOf('$1', 'post')}
  ORDER BY ${order} ${limitTo(limit)}))`

const readSides = snapshotReader(
  'posts-on-both-sides',
  `${postsWhere('post.seq < $3', 'post.seq DESC', '$4')} AS earlier,
   ${postsWhere('post.seq >= $3', 'post.seq', '$5')} AS later`
)

// Reads one more than it gives on each side, to learn whether that side goes on.
async function readPage(db, viewer, episodeId, { seq, back = 0, forward = 0, anchorId = null }) {
  const sides = await readSides(db, viewer, episodeId, seq, back + 1, forward + 1)
  const items = [...sides.earlier.slice(0, back).reverse(), ...sides.later.slice(0, forward)]
  return {
    items,
    older: sides.earlier.length > back ? pageCursor(items[0] ?? { seq }) : null,
    newer:
      sides.later.length > forward
        ? pageCursor(items.at(-1) ?? sides.earlier[0] ?? { seq: 0 })
        : null,
    anchorId,
    cursor: String(sides.version),
    view: sides.view
  }
}

const nextInTime = (comparison, direction) => `(
  SELECT id, seq, extract(epoch FROM created_at - $3) AS ahead FROM posts post
  WHERE episode_id = $2 AND created_at ${comparison} $3::timestamptz AND ${postVisible('$1', 'post')}
  ORDER BY created_at ${direction}, seq ${direction} LIMIT 1)`

// The first post of the five minutes that begin at the time, or else the nearest on either side.
const ANCHOR_AT_TIME = {
  name: 'anchor-at-time',
  text: `
    SELECT id, seq FROM (${nextInTime('>=', 'ASC')} UNION ALL ${nextInTime('<', 'DESC')}) near
    ORDER BY (ahead >= 0 AND ahead < ${BUCKET_SECONDS}) DESC, abs(ahead) LIMIT 1`
}

const ANCHOR_AT_POST = {
  name: 'anchor-at-post',
  text: `SELECT id, seq FROM posts post
    WHERE id = $3 AND episode_id = $2 AND ${onTimelineOf('$1', 'post')}`
}

async function placeOf(db, viewer, episodeId, { before, after, around, aroundPost, limit }) {
  if (after != null) return { seq: after + 1, forward: limit }
  if (around || aroundPost) {
    const sql = around ? ANCHOR_AT_TIME : ANCHOR_AT_POST
    const anchor = await db.row(sql, [viewer.id, episodeId, around ?? aroundPost])
    const back = Math.floor(limit / 2)
    if (anchor) return { seq: anchor.seq, back, forward: limit - back, anchorId: anchor.id }
    if (aroundPost) throw notFound()
  }
  return { seq: before ?? LARGEST_INTEGER, back: limit }
}

// What is hidden from this viewer is left out altogether: not even its id arrives.
const readChanged = snapshotReader(
  'posts-changed-since',
  `to_json(ARRAY(
    SELECT ${jsonObject({
      id: 'post.id',
      version: 'post.version',
      post: `CASE WHEN ${onTimelineOf('$1', 'post')} THEN ${postJson('$1', 'post')} END`
    })}
    FROM posts post
    WHERE post.episode_id = $2 AND post.version > $3 AND NOT ${postHidden('$1', 'post')}
    ORDER BY post.version ${limitTo('$4')})) AS changed`
)

async function readSince(db, viewer, episodeId, { since, limit }) {
  const { changed, version, view } = await readChanged(db, viewer, episodeId, since, limit + 1)
  if (since > version)
    throw invalid('since', problem('invalid', 'This cursor is ahead of the feed.'))

  const given = changed.slice(0, limit)
  const more = changed.length > limit
  return {
    items: given.filter(change => change.post).map(change => change.post),
    removedIds: given.filter(change => !change.post).map(change => change.id),
    cursor: String(more ? given.at(-1).version : version),
    more,
    view
  }
}

const momentReader = (name, comparison, direction) =>
  snapshotReader(
    name,
    `${postsWhere(
      `(post.moment, post.seq) ${comparison} ($3, $4) AND post.moment <= $5`,
      `post.moment ${direction}, post.seq ${direction}`,
      '$6'
    )} AS posts`
  )
const readMomentsOnward = momentReader('posts-from-moment', '>', 'ASC')
const readMomentsBack = momentReader('posts-up-to-moment', '<', 'DESC')

const momentCursor = z.tuple([z.int32(), z.int32()])

// With no `fromMoment` the list starts at `toMoment` and pages backwards.
async function readMoments(db, viewer, episodeId, query) {
  const { fromMoment, toMoment = LARGEST_INTEGER, cursor, limit } = query
  const onward = fromMoment != null
  const start = onward ? [fromMoment, -1] : [toMoment, LARGEST_INTEGER]
  const edge = cursor ? decodeCursor(cursor, momentCursor) : start
  const read = onward ? readMomentsOnward : readMomentsBack
  const { posts, version, view } = await read(db, viewer, episodeId, ...edge, toMoment, limit + 1)

  const items = posts.slice(0, limit)
  const next = posts.length > limit ? encodeCursor([items.at(-1).moment, items.at(-1).seq]) : null
  return { items: onward ? items : items.reverse(), next, cursor: String(version), view }
}

export async function readTimeline(db, viewer, episodeId, query) {
  if (query.since != null) return readSince(db, viewer, episodeId, query)
  if ((query.fromMoment ?? query.toMoment) != null) return readMoments(db, viewer, episodeId, query)
  return readPage(db, viewer, episodeId, await placeOf(db, viewer, episodeId, query))
}
