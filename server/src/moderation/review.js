import { compact } from 'es-toolkit'

import { lockPeople, raiseViews } from '../blocks/people.js'
import { ApiError, notFound } from '../http/errors.js'
import { notify } from '../notifications/index.js'
import { lockSchedule } from '../programs/locks.js'
import { readTarget } from '../reports/targets.js'
import { logAction } from './log.js'
import { shieldReporter } from './queue.js'
import { recentPostIds, remove } from './removals.js'
import { suspend } from './suspensions.js'

const TAKEN_DOWN = ['removed', 'deleted']

// The open reports on the same target as this one.
async function findOpenCase(tx, reportId) {
  const report = await tx.row('SELECT * FROM reports WHERE id = $1', [reportId])
  if (!report) throw notFound()
  const reports = await tx.rows(
    `SELECT id, reporter_id FROM reports
     WHERE target_type = $1 AND target_id = $2 AND status = 'open'`,
    [report.targetType, report.targetId]
  )
  return {
    ...report,
    reportIds: reports.map(({ id }) => id),
    reporterIds: compact(reports.map(({ reporterId }) => reporterId))
  }
}

async function closeReports(tx, { id, reportIds }, operatorId, status) {
  const closed = await tx.rows(
    `UPDATE reports SET status = $2, reviewer_id = $3, reviewed_at = now(), content = NULL
     WHERE id IN (
       SELECT id FROM reports WHERE id = ANY($1) AND status = 'open' ORDER BY id FOR NO KEY UPDATE)
     RETURNING *`,
    [reportIds, status, operatorId]
  )
  const report = closed.find(row => row.id === id)
  if (!report) throw new ApiError(409, 'already_reviewed', 'This report has been reviewed.')
  return report
}

async function planRemovals(tx, { targetType, targetId }, authorId, decision) {
  const removals = []
  const aboutUser = targetType === 'user'

  if (decision.removeContent && !aboutUser) {
    const target = await readTarget(tx, targetType, targetId)
    const postIds = targetType === 'post' ? [targetId] : undefined
    if (target && !TAKEN_DOWN.includes(target.status)) {
      removals.push({ targetType, targetId, authorId, postIds })
    }
  }
  if (authorId && (decision.removeRecent || (decision.removeContent && aboutUser))) {
    const recent = await recentPostIds(tx, authorId)
    const postIds = recent.filter(id => id !== removals[0]?.targetId)
    if (postIds.length > 0) {
      removals.push({ targetType: 'user', targetId: authorId, authorId, postIds })
    }
  }
  return removals
}

// Settles every open report on one target. A decision is { dismiss }, or any of
// { removeContent, removeRecent, suspensionReason }.
export async function review(tx, operatorId, reportId, decision) {
  const openCase = await findOpenCase(tx, reportId)
  const { targetType, targetId, reporterIds } = openCase

  // Only a program comes back for those who reported it.
  const seeAgain = decision.dismiss && targetType === 'program' ? reporterIds : []
  const people = await lockPeople(tx, [openCase.authorId, ...seeAgain])
  const authorId = people.get(openCase.authorId)?.id
  // Removing a program needs this lock, which comes before those of reports and meetups.
  if (targetType === 'program') await lockSchedule(tx, targetId)

  const status = decision.dismiss ? 'dismissed' : 'actioned'
  const report = await closeReports(tx, openCase, operatorId, status)

  if (decision.dismiss) {
    await raiseViews(tx, seeAgain)
    await logAction(tx, { operatorId, action: 'dismiss', targetType, targetId, authorId })
  }
  if (decision.suspensionReason) await suspend(tx, operatorId, authorId, decision.suspensionReason)
  await remove(tx, operatorId, await planRemovals(tx, openCase, authorId, decision))

  await notify(tx, { userIds: reporterIds, type: 'report_reviewed', reportId })
  return shieldReporter(report, operatorId)
}
