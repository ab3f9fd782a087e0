import { ALERT_AFTER_HOURS } from '@dialglow/rules/reports'

import { contactUser } from '../accounts/contact.js'
import { enqueue } from '../jobs/enqueue.js'

export const CHECK_REPORTS = 'check_reports'
export const ALERT_OPERATOR = 'alert_operator'

// An alert leaves our servers, so it holds counts and nothing that anyone wrote.
const WORDING = {
  en: {
    subject: danger =>
      danger ? 'Dialglow: someone may be in danger' : 'Dialglow: reports are nearly overdue',
    danger: count => `New reports of danger: ${count}.`,
    waiting: count => `Reports that have waited ${ALERT_AFTER_HOURS} hours: ${count}.`,
    open: 'Please review them in moderator mode.'
  },
  ja: {
    subject: danger =>
      danger
        ? '【Dialglow】危険を知らせる通報があります'
        : '【Dialglow】確認期限の近い通報があります',
    danger: count => `危険を知らせる通報が${count}件届きました。`,
    waiting: count => `${ALERT_AFTER_HOURS}時間以上未確認の通報が${count}件あります。`,
    open: 'モデレーターモードで確認してください。'
  }
}

export const alertOperatorsNow = tx => enqueue(tx, CHECK_REPORTS, {}, { jobKey: CHECK_REPORTS })

// However many report one target, it raises one alert for danger and one for having waited.
export async function checkReports(tx) {
  const operators = await tx.rows(
    `SELECT id FROM users WHERE role = 'operator' AND status = 'active'`
  )
  if (operators.length === 0) return

  await tx.query('SELECT pg_advisory_xact_lock(hashtext($1))', [CHECK_REPORTS])
  const counts = await tx.row(
    `WITH due AS (
       UPDATE reports SET alerted_at = now()
       WHERE id IN (
         SELECT id FROM reports
         WHERE status = 'open' AND alerted_at IS NULL
           AND (reason = 'danger' OR created_at <= now() - make_interval(hours => $1))
         FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING target_type, target_id, reason = 'danger' AS danger)
     SELECT count(DISTINCT target_id) FILTER (WHERE danger) AS danger,
       count(DISTINCT target_id) FILTER (WHERE NOT danger) AS waiting
     FROM due
     WHERE NOT EXISTS (
       SELECT FROM reports told
       WHERE told.status = 'open' AND told.alerted_at IS NOT NULL
         AND (told.target_type, told.target_id) = (due.target_type, due.target_id)
         AND (told.reason = 'danger') = due.danger)`,
    [ALERT_AFTER_HOURS]
  )
  if (counts.danger + counts.waiting === 0) return

  // A job each, so that one failing mailbox is retried without repeating the others.
  for (const { id } of operators) await enqueue(tx, ALERT_OPERATOR, { operatorId: id, ...counts })
}

export function alertOperator(app, { operatorId, danger, waiting }) {
  const { publicUrl } = app.settings
  return contactUser(app, operatorId, language => {
    const words = WORDING[language]
    const lines = [
      danger > 0 && words.danger(danger),
      waiting > 0 && words.waiting(waiting),
      words.open,
      publicUrl && new URL('/app/moderator', publicUrl).href
    ]
    return { subject: words.subject(danger > 0), text: lines.filter(Boolean).join('\n') }
  })
}
