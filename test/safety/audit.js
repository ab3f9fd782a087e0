// Looks through the database itself, with none of the server's queries.

// The columns, of any table in any schema, whose text holds one of these strings.
export async function columnsHolding(db, strings) {
  const columns = await db.rows(
    `SELECT format('%I.%I', table_schema, table_name) AS source, quote_ident(column_name) AS name,
       data_type = 'bytea' AS binary
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')`
  )
  const searches = columns.map(
    ({ source, name, binary }) =>
      `SELECT '${source}.${name}' AS place WHERE EXISTS (
         SELECT FROM ${source}
         WHERE ${binary ? `encode(${name}, 'escape')` : `${name}::text`} ILIKE ANY($1))`
  )
  const found = await db.rows(searches.join(' UNION ALL '), [strings.map(text => `%${text}%`)])
  return found.map(({ place }) => place.replace('public.', '')).sort()
}

const MISCOUNTS = {
  reactions: `
    SELECT FROM posts, jsonb_each(reaction_counts) counted
    WHERE counted.value::integer <>
      (SELECT count(*) FROM reactions WHERE post_id = posts.id AND emoji_key = counted.key)`,
  pollResults: `
    SELECT FROM polls, unnest(counts) WITH ORDINALITY counted (count, place)
    WHERE counted.count <>
      (SELECT count(*) FROM votes WHERE poll_id = polls.id AND option_index = place - 1)`,
  followers: `
    SELECT FROM programs
    WHERE follower_count <> (SELECT count(*) FROM follows WHERE program_id = programs.id)`,
  attendees: `
    SELECT FROM meetups WHERE attendee_count <>
      (SELECT count(*) FROM attendances WHERE meetup_id = meetups.id AND status = 'going')`,
  requestVotes: `
    SELECT FROM program_requests request WHERE vote_count = 0
      OR vote_count <> (SELECT count(*) FROM request_votes WHERE request_id = request.id)`,
  posts: `
    SELECT FROM episodes WHERE post_count <>
      (SELECT count(*) FROM posts WHERE episode_id = episodes.id AND status = 'visible')`,
  lastPostAt: `
    SELECT FROM programs WHERE last_post_at IS DISTINCT FROM (
      SELECT max(posts.created_at) FROM posts JOIN episodes ON episodes.id = episode_id
      WHERE posts.program_id = programs.id
        AND posts.status = 'visible' AND episodes.status = 'visible')`,
  dial: `
    WITH origins AS (
      SELECT id AS episode_id, coalesce(start_at, (
        SELECT min(created_at) FROM posts WHERE episode_id = episodes.id AND status = 'visible'
      )) AS origin FROM episodes),
    recount AS (
      SELECT episode_id, emoji_key, count(*),
        floor(extract(epoch FROM reactions.created_at - origin) / 300)::integer AS index
      FROM reactions JOIN posts ON posts.id = post_id JOIN origins USING (episode_id)
      WHERE status = 'visible' GROUP BY episode_id, emoji_key, index)
    SELECT FROM recount FULL JOIN dial_buckets kept USING (episode_id, emoji_key, index)
    WHERE coalesce(recount.count, 0) <> coalesce(kept.count, 0)`,
  highlights: `
    WITH recount AS (
      SELECT episode_id, moment / 300 AS index, count(*)
      FROM reactions JOIN posts ON posts.id = post_id
      WHERE status = 'visible' AND moment IS NOT NULL GROUP BY episode_id, index)
    SELECT FROM recount FULL JOIN show_stretches kept USING (episode_id, index)
    WHERE coalesce(recount.count, 0) <> coalesce(kept.count, 0)`
}

// The kinds of kept count that differ, anywhere, from a recount of their rows.
export async function miscounts(db) {
  const checks = Object.entries(MISCOUNTS).map(([kind, sql]) => `EXISTS (${sql}) AS "${kind}"`)
  const wrong = await db.row(`SELECT ${checks}`)
  return Object.keys(wrong).filter(kind => wrong[kind])
}
