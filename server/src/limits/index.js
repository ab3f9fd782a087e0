import { rateLimited } from '../http/errors.js'
import { LIMITS } from './kinds.js'

// Rows are locked in subject order, so two batches that overlap cannot deadlock.
const SPEND = {
  name: 'spend',
  text: `
    INSERT INTO rate_limits AS spent (subject, kind, hits, last_granted)
    SELECT subject, $1, array_fill(now(), ARRAY[least(count(*)::int, $3::int)]), least(count(*), $3)
    FROM unnest($2::text[]) subject GROUP BY subject ORDER BY subject
    ON CONFLICT (subject, kind) DO UPDATE SET (hits, last_granted) = (
      SELECT (array_agg(hit ORDER BY hit) || excluded.hits)[:$3],
        greatest(0, least(excluded.last_granted, $3 - count(*)))
      FROM unnest(spent.hits) hit WHERE hit > now() - make_interval(secs => $4::int))
    RETURNING subject, last_granted AS granted,
      least($4, ceil(extract(epoch FROM hits[1] - now()) + $4))::int AS retry_after`
}

// Spends one of `kind` for each subject, which may repeat. Gives null or the 429 for each, in
// order. What is spent counts only if the transaction commits.
export async function spendEach(tx, kind, subjects, max = LIMITS[kind].max) {
  if (subjects.length === 0) return []
  const { seconds, per, message } = LIMITS[kind]
  const rows = await tx.rows(SPEND, [kind, subjects, max, seconds])
  const windows = new Map(rows.map(row => [row.subject, row]))
  return subjects.map(subject => {
    const window = windows.get(subject)
    if (window.granted-- > 0) return null
    return rateLimited(message, window.retryAfter, { limit: { kind, max, per } })
  })
}

export async function spend(tx, kind, subject, max) {
  const [refusal] = await spendEach(tx, kind, [subject], max)
  if (refusal) throw refusal
}

// Gives back the latest spend, for work that failed after its transaction had committed.
export const refund = (db, kind, subject) =>
  db.query(
    `UPDATE rate_limits SET hits = hits[:cardinality(hits) - 1] WHERE subject = $1 AND kind = $2`,
    [subject, kind]
  )

// Forgets every window whose subject is, or begins with, the one given.
export const forgetLimits = (tx, subject) =>
  tx.query('DELETE FROM rate_limits WHERE starts_with(subject, $1)', [subject])
