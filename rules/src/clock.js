// The broadcast clock. Dates are 'YYYY-MM-DD' and times 'HH:mm', running to 29:59 as radio
// schedules do. An instant is anything that `new Date()` takes, and is given back as ISO in UTC.
import { tzOffset } from '@date-fns/tz'
import { z } from 'zod'

import { problem } from './problems.js'
import { engineZone } from './zones.js'

const MINUTE = 60_000
const DAY_MINUTES = 24 * 60
const DAY = DAY_MINUTES * MINUTE

const millisecondsOf = instant => new Date(instant).getTime()
const isoOf = milliseconds => new Date(milliseconds).toISOString()
const twoDigits = number => String(number).padStart(2, '0')
const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
const timeOf = minutes => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`
const offsetAt = (milliseconds, timeZone) =>
  Math.round(tzOffset(engineZone(timeZone), new Date(milliseconds)) * MINUTE)

export const addDays = (date, days) => isoOf(Date.parse(date) + days * DAY).slice(0, 10)

// Monday is 1.
export const weekdayOf = date => new Date(date).getUTCDay() || 7

export function wallClock(instant, timeZone) {
  const at = millisecondsOf(instant)
  const shown = isoOf(at + offsetAt(at, timeZone))
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) }
}

// A time that the clocks repeat is its first occurrence, and one that they skip moves forward.
// Both are read with the offset from before the change.
export function zonedInstant(date, time, timeZone) {
  const shown = Date.parse(date) + minutesOf(time) * MINUTE
  const offsets = [offsetAt(shown - DAY, timeZone), offsetAt(shown + DAY, timeZone)]
  const fitting = offsets.find(offset => offsetAt(shown - offset, timeZone) === offset)
  return isoOf(shown - (fitting ?? offsets[0]))
}

// Listeners may count such a time as part of the night before.
export const isSmallHours = time => time < '05:00'
export const isLateNight = time => time >= '24:00'
export const toLateNight = time => timeOf((minutesOf(time) % DAY_MINUTES) + DAY_MINUTES)
export const toClockTime = time => timeOf(minutesOf(time) % DAY_MINUTES)

// Today as listeners name it: in the small hours it is still yesterday.
export function broadcastDay(instant, timeZone) {
  const { date, time } = wallClock(instant, timeZone)
  return isSmallHours(time) ? addDays(date, -1) : date
}

export const endOf = ({ startAt, durationMinutes }) =>
  startAt ? isoOf(millisecondsOf(startAt) + durationMinutes * MINUTE) : null

export const hasStarted = ({ startAt }, now) =>
  Boolean(startAt) && millisecondsOf(startAt) <= millisecondsOf(now)

export const isOnAir = (episode, now) =>
  hasStarted(episode, now) && millisecondsOf(now) < millisecondsOf(endOf(episode))

// How much of the show has gone out, or null if none has or it has no start time.
export function secondsAired(episode, now) {
  if (!hasStarted(episode, now)) return null
  const seconds = Math.floor((millisecondsOf(now) - millisecondsOf(episode.startAt)) / 1000)
  return Math.min(seconds, episode.durationMinutes * 60)
}

const respell = (pattern, separator) => text => {
  const typed = text.normalize('NFKC').trim()
  return typed.match(pattern)?.slice(1).map(twoDigits).join(separator) ?? typed
}

const isCalendarDate = date =>
  /^(19|20)\d\d-\d\d-\d\d$/.test(date) && z.iso.date().safeParse(date).success

const badDate = problem('bad_date', 'Use a real date, written as YYYY-MM-DD.')
const badTime = problem('bad_time', 'Use a time from 00:00 to 29:59.')
const required = problem('required', 'Must not be empty.')

export const dateField = z
  .string()
  .overwrite(respell(/^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/, '-'))
  .refine(Boolean, required)
  .refine(isCalendarDate, badDate)
  .describe('YYYY-MM-DD')

export const startTimeField = z
  .string()
  .overwrite(respell(/^(\d\d?)[:.時]?(\d\d)分?$/, ':'))
  .refine(Boolean, required)
  .refine(time => /^[0-2]\d:[0-5]\d$/.test(time), badTime)
  .describe('HH:mm, up to 29:59')
