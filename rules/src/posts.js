import { z } from 'zod'

import { problem } from './problems.js'
import { textField } from './text.js'

export const EMOJI = { laugh: '😂', heart: '❤️', wow: '😮', cry: '😢', clap: '👏' }
export const EMOJI_KEYS = Object.keys(EMOJI)
export const NO_REACTIONS = Object.freeze(Object.fromEntries(EMOJI_KEYS.map(key => [key, 0])))

export const POST_MAX = 280
export const POLL_OPTION_MAX = 40
export const POLL_OPTIONS = { min: 2, max: 4 }
export const POLL_HOURS = { '1h': 1, '24h': 24, open: null }
export const POLL_DURATIONS = Object.keys(POLL_HOURS)

export const pollInput = z.object({
  options: z
    .array(textField({ min: 1, max: POLL_OPTION_MAX }))
    .refine(
      ({ length }) => length >= POLL_OPTIONS.min && length <= POLL_OPTIONS.max,
      problem(
        'poll_options',
        `A poll has ${POLL_OPTIONS.min} to ${POLL_OPTIONS.max} options.`,
        POLL_OPTIONS
      )
    ),
  duration: z.enum(POLL_DURATIONS)
})

export const postInput = z.object({
  text: textField({ min: 1, max: POST_MAX, multiline: true }),
  clientId: z.guid().toLowerCase().nullish(),
  replyToId: z.guid().toLowerCase().nullish(),
  moment: z.int().min(0).nullish(),
  listenedLater: z.boolean().nullish(),
  poll: pollInput.nullish()
})

export const voteInput = z.object({ optionIndex: z.int().min(0).lt(POLL_OPTIONS.max) })

// A post that trails its moment by no more than this was written with the live crowd.
const LIVE_LAG_SECONDS = 60

// Where in the broadcast a post that arrives at `now` belongs. `lagSeconds` is how long after
// that moment it came.
export function placePost({ startAt, durationMinutes }, input, now) {
  const length = durationMinutes * 60
  const elapsed = startAt ? Math.floor((new Date(now) - new Date(startAt)) / 1000) : null

  if (input.moment == null) {
    const onAir = elapsed !== null && elapsed >= 0 && elapsed < length
    return { moment: onAir ? elapsed : null, listenedLater: false, lagSeconds: 0 }
  }
  const moment = Math.max(0, Math.min(input.moment, elapsed ?? length, length))
  if (elapsed === null) return { moment, listenedLater: true, lagSeconds: 0 }

  const lagSeconds = elapsed - moment
  return { moment, listenedLater: input.listenedLater ?? lagSeconds > LIVE_LAG_SECONDS, lagSeconds }
}

// Of two cursors in one episode's feed, the one further on. Either may be missing.
export const laterCursor = (a, b) => (Number(a ?? -1) >= Number(b ?? -1) ? a : b)

// What to pass as `before` or `after` for the posts on either side of this one.
export const pageCursor = ({ seq }) => String(seq)
