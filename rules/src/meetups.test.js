import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { meetupChanges, meetupInput, startProblem } from './meetups.js'
import { problemsByField } from './problems.js'

const plan = {
  title: 'Coffee and the goat story',
  startsAt: '2030-03-02T19:00:00+09:00',
  area: 'Leeds',
  capacity: 6,
  safetyAccepted: true
}

const ruleBrokenBy = change =>
  Object.values(problemsByField(meetupInput.safeParse({ ...plan, ...change }).error.issues))[0].rule

describe('a meetup', () => {
  it('starts from 24 hours to 90 days ahead, to the millisecond', () => {
    const ruleAt = startsAt => startProblem(startsAt, '2030-01-01T00:00:00Z')?.params.rule
    assert.equal(ruleAt('2030-01-01T23:59:59.999Z'), 'meetup_too_soon')
    assert.equal(ruleAt('2030-01-02T00:00:00.000Z'), undefined)
    assert.equal(ruleAt('2030-04-01T00:00:00.000Z'), undefined)
    assert.equal(ruleAt('2030-04-01T00:00:00.001Z'), 'meetup_too_far')
  })

  it('keeps its time in UTC, and a blank venue as none', () => {
    const { startsAt, venueDetail } = meetupInput.parse({ ...plan, venueDetail: ' 　' })
    assert.deepEqual([startsAt, venueDetail], ['2030-03-02T10:00:00.000Z', null])
  })

  it('says what is wrong with its seats, its area or the safety guidelines', () => {
    for (const capacity of [1, 51, 2.5]) assert.equal(ruleBrokenBy({ capacity }), 'bad_capacity')
    assert.equal(ruleBrokenBy({ area: `https://maps.example/${'x'.repeat(300)}` }), 'area_link')
    assert.equal(ruleBrokenBy({ area: '12 High St' }), 'area_address')
    assert.equal(ruleBrokenBy({ safetyAccepted: undefined }), 'safety_unconfirmed')
  })

  it('is edited without touching what the edit leaves out', () => {
    assert.deepEqual(meetupChanges.parse({ title: ' Tea ' }), { title: 'Tea' })
  })
})
