import { problem } from '@dialglow/rules/problems'

import { lockPeople, raiseViews } from '../blocks/people.js'
import { invalid, notFound } from '../http/errors.js'
import { idSchema } from '../http/schemas.js'
import { spend } from '../limits/index.js'
import { alertOperatorsNow } from '../moderation/alerts.js'
import { PERSONAL_TARGETS, readTarget } from './targets.js'

// Reporting the same target again, before its review, revises the first report. Danger stays
// danger, so that switching back and forth can't page the operators again and again.
function revise(tx, reporterId, { targetType, targetId, reason, note }) {
  return tx.row(
    `UPDATE reports SET note = coalesce($5, note),
       reason = CASE WHEN reason = 'danger' THEN reason ELSE $4 END,
       alerted_at = CASE WHEN reason = 'danger' OR $4 <> 'danger' THEN alerted_at END
     WHERE reporter_id = $1 AND target_type = $2 AND target_id = $3 AND status = 'open'
     RETURNING *`,
    [reporterId, targetType, targetId, reason, note || null]
  )
}

export async function fileReport(tx, reporterId, input) {
  const { targetType, targetId, reason, note } = input
  const wellFormed = idSchema.safeParse(targetId).success
  const target = wellFormed && (await readTarget(tx, targetType, targetId))
  if (!target) throw notFound()

  const personal = PERSONAL_TARGETS.includes(targetType)
  if (personal && target.authorId === reporterId) {
    throw invalid('targetId', problem('own_report', 'You cannot report yourself.'))
  }

  const people = await lockPeople(tx, [reporterId, target.authorId])
  const author = people.get(target.authorId)
  if (!people.has(reporterId) || (personal && !author)) throw notFound()

  const revised = await revise(tx, reporterId, input)
  const report =
    revised ??
    (await tx.row(
      `INSERT INTO reports (reporter_id, target_type, target_id, author_id, content, reason, note)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
      [reporterId, targetType, targetId, author?.id, target.words, reason, note || null]
    ))
  if (!revised) {
    await spend(tx, 'reports', reporterId)
    await raiseViews(tx, [reporterId])
  }
  if (report.reason === 'danger') await alertOperatorsNow(tx)
  return { report, created: !revised }
}
