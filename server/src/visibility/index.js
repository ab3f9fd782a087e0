// The one definition of who sees what, as SQL conditions. `viewer` is the SQL that gives the
// viewer's id, such as '$1'; the other argument is a column or a table alias. Never user input.
import { lookUp } from '../db/planning.js'

// A viewer who has no blocks and has reported nothing.
export const ANYONE = 'NULL::uuid'

const notHidden = (viewer, targetType, targetId) => `NOT EXISTS (
  SELECT FROM hidden_targets hidden
  WHERE hidden.viewer_id = ${viewer}
    AND hidden.target_type = '${targetType}' AND hidden.target_id = ${targetId})`

export const userVisible = (viewer, userId) => `(${notHidden(viewer, 'user', userId)}
  AND NOT EXISTS (SELECT FROM users gone WHERE gone.id = ${userId} AND gone.status = 'deleted'))`

export const programVisible = (viewer, program) =>
  `(${program}.status = 'visible' AND ${notHidden(viewer, 'program', `${program}.id`)})`

const inVisibleProgram = (viewer, record) => `EXISTS (
  SELECT FROM programs aired
  WHERE aired.id = ${record}.program_id AND ${programVisible(viewer, 'aired')})`

export const episodeVisible = (viewer, episode) =>
  `(${episode}.status = 'visible' AND ${inVisibleProgram(viewer, episode)})`

export const inVisibleEpisode = (viewer, post) => `(
  SELECT ${episodeVisible(viewer, 'heard')} FROM episodes heard WHERE heard.id = ${post}.episode_id)`

// Hidden from this viewer in particular, whatever has become of it for everyone.
export const postHidden = (viewer, post) => `(NOT (
  ${notHidden(viewer, 'user', `${post}.author_id`)} AND ${notHidden(viewer, 'post', `${post}.id`)}))`

export const postVisible = (viewer, post) => `(${post}.status = 'visible'
  AND ${userVisible(viewer, `${post}.author_id`)} AND ${notHidden(viewer, 'post', `${post}.id`)})`

export const meetupVisible = (viewer, meetup) => `(NOT ${meetup}.removed
  AND ${userVisible(viewer, `${meetup}.host_id`)} AND ${notHidden(viewer, 'meetup', `${meetup}.id`)}
  AND ${inVisibleProgram(viewer, meetup)})`

// The same rules asked the other way round, for what many viewers share: a socket's batch, a total.

const viewersKeptFrom = (targetType, targetId) => `SELECT viewer_id FROM hidden_targets
  WHERE target_type = '${targetType}' AND target_id = ${targetId}`

export const viewersKeptFromEpisode = episode => viewersKeptFrom('program', `${episode}.program_id`)

export const viewersKeptFromPost = post => `${viewersKeptFrom('user', `${post}.author_id`)}
  UNION ALL ${viewersKeptFrom('post', `${post}.id`)}`

const targetsKeptFrom = (viewer, targetType) => `SELECT target_id FROM hidden_targets
  WHERE viewer_id = ${viewer} AND target_type = '${targetType}'`

export const usersKeptFrom = viewer =>
  `${targetsKeptFrom(viewer, 'user')} UNION ALL SELECT id FROM users WHERE status = 'deleted'`

// As `postVisible`, for hundreds of posts: it reads all that is kept from the viewer, once.
export const postVisibleInBulk = (viewer, post) => `(${post}.status = 'visible'
  AND ${post}.author_id NOT IN (${usersKeptFrom(viewer)})
  AND ${post}.id NOT IN (${targetsKeptFrom(viewer, 'post')}))`

export const postsKeptFrom = (viewer, episodeId, columns) => `
  SELECT id, ${columns} FROM (${targetsKeptFrom(viewer, 'post')}) kept,
    ${lookUp('SELECT * FROM posts WHERE id = kept.target_id')} post WHERE episode_id = ${episodeId}
  UNION
  SELECT id, ${columns} FROM (${usersKeptFrom(viewer)}) kept,
    ${lookUp(`SELECT * FROM posts WHERE author_id = kept.target_id AND episode_id = ${episodeId}`)} post`
