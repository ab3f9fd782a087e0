// Sending costs about the same for each event and socket, whatever the event holds. So the fuller
// a room, the fewer and larger its batches. Posts wait least, then counts, then the dial.
import { clamp, random } from 'es-toolkit'

// Or every section of a room would have its heaviest tick in the same round.
const upTo = ms => ms * random(0.75, 1)

export const paceFor = sockets => ({
  postsMs: clamp(sockets / 25, 50, 500),
  countsMs: sockets < 200 ? 0 : upTo(Math.min(sockets / 4, 3000)),
  statsMs: upTo(clamp(sockets, 1000, 4000))
})

// While ticks have to queue for their turn, counts may be this much later.
export const COUNTS_GRACE_MS = 2500

// A room with more sockets than this on one process is served in sections, one after another.
// Writes are answered in between, and the last listener gets news as fresh as the first.
export const SECTION_SIZE = 1000
