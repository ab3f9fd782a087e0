import { OVERDUE_AFTER_HOURS } from '@dialglow/rules/reports'
import { groupBy, sumBy } from 'es-toolkit'

import { limitTo, lookUp } from '../db/planning.js'
import { notFound } from '../http/errors.js'
import { readPage } from '../http/paging.js'
import { withTargets } from '../reports/targets.js'
import { readContext, readMeetupFacts } from './context.js'
import { readRecord } from './history.js'

const REPORTS_SHOWN = 200
const VERSIONS_SHOWN = 10

const OVERDUE = `status = 'open' AND created_at < now() - interval '${OVERDUE_AFTER_HOURS} hours'`

// The reports that are, or were, reviewed together. A target's id is unique among all kinds.
const reportsOfCase = (targetId, reviewedAt) => `reports report WHERE target_id = ${targetId}
  AND coalesce(reviewed_at, 'infinity') = coalesce(${reviewedAt}::timestamptz, 'infinity')`

// The oldest open report on each target stands for all of them.
const OPEN_CASES = `
  SELECT DISTINCT ON (target_id) id, created_at, 'open' AS status FROM reports
  WHERE status = 'open' ORDER BY target_id, created_at, id`

// An operator who is reported doesn't learn by whom.
export const shieldReporter = (report, operatorId) =>
  report.authorId === operatorId ? { ...report, reporterId: null } : report

async function describeCases(db, operatorId, reports) {
  const counts = await db.rows(
    `SELECT first.id, given.* FROM reports first, LATERAL (
       SELECT reason, count(*) FROM ${reportsOfCase('first.target_id', 'first.reviewed_at')}
       GROUP BY reason) given
     WHERE first.id = ANY($1)
     ORDER BY given.reason = 'danger' DESC, count DESC, given.reason`,
    [reports.map(({ id }) => id)]
  )
  const reasons = groupBy(counts, ({ id }) => id)
  return (await withTargets(db, reports)).map(report => ({
    ...shieldReporter(report, operatorId),
    reasons: reasons[report.id],
    reportCount: sumBy(reasons[report.id], ({ count }) => count)
  }))
}

export async function listQueue(db, operatorId, page) {
  const sql = `
    SELECT oldest.*, report.*, ${OVERDUE} AS overdue
    FROM (SELECT * FROM (${OPEN_CASES}) cases ORDER BY created_at, id) oldest, ${lookUp(`
      SELECT reporter_id, target_type, target_id, author_id, content, reason, note, reviewer_id,
        reviewed_at
      FROM reports WHERE id = oldest.id`)} report`
  const { items, next } = await readPage(db, { sql, keys: ['created_at', 'id'] }, page)
  return { items: await describeCases(db, operatorId, items), next }
}

const FELLOW_REPORTS = reportsOfCase('$2', '(SELECT reviewed_at FROM reports WHERE id = $1)')

const readReports = (db, operatorId, { id, targetId }) =>
  db.rows(
    `SELECT id, reason, note, created_at,
       (SELECT handle FROM users WHERE id = report.reporter_id AND status <> 'deleted'
          AND report.author_id IS DISTINCT FROM $3) AS reporter_handle
     FROM ${FELLOW_REPORTS}
     ORDER BY note IS NULL, reason <> 'danger', created_at ${limitTo(REPORTS_SHOWN)}`,
    [id, targetId, operatorId]
  )

async function readVersions(db, { id, targetId }) {
  const versions = await db.rows(
    `SELECT content FROM ${FELLOW_REPORTS} AND content IS NOT NULL
     GROUP BY content ORDER BY min(created_at) LIMIT ${VERSIONS_SHOWN}`,
    [id, targetId]
  )
  return versions.map(({ content }) => content)
}

export async function readCase(db, operatorId, reportId) {
  const first = await db.row(`SELECT *, ${OVERDUE} AS overdue FROM reports WHERE id = $1`, [
    reportId
  ])
  if (!first) throw notFound()
  const [[report], reports, versions, author] = await Promise.all([
    describeCases(db, operatorId, [first]),
    readReports(db, operatorId, first),
    readVersions(db, first),
    readRecord(db, first.authorId)
  ])
  return {
    ...report,
    reports,
    versions,
    author,
    context: await readContext(db, report),
    meetup: await readMeetupFacts(db, report)
  }
}

export const readSummary = db =>
  db.row(
    `SELECT count(*) AS reports, count(*) FILTER (WHERE ${OVERDUE}) AS overdue,
       (SELECT count(*) FROM program_requests WHERE status = 'open') AS requests
     FROM (${OPEN_CASES}) cases`
  )
