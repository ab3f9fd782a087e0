import { recountEpisode } from '../../server/src/timeline/index.js'

const INSERT = `
  WITH given AS (
    SELECT * FROM ROWS FROM (json_to_recordset($2) AS (id uuid, "authorId" uuid, text text,
      "createdAt" timestamptz, moment integer, "listenedLater" boolean, "replyToId" uuid,
      reactions json, options text[], votes json)) WITH ORDINALITY
  ), posted AS (
    INSERT INTO posts (id, episode_id, program_id, author_id, seq, version, text, created_at,
      moment, listened_later, reply_to_id)
    SELECT given.id, $1, program_id, "authorId", version + ordinality, version + ordinality, text,
      "createdAt", moment, "listenedLater" IS TRUE, "replyToId"
    FROM given, episodes WHERE episodes.id = $1
  ), reacted AS (
    INSERT INTO reactions (post_id, user_id, emoji_key, created_at)
    SELECT id, one.* FROM given,
      json_to_recordset(reactions) AS one ("userId" uuid, "emojiKey" text, "createdAt" timestamptz)
  ), asked AS (
    INSERT INTO polls (post_id, options, counts)
    SELECT id, options, '{}' FROM given WHERE options IS NOT NULL RETURNING id, post_id
  )
  INSERT INTO votes (poll_id, user_id, option_index)
  SELECT asked.id, one.* FROM asked JOIN given ON given.id = post_id,
    json_to_recordset(votes) AS one ("userId" uuid, "optionIndex" integer)`

// Adds posts, oldest first, with their reactions, polls and votes, at times of the caller's choice.
export async function seedPosts(db, episodeId, posts) {
  await db.query(INSERT, [episodeId, JSON.stringify(posts)])
  await recountEpisode(db, episodeId)
}
