// Everything that can be reported or acted on, in one shape. `words` is what its author wrote.
// A meetup's venue is left out: it reaches attendees only.
const SOURCES = {
  post: `
    SELECT post.id, post.author_id, post.status, post.program_id, post.episode_id,
      jsonb_build_object('text', post.text, 'details', poll.options) AS words
    FROM posts post LEFT JOIN polls poll ON poll.post_id = post.id`,
  program: `
    SELECT id, creator_id AS author_id, status, id AS program_id, NULL::uuid AS episode_id,
      jsonb_build_object('title', name, 'text', day_note) AS words
    FROM programs`,
  episode: `
    SELECT id, created_by AS author_id, status, program_id, id AS episode_id,
      jsonb_build_object('title', title) AS words
    FROM episodes`,
  meetup: `
    SELECT id, host_id AS author_id, CASE WHEN removed THEN 'removed' ELSE status END AS status,
      program_id, NULL::uuid AS episode_id,
      jsonb_build_object('title', title, 'text', description, 'details', ARRAY[area]) AS words
    FROM meetups`,
  user: `
    SELECT id, id AS author_id, status, NULL::uuid AS program_id, NULL::uuid AS episode_id,
      jsonb_build_object('title', handle) AS words
    FROM users`,
  request: `
    SELECT id, NULL::uuid AS author_id, status, NULL::uuid AS program_id, NULL::uuid AS episode_id,
      jsonb_build_object('title', name) AS words
    FROM program_requests`
}

// Programs, episodes and requests belong to everyone, and outlive whoever added them.
export const PERSONAL_TARGETS = ['post', 'meetup', 'user']

// Reads past blocks and removals, but never what a deleted account left behind.
export function readTargets(db, targetType, ids) {
  return db.rows(
    `SELECT target.id, target.status, jsonb_strip_nulls(target.words) AS words,
       author.id AS author_id, author.handle AS author_handle,
       target.program_id, program.name AS program_name, target.episode_id, episode.air_date
     FROM (${SOURCES[targetType]}) target
     LEFT JOIN users author ON author.id = target.author_id AND author.status <> 'deleted'
     LEFT JOIN programs program ON program.id = target.program_id
     LEFT JOIN episodes episode ON episode.id = target.episode_id
     WHERE target.id = ANY($1) AND (author.id IS NOT NULL OR NOT $2)`,
    [ids, PERSONAL_TARGETS.includes(targetType)]
  )
}

export async function readTarget(db, targetType, id) {
  const [target] = await readTargets(db, targetType, [id])
  return target
}

// Gives each report or log entry its `target` as it is now, or null when that is gone.
export async function withTargets(db, records) {
  const targets = new Map()
  for (const targetType of new Set(records.map(record => record.targetType))) {
    const ids = records.filter(record => record.targetType === targetType).map(r => r.targetId)
    for (const target of await readTargets(db, targetType, ids)) targets.set(target.id, target)
  }
  return records.map(record => ({ ...record, target: targets.get(record.targetId) ?? null }))
}
