import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'

import { bucketIndex, bucketStart, withIntensity } from './buckets.js'

const holds = (...property) => fc.assert(fc.property(...property), { seed: 5 })
const instant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2090, 0) })

it('starts a new bucket every five minutes, on both sides of the start', () => {
  const indexAt = time => bucketIndex(`2026-03-01T${time}Z`, '2026-03-01T16:00:00Z')
  const times = ['15:54:59.999', '15:55:00', '15:59:59.999', '16:00:00', '16:04:59.999', '16:05:00']
  assert.deepEqual(times.map(indexAt), [-2, -1, -1, 0, 0, 1])
})

it('puts every instant in the one bucket that spans it', () =>
  holds(instant, instant, (time, start) => {
    const index = bucketIndex(time, start)
    assert.ok(Date.parse(bucketStart(index, start)) <= time)
    assert.ok(time < Date.parse(bucketStart(index + 1, start)))
    assert.equal(bucketIndex(bucketStart(index, start), start), index)
  }))

it('lists the buckets that hold anything in order, with the busiest at full intensity', () => {
  const bucket = fc.record({ index: fc.integer({ min: -50, max: 500 }), count: fc.nat(20) })
  holds(fc.uniqueArray(bucket, { selector: ({ index }) => index }), buckets => {
    const busiest = Math.max(...buckets.map(({ count }) => count))
    const listed = withIntensity(buckets)

    assert.equal(listed.length, buckets.filter(({ count }) => count > 0).length)
    listed.forEach(({ index, count, intensity }, place) => {
      assert.equal(intensity, count / busiest)
      assert.ok(place === 0 || listed[place - 1].index < index)
    })
  })
})
