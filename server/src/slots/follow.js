import { weekdayOf } from '@dialglow/rules/clock'
import { isEqual, pick } from 'es-toolkit'

const timing = source => pick(source, ['startTime', 'durationMinutes'])

// What a change of slot does to an episode, if anything. Only those that the old slot opened, that
// are still to come and whose time nobody corrected go along with it.
export function followSlot(episode, oldSlot, newSlot) {
  const { upcoming, status, airDate, slotDate, title, postCount } = episode
  const asOpened = oldSlot && airDate === slotDate && isEqual(timing(episode), timing(oldSlot))
  if (!asOpened || !upcoming || status !== 'visible') return undefined
  if (newSlot?.weekdays.includes(weekdayOf(airDate))) return timing(newSlot)
  return title || postCount > 0 ? undefined : { status: 'removed', withdrawn: true }
}
