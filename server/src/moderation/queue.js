import { OVERDUE_AFTER_HOURS } from '@dialglow/rules/reports'
import { groupBy, sumBy } from 'es-toolkit'

import { notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { withTargets } from '../reports/targets.js'
import { readContext, readMeetupFacts } from './context.js'
import { readRecord } from './history.js'

const REPORTS_SHOWN = 200
const VERSIONS_SHOWN = 10

const OVERDUE = `status = 'open' AND created_at < now() - interval '${OVERDUE_AFTER_HOURS} hours'`

// Each `report` that is, or was, reviewed together with `first`.
const SAME_CASE = `reports first JOIN reports report
  ON (report.target_id, report.target_type) = (first.target_id, first.target_type)
  AND report.reviewed_at IS NOT DISTINCT FROM first.reviewed_at`

// An operator who is reported doesn't learn by whom.
export const shieldReporter = (report, operatorId) =>
  report.authorId === operatorId ? { ...report, reporterId: null } : report

async function describeCases(db, operatorId, reports) {
  const counts = await db.rows(
    `SELECT first.id, report.reason, count(*) FROM ${SAME_CASE}
     WHERE first.id = ANY($1)
     GROUP BY first.id, report.reason
     ORDER BY report.reason = 'danger' DESC, count DESC, report.reason`,
    [reports.map(({ id }) => id)]
  )
  const reasons = groupBy(counts, ({ id }) => id)
  return (await withTargets(db, reports)).map(report => ({
    ...shieldReporter(report, operatorId),
    reasons: reasons[report.id],
    reportCount: sumBy(reasons[report.id], ({ count }) => count)
  }))
}

// The oldest open report on each target stands for all of them.
export async function listQueue(db, operatorId, page) {
  const sql = `
    SELECT *, ${OVERDUE} AS overdue FROM reports WHERE id = ANY(ARRAY(
      SELECT DISTINCT ON (target_id) id FROM reports WHERE status = 'open'
      ORDER BY target_id, created_at, id))`
  const { items, next } = await readPage(db, { sql, keys: ['created_at', 'id'] }, page)
  return { items: await describeCases(db, operatorId, items), next }
}

export async function readCase(db, operatorId, reportId) {
  const first = await db.row(`SELECT *, ${OVERDUE} AS overdue FROM reports WHERE id = $1`, [
    reportId
  ])
  if (!first) throw notFound()
  const [report] = await describeCases(db, operatorId, [first])

  const reports = await db.rows(
    `SELECT report.id, report.reason, report.note, report.created_at,
       (SELECT handle FROM users WHERE id = report.reporter_id AND status <> 'deleted'
          AND report.author_id IS DISTINCT FROM $3) AS reporter_handle
     FROM ${SAME_CASE}
     WHERE first.id = $1
     ORDER BY report.note IS NULL, report.reason = 'danger' DESC, report.created_at LIMIT $2`,
    [reportId, REPORTS_SHOWN, operatorId]
  )
  const versions = await db.rows(
    `SELECT report.content FROM ${SAME_CASE}
     WHERE first.id = $1 AND report.content IS NOT NULL
     GROUP BY report.content ORDER BY min(report.created_at) LIMIT $2`,
    [reportId, VERSIONS_SHOWN]
  )

  return {
    ...report,
    reports,
    versions: versions.map(({ content }) => content),
    context: await readContext(db, report),
    meetup: await readMeetupFacts(db, report),
    author: await readRecord(db, report.authorId)
  }
}

export const readSummary = db =>
  db.row(
    `SELECT count(DISTINCT target_id) AS reports,
       count(DISTINCT target_id) FILTER (WHERE ${OVERDUE}) AS overdue,
       (SELECT count(*) FROM program_requests WHERE status = 'open') AS requests
     FROM reports WHERE status = 'open'`
  )
