import { BUCKET_SECONDS, withIntensity } from '@dialglow/rules/buckets'

import { postsKeptFrom, postVisible } from '../../visibility/index.js'
import { jsonObject, postJson } from '../postJson.js'
import { dialStart } from '../write/tally.js'
import { snapshotReader } from './snapshot.js'

const HIGHLIGHTS = 5

export const bucketsHaving = (episode, condition) => `to_json(ARRAY(
  SELECT ${jsonObject({
    index: 'index',
    count: 'sum(count)',
    emojiKey: '(array_agg(emoji_key ORDER BY count DESC, emoji_key))[1]'
  })}
  FROM dial_buckets bucket WHERE episode_id = ${episode}.id
  GROUP BY index HAVING ${condition} ORDER BY index))`

const readBuckets = snapshotReader(
  'heatmap',
  `${dialStart('episode')} AS start_at, ${bucketsHaving('episode', 'sum(count) > 0')} AS buckets`
)

export async function readHeatmap(db, viewer, episodeId) {
  const { startAt, version, buckets } = await readBuckets(db, viewer, episodeId)
  return { startAt, version, buckets: withIntensity(buckets) }
}

// Everyone's totals, less the posts that this viewer can't see: far fewer rows than the episode's.
const TOP_STRETCHES = `
  SELECT index, sum(count) AS count FROM (
    SELECT index, count FROM show_stretches WHERE episode_id = $2
    UNION ALL
    SELECT moment / ${BUCKET_SECONDS}, -reaction_total
    FROM (${postsKeptFrom('$1', '$2', 'status, moment, reaction_total')}) unseen
    WHERE status = 'visible') parts
  WHERE index IS NOT NULL GROUP BY index HAVING sum(count) > 0
  ORDER BY 2 DESC, index LIMIT ${HIGHLIGHTS}`

const MOST_LOVED = `(
  SELECT ${postJson('$1', 'post')} FROM posts post
  WHERE episode_id = $2 AND moment / ${BUCKET_SECONDS} = stretch.index AND moment IS NOT NULL
    AND reaction_total > 0 AND ${postVisible('$1', 'post')}
  ORDER BY reaction_total DESC, seq LIMIT 1)`

export const readHighlights = snapshotReader(
  'highlights',
  `to_json(ARRAY(
    SELECT ${jsonObject({ moment: `index * ${BUCKET_SECONDS}`, count: 'count', post: MOST_LOVED })}
    FROM (${TOP_STRETCHES}) stretch ORDER BY count DESC, index)) AS items`
)
