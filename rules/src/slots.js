import { uniq } from 'es-toolkit'
import { z } from 'zod'

import { addDays, endOf, startTimeField, wallClock, weekdayOf, zonedInstant } from './clock.js'
import { DEFAULT_DURATION_MINUTES, durationField } from './episodes.js'
import { problem } from './problems.js'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

export const slotInput = z.object({
  weekdays: z
    .array(z.literal(WEEKDAYS))
    .overwrite(days => uniq(days).sort())
    .refine(days => days.length > 0, problem('no_weekday', 'Choose at least one day.'))
    .describe('Monday is 1'),
  startTime: startTimeField,
  durationMinutes: durationField.default(DEFAULT_DURATION_MINUTES)
})

// The slot's first broadcast with this air date or a later one.
export function broadcastFrom({ weekdays, startTime, durationMinutes }, timeZone, date) {
  const wait = Math.min(...weekdays.map(weekday => (weekday - weekdayOf(date) + 7) % 7))
  const airDate = addDays(date, wait)
  const startAt = zonedInstant(airDate, startTime, timeZone)
  return { airDate, startTime, startAt, durationMinutes }
}

export const broadcastAfter = (slot, timeZone, { airDate }) =>
  broadcastFrom(slot, timeZone, addDays(airDate, 1))

// The broadcast that is on air, or else the one to come.
export function currentBroadcast(slot, timeZone, now) {
  // A long show that starts at 29:59 is still on air two days after its air date.
  let broadcast = broadcastFrom(slot, timeZone, addDays(wallClock(now, timeZone).date, -2))
  while (new Date(endOf(broadcast)) <= new Date(now)) {
    broadcast = broadcastAfter(slot, timeZone, broadcast)
  }
  return broadcast
}
