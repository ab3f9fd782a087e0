import { addSeconds } from 'date-fns/addSeconds'
import { clamp } from 'es-toolkit'

const HOUR = 3_600_000

export const timeOfMoment = ({ startAt, durationMinutes }, moment) =>
  addSeconds(startAt, clamp(moment, 0, durationMinutes * 60)).toISOString()

// Around the show the clock is enough. Further off, a time needs its day.
export const clockTimeNear = (format, showTime) => (time, length) => {
  const hoursOff = Math.abs(new Date(time) - new Date(showTime ?? Date.now())) / HOUR
  if (hoursOff < 12) return format.time(time)
  if (length !== 'short') return format.dateTime(time)
  return hoursOff < 6 * 24 ? `${format.weekday(time)} ${format.time(time)}` : format.monthDay(time)
}
