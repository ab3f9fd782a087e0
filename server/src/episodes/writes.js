import { latestAirDate, startOf, tooFarAhead } from '@dialglow/rules/episodes'

import { forbidden, invalid } from '../http/errors.js'
import { logAction } from '../moderation/log.js'
import { lockSchedule } from '../programs/locks.js'
import { getProgram } from '../programs/queries.js'
import { getEpisode, refuseTakenDate } from './queries.js'
import { rewriteEpisode } from './rewrite.js'

async function checkAirDate(tx, viewerId, program, { id, airDate }) {
  if (airDate > latestAirDate(program.timeZone, Date.now())) throw invalid('airDate', tooFarAhead)
  await refuseTakenDate(tx, viewerId, { id, programId: program.id, airDate })
}

export async function addEpisode(tx, viewerId, programId, fields) {
  await lockSchedule(tx, programId)
  const program = await getProgram(tx, viewerId, programId)
  await checkAirDate(tx, viewerId, program, fields)

  const { airDate, title, startTime, durationMinutes } = fields
  const startAt = startOf(fields, program.timeZone)
  const { id } = await tx.row(
    `INSERT INTO episodes
       (program_id, air_date, title, start_time, start_at, duration_minutes, created_by)
     VALUES ($1, $2, nullif($3, ''), $4, $5, $6, $7) RETURNING id`,
    [programId, airDate, title, startTime, startAt, durationMinutes, viewerId]
  )
  return getEpisode(tx, viewerId, id)
}

export async function correctEpisode(tx, viewerId, id, changes) {
  const { programId } = await getEpisode(tx, viewerId, id)
  await lockSchedule(tx, programId)
  const before = await getEpisode(tx, viewerId, id)
  if (!before.canEdit) throw forbidden()

  const program = await getProgram(tx, viewerId, programId)
  const { airDate = before.airDate } = changes
  if (airDate !== before.airDate) await checkAirDate(tx, viewerId, program, { id, airDate })
  await rewriteEpisode(tx, before, changes, program.timeZone)

  if (![before.createdBy, program.creatorId].includes(viewerId)) {
    await logAction(tx, {
      operatorId: viewerId,
      action: 'correct',
      targetType: 'episode',
      targetId: id
    })
  }
  return getEpisode(tx, viewerId, id)
}
