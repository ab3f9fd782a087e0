import assert from 'node:assert/strict'
import { test } from 'node:test'

import { range } from 'es-toolkit'
import fc from 'fast-check'

import { addDays, weekdayOf } from './clock.js'
import { broadcastAfter, broadcastFrom, currentBroadcast, slotInput, WEEKDAYS } from './slots.js'

test('a slot gives one broadcast for each of its days, also when the clocks change', () => {
  fc.assert(
    fc.property(
      fc.subarray(WEEKDAYS, { minLength: 1 }),
      fc.constantFrom('00:00', '01:30', '02:30', '25:30', '26:30', '29:59'),
      fc.constantFrom('Asia/Tokyo', 'Europe/London', 'America/New_York'),
      fc.constantFrom('2027-03-08', '2027-10-20'),
      (weekdays, startTime, zone, from) => {
        const slot = { weekdays, startTime, durationMinutes: 60 }
        const days = range(28).map(day => addDays(from, day))
        let broadcast = broadcastFrom(slot, zone, from)
        for (const day of days.filter(date => weekdays.includes(weekdayOf(date)))) {
          const next = broadcastAfter(slot, zone, broadcast)
          assert.equal(broadcast.airDate, day)
          assert.ok(next.startAt > broadcast.startAt)
          broadcast = next
        }
      }
    ),
    { seed: 6, numRuns: 100 }
  )
})

test('Saturday’s 25:00 show is the current one until it ends on Sunday', () => {
  const slot = { weekdays: [6], startTime: '25:00', durationMinutes: 120 }
  const airDateAt = now => currentBroadcast(slot, 'Asia/Tokyo', now).airDate
  assert.equal(airDateAt('2027-01-10T02:59+09:00'), '2027-01-09')
  assert.equal(airDateAt('2027-01-10T03:00+09:00'), '2027-01-16')
})

test('a slot’s days are put in order, and it needs at least one', () => {
  const parse = weekdays => slotInput.safeParse({ weekdays, startTime: '1:00' }).data
  assert.deepEqual(parse([7, 1, 7]), { weekdays: [1, 7], startTime: '01:00', durationMinutes: 120 })
  for (const weekdays of [[], [0], [8], 'Monday']) assert.equal(parse(weekdays), undefined)
})
