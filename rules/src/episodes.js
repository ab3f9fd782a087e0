import { z } from 'zod'

import { addDays, dateField, startTimeField, wallClock, zonedInstant } from './clock.js'
import { problem } from './problems.js'
import { textField } from './text.js'

export const EPISODE_TITLE_MAX = 60
export const DEFAULT_DURATION_MINUTES = 120
export const MAX_DURATION_MINUTES = 24 * 60
export const MAX_DAYS_AHEAD = 14

export const durationField = z.number().refine(
  minutes => Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_DURATION_MINUTES,
  problem('bad_duration', `Use whole minutes, from 1 to ${MAX_DURATION_MINUTES}.`, {
    max: MAX_DURATION_MINUTES
  })
)

const fields = z.object({
  airDate: dateField,
  title: textField({ max: EPISODE_TITLE_MAX }).nullish(),
  startTime: startTimeField.nullish(),
  durationMinutes: durationField
})

export const episodeInput = fields.extend({
  durationMinutes: durationField.default(DEFAULT_DURATION_MINUTES)
})

export const episodeChanges = fields.partial()

export const latestAirDate = (timeZone, now) =>
  addDays(wallClock(now, timeZone).date, MAX_DAYS_AHEAD)

export const tooFarAhead = problem(
  'too_far_ahead',
  `Choose a date at most ${MAX_DAYS_AHEAD} days ahead.`,
  { days: MAX_DAYS_AHEAD }
)

export const startOf = ({ airDate, startTime }, timeZone) =>
  startTime ? zonedInstant(airDate, startTime, timeZone) : null
