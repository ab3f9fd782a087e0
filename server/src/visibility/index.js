// The one definition of who sees what, as SQL conditions. `viewer` is the SQL that gives the
// viewer's id, such as '$1'; the other argument is a column or a table alias. Never user input.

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

export const postVisible = (viewer, post) => `(${post}.status = 'visible'
  AND ${userVisible(viewer, `${post}.author_id`)} AND ${notHidden(viewer, 'post', `${post}.id`)})`

export const meetupVisible = (viewer, meetup) => `(NOT ${meetup}.removed
  AND ${userVisible(viewer, `${meetup}.host_id`)} AND ${notHidden(viewer, 'meetup', `${meetup}.id`)}
  AND ${inVisibleProgram(viewer, meetup)})`
