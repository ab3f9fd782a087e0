import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import {
  addDays,
  broadcastDay,
  dateField,
  isOnAir,
  secondsAired,
  startTimeField,
  toClockTime,
  toLateNight,
  wallClock,
  zonedInstant
} from './clock.js'
import { timeZoneField } from './zones.js'

const SEEDED = { seed: 2500, numRuns: 400 }
const MINUTE = 60_000
const CLOCK_CHANGES = [
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/London', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/St_Johns', '2027-11-07T04:30Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00Z'],
  ['Asia/Tokyo', '2027-01-09T16:00Z']
]
const nights = fc.constantFrom(...CLOCK_CHANGES)

test('what the clocks show leads back to the first time that they showed it', () => {
  const minutes = fc.oneof(fc.integer({ min: -180, max: 180 }), fc.integer({ min: 0, max: 1e6 }))
  fc.assert(
    fc.property(nights, minutes, ([zone, change], away) => {
      const instant = Date.parse(change) + away * MINUTE
      const shown = wallClock(instant, zone)
      const first = [60, 30, 0]
        .map(back => instant - back * MINUTE)
        .find(earlier => wallClock(earlier, zone).time === shown.time)
      assert.equal(Date.parse(zonedInstant(shown.date, shown.time, zone)), first)
    }),
    SEEDED
  )
})

test('a late-night time is the same instant as the small hours of the next day', () => {
  const times = fc.tuple(fc.nat(5), fc.nat(5)).map(([hour, tens]) => `0${hour}:${tens}0`)
  fc.assert(
    fc.property(nights, times, ([zone, change], time) => {
      const { date } = wallClock(change, zone)
      const late = toLateNight(time)
      assert.equal(zonedInstant(addDays(date, -1), late, zone), zonedInstant(date, time, zone))
      assert.equal(toClockTime(late), time)
    }),
    SEEDED
  )
})

test('a skipped time moves forward and a repeated one is its first occurrence', () => {
  for (const [date, time, zone, instant] of [
    ['2027-01-09', '25:00', 'Asia/Tokyo', '2027-01-09T16:00'],
    ['2027-03-27', '25:30', 'Europe/London', '2027-03-28T01:30'],
    ['2027-10-30', '25:30', 'Europe/London', '2027-10-31T00:30'],
    ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30'],
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30']
  ]) {
    assert.equal(zonedInstant(date, time, zone), `${instant}:00.000Z`)
  }
})

test('until five in the morning it is still the day before', () => {
  assert.equal(broadcastDay('2027-01-10T04:59+09:00', 'Asia/Tokyo'), '2027-01-09')
  assert.equal(broadcastDay('2027-01-10T05:00+09:00', 'Asia/Tokyo'), '2027-01-10')
})

test('an episode is on air from its first second until its last', () => {
  const episode = { startAt: '2027-01-09T16:00:00.000Z', durationMinutes: 30 }
  const at = time => [isOnAir, secondsAired].map(ask => ask(episode, `2027-01-09T${time}Z`))
  assert.deepEqual(at('15:59:59'), [false, null])
  assert.deepEqual(at('16:00:00'), [true, 0])
  assert.deepEqual(at('16:29:59'), [true, 1799])
  assert.deepEqual(at('16:30:00'), [false, 1800])
  assert.deepEqual(at('23:00:00'), [false, 1800])
  assert.equal(isOnAir({ ...episode, startAt: null }, episode.startAt), false)
})

test('dates, times and zones are understood as people type them', () => {
  for (const date of ['2027-01-09', ' 2027/1/9', '２０２７年１月９日']) {
    assert.equal(dateField.parse(date), '2027-01-09')
  }
  for (const time of ['25:00', '２５：００', '2500', '25時00分']) {
    assert.equal(startTimeField.parse(time), '25:00')
  }
  assert.equal(startTimeField.parse('1:05'), '01:05')
  assert.equal(timeZoneField.parse(' asia/tokyo'), 'Asia/Tokyo')
  assert.equal(timeZoneField.parse('Asia/Kolkata'), 'Asia/Kolkata')
})

test('a date, time or zone that does not exist is refused with its reason', () => {
  for (const [field, rule, inputs] of [
    [dateField, 'bad_date', ['2027-02-29', '0000-01-01', '9/1/2027', 'soon', '2027-01-09\0']],
    [startTimeField, 'bad_time', ['30:00', '12:60', '-1:00', 'noon']],
    [timeZoneField, 'bad_time_zone', ['Mars/Olympus', '+09:00', '', 'constructor']]
  ]) {
    for (const input of inputs)
      assert.equal(field.safeParse(input).error.issues[0].params.rule, rule)
  }
})

test('a zone chosen on another device works on a phone that lacks its name', t => {
  const { DateTimeFormat } = Intl
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    if (/Kyiv|Kat.?mandu/i.test(options.timeZone)) throw new RangeError('Incorrect timeZone')
    return new DateTimeFormat(locale, options)
  })

  assert.equal(wallClock('2026-07-01T12:00:00Z', 'Europe/Kyiv').time, '15:00')
  assert.equal(timeZoneField.parse('europe/kyiv'), 'Europe/Kyiv')
  assert.equal(wallClock('2026-07-01T12:00:00Z', 'Asia/Katmandu').time, '17:45')
})
