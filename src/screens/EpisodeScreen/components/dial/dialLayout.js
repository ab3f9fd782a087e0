import { BUCKET_SECONDS, withIntensity } from '@dialglow/rules/buckets'
import { clamp, maxBy, range, union } from 'es-toolkit'

// A fold takes a cell of its own, so folding fewer empty buckets would save nothing.
const SHORTEST_FOLD = 3

const bucketsInShow = durationMinutes => Math.ceil((durationMinutes * 60) / BUCKET_SECONDS)

// The dial's cells, left to right: every bucket of the show, and those before and after it that
// drew reactions, with each long silence between them folded into one cell.
// `reached` is the last bucket that has begun; empty ones after it are still `ahead`.
export function layOutDial({ buckets = [], durationMinutes, reached }) {
  const byIndex = new Map(withIntensity(buckets).map(bucket => [bucket.index, bucket]))
  const peak = maxBy([...byIndex.values()], ({ count }) => count)
  const indexes = union(range(bucketsInShow(durationMinutes)), [...byIndex.keys()])

  const cellAt = index => {
    const { count = 0, intensity = 0, emojiKey } = byIndex.get(index) ?? {}
    return {
      kind: count === 0 && index > reached ? 'ahead' : 'bucket',
      index,
      span: 1,
      count,
      intensity,
      emojiKey: index === peak?.index ? emojiKey : undefined
    }
  }

  return indexes
    .sort((a, b) => a - b)
    .flatMap((index, position, sorted) => {
      const from = position === 0 ? index : sorted[position - 1] + 1
      return index - from < SHORTEST_FOLD
        ? range(from, index + 1).map(cellAt)
        : [{ kind: 'fold', index: from, span: index - from }, cellAt(index)]
    })
}

// For someone listening along. A bucket lights once they have heard all of it, and heat is measured
// among those, or a pale start would give away that the peak is still to come.
export function layOutHeardDial({ buckets = [], durationMinutes, reached }) {
  const end = Math.min(reached, bucketsInShow(durationMinutes))
  const heard = buckets.filter(({ index }) => index >= 0 && index < end)
  return layOutDial({ buckets: heard, durationMinutes, reached })
}

// How many cells from the left a second of the show lies.
export function placeOnDial(cells, second) {
  const bucket = second / BUCKET_SECONDS
  const position = Math.max(
    cells.findLastIndex(({ index }) => index <= bucket),
    0
  )
  const { index, span } = cells[position]
  return position + clamp((bucket - index) / span, 0, 1)
}

// Labels stand at each quarter of an hour and after each fold, wherever there is room for one.
export function labelledPositions(cells, cellsPerLabel) {
  const every = 3 * Math.max(1, Math.ceil(cellsPerLabel / 3))
  const positions = []
  cells.forEach(({ kind, index }, position) => {
    const wanted = index % every === 0 || cells[position - 1]?.kind === 'fold'
    const hasRoom = position - (positions.at(-1) ?? -Infinity) >= cellsPerLabel
    if (kind !== 'fold' && wanted && hasRoom) positions.push(position)
  })
  return positions
}
