// Engines don't agree on the names of time zones. Hermes on many iPhones has Asia/Calcutta but not
// Asia/Kolkata, and an older phone has no Europe/Kyiv. A zone chosen on one must work on all.
import { rawTimeZones } from '@vvo/tzdb'
import { attempt, memoize } from 'es-toolkit'
import { z } from 'zod'

import { problem } from './problems.js'

const sameName = one => other => one.toLowerCase() === other?.toLowerCase()
const listingOf = name => rawTimeZones.find(({ group }) => group.some(sameName(name)))
const withSameClock = name => [name, ...(listingOf(name)?.group ?? [])]

const engineName = timeZone =>
  attempt(() => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)[1]

// The zone as this engine can take it: by any of its names, or else as its standard offset.
export const engineZone = memoize(
  name =>
    withSameClock(name).find(engineName) ?? listingOf(name)?.rawFormat.split(' ')[0] ?? '+00:00'
)

function knownZone(name) {
  // Engines also take a bare offset, which knows nothing of daylight saving.
  if (!/^[a-z][\w/+-]{0,63}$/i.test(name) || !withSameClock(name).some(engineName)) return ''
  // Put its capitals right, but don't take another name for the place.
  return [...(listingOf(name)?.group ?? []), engineName(name), name].find(sameName(name))
}

export const timeZoneField = z
  .string()
  .overwrite(name => knownZone(name.trim()))
  .refine(Boolean, problem('bad_time_zone', 'Use an IANA time zone, such as Asia/Tokyo.'))
  .describe('An IANA time zone')
