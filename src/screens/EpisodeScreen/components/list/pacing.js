import { isEqual } from 'es-toolkit'

const HOLD_PER_POST_MS = 700
const LONGEST_HOLD_MS = 2500

// More posts than a screen holds: nothing in view would stay in view.
const FLOOD = 12
const ROWS_KEPT = 50

// After a step, the list holds still for long enough to read what came and tap a reaction.
export const holdAfter = added => Math.min(added * HOLD_PER_POST_MS, LONGEST_HOLD_MS)

// A stretch is the part of the loaded `ids` that is on show as `rows`.
export const stretchOf = (ids, from = 0, to = ids.length) => ({
  ids,
  from,
  to,
  rows: ids.slice(from, to)
})

// Keeps the same rows on show when the loaded posts change. Posts that went are gone at once,
// and newer ones wait for a step.
export function keepStretch(stretch, ids) {
  const shown = new Set(stretch.rows)
  const to = ids.findLastIndex(id => shown.has(id)) + 1
  if (to === 0) return stretchOf(ids, Math.max(0, ids.length - ROWS_KEPT))

  const from = stretch.from === 0 ? 0 : ids.findIndex(id => shown.has(id))
  const kept = stretchOf(ids, from, to)
  if (kept.rows.length !== stretch.rows.length) return kept
  if (isEqual(kept.rows, stretch.rows)) return { ...kept, rows: stretch.rows }
  // FlashList looks for the row being read only when the number of rows changes.
  return stretchOf(ids, from, to - 1)
}

// Shows the waiting posts. A list that follows a flood slides instead of growing, so the rows in
// view are redrawn once, in place, and those in between never are.
export function step({ ids, from, to }, isFollowing) {
  const slides = isFollowing && (ids.length - to >= FLOOD || ids.length - from > 2 * ROWS_KEPT)
  return stretchOf(ids, slides ? Math.max(from, ids.length - ROWS_KEPT) : from)
}
