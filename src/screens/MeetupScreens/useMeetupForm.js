import { dateField, startTimeField, wallClock, zonedInstant } from '@dialglow/rules/clock'
import { meetupInput, startProblem } from '@dialglow/rules/meetups'
import { problem } from '@dialglow/rules/problems'
import { isEqual } from 'es-toolkit'
import { useStore } from 'react-redux'
import { z } from 'zod'

import { selectServerNow } from '../../store/runtime/index.js'
import { deviceTimeZone } from '../../tools/timeZones.js'
import { useSchemaForm } from '../../ui/index.js'

// The safety guidelines ask for daylight.
const NEW_START = { date: null, time: '14:00' }

// The form for a new meetup, or for editing `meetup`. Its `startsAt` field holds only the day, so
// that any problem with the start shows there.
export function useMeetupForm(meetup) {
  const store = useStore()
  const timeZone = meetup?.timeZone ?? deviceTimeZone()
  const start = meetup ? wallClock(meetup.startsAt, timeZone) : NEW_START

  function instantOf({ startsAt: date, time, timeZone: zone }) {
    if (!dateField.safeParse(date).success) return ''
    // The fields drop seconds, which must not pass for a move.
    if (meetup && isEqual({ date, time }, wallClock(meetup.startsAt, zone))) return meetup.startsAt
    return zonedInstant(date, time ?? start.time, zone)
  }

  function problemOf(startsAt) {
    if (!startsAt) return problem('meetup_day_missing', 'Pick a day.')
    return (
      startsAt !== meetup?.startsAt && startProblem(startsAt, selectServerNow(store.getState()))
    )
  }

  const schema = meetupInput
    .extend({
      time: startTimeField,
      startsAt: z.string().superRefine((startsAt, check) => {
        const found = problemOf(startsAt)
        if (found) check.addIssue({ code: 'custom', ...found })
      })
    })
    .transform(({ time, ...fields }) => fields)

  return useSchemaForm(
    schema,
    {
      title: meetup?.title ?? '',
      startsAt: start.date,
      time: start.time,
      timeZone,
      area: meetup?.area ?? '',
      venueDetail: meetup?.venueDetail ?? '',
      capacity: String(meetup?.capacity ?? 6),
      description: meetup?.description ?? '',
      safetyAccepted: Boolean(meetup)
    },
    {
      toInput: values => ({
        ...values,
        startsAt: instantOf(values),
        time: values.time ?? '',
        capacity: seatsIn(values.capacity)
      })
    }
  )
}

// As in "6", "６人" or "6 people".
export const seatsIn = text => Number(text.normalize('NFKC').replace(/\D+$/, '')) || 0
