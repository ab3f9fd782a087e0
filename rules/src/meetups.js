import { z } from 'zod'

import { exactPlaceIn } from './areas.js'
import { problem } from './problems.js'
import { textField } from './text.js'
import { timeZoneField } from './zones.js'

export const MEETUP_TITLE_MAX = 60
export const AREA_MAX = 60
export const VENUE_MAX = 200
export const DESCRIPTION_MAX = 1000
export const CAPACITY = { min: 2, max: 50 }

const HOUR = 60 * 60 * 1000
const MIN_NOTICE_HOURS = 24
const MAX_NOTICE_DAYS = 90

export const startWindow = now => ({
  earliest: new Date(now).getTime() + MIN_NOTICE_HOURS * HOUR,
  latest: new Date(now).getTime() + MAX_NOTICE_DAYS * 24 * HOUR
})

// These two depend on the clock and on who is going, so they stand beside the schemas.
export function startProblem(startsAt, now) {
  const { earliest, latest } = startWindow(now)
  if (Date.parse(startsAt) < earliest) {
    const hours = MIN_NOTICE_HOURS
    return problem('meetup_too_soon', `Must be at least ${hours} hours from now.`, { hours })
  }
  if (Date.parse(startsAt) > latest) {
    const days = MAX_NOTICE_DAYS
    return problem('meetup_too_far', `Must be within ${days} days from now.`, { days })
  }
  return null
}

export const capacityProblem = (capacity, going) =>
  capacity < going
    ? problem('capacity_below_going', `${going} people are already going.`, { going })
    : null

const isNot = kind => area => exactPlaceIn(area) !== kind
const cityOnly = (kind, name) => problem(`area_${kind}`, `Name a city or district, not ${name}.`)

// A pasted map link is usually too long as well, but being a link is what needs fixing.
const areaField = z
  .string()
  .refine(area => isNot('link')(area.slice(0, AREA_MAX * 4)), cityOnly('link', 'a map link'))
  .pipe(
    textField({ min: 1, max: AREA_MAX })
      .refine(isNot('link'), cityOnly('link', 'a map link'))
      .refine(isNot('postcode'), cityOnly('postcode', 'a postcode'))
      .refine(isNot('address'), cityOnly('address', 'a street address'))
  )

const capacityField = z
  .number()
  .refine(
    seats => Number.isInteger(seats) && seats >= CAPACITY.min && seats <= CAPACITY.max,
    problem('bad_capacity', `Use a whole number from ${CAPACITY.min} to ${CAPACITY.max}.`, CAPACITY)
  )

const startsAtField = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time with its offset.' })
  .transform(instant => new Date(instant).toISOString())

const fields = {
  title: textField({ min: 1, max: MEETUP_TITLE_MAX }),
  startsAt: startsAtField,
  timeZone: timeZoneField,
  area: areaField,
  venueDetail: textField({ max: VENUE_MAX, multiline: true })
    .transform(text => text || null)
    .nullable(),
  capacity: capacityField,
  description: textField({ max: DESCRIPTION_MAX, multiline: true })
}

export const meetupChanges = z.object(fields).partial()

export const meetupInput = z.object({
  ...fields,
  timeZone: fields.timeZone.optional(),
  venueDetail: fields.venueDetail.default(null),
  description: fields.description.default(''),
  safetyAccepted: z
    .boolean()
    .refine(Boolean, problem('safety_unconfirmed', 'Confirm the safety guidelines.'))
    .prefault(false)
})

export const seatsLeft = meetup => meetup.capacity - meetup.attendeeCount
