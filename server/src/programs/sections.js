import { lookUp } from '../db/planning.js'
import { endOfEpisode, episodeOnAir } from '../episodes/onAir.js'
import { readPage } from '../http/paging.js'
import { programsWhere } from './queries.js'

export const POPULARITY = ['score7d', 'follower_count', 'id']

const SECTIONS = {
  popular: { sql: programsWhere('true'), keys: POPULARITY },
  recent: { sql: programsWhere('p.last_post_at IS NOT NULL'), keys: ['last_post_at', 'id'] },
  new: { sql: programsWhere('true'), keys: ['created_at', 'id'] },
  onair: {
    sql: `SELECT program.*, live.episode_id, live.ends_at, coalesce(room.listeners, 0) AS listeners
          FROM (
            SELECT DISTINCT ON (e.program_id)
              e.program_id, e.id AS episode_id, ${endOfEpisode('e')} AS ends_at
            FROM episodes e WHERE ${episodeOnAir('e')}
            ORDER BY e.program_id, e.start_at DESC
          ) live
          LEFT JOIN episode_listeners room USING (episode_id),
          ${lookUp(programsWhere('p.id = live.program_id'))} program`,
    keys: ['following', 'listeners', ...POPULARITY]
  }
}

export const listSection = (db, viewerId, section, page) =>
  readPage(db, { ...SECTIONS[section], params: [viewerId], descending: true }, page)
