import assert from 'node:assert/strict'
import { it } from 'node:test'

import { laterCursor, placePost } from './posts.js'

const show = { startAt: '2026-03-01T16:00:00Z', durationMinutes: 60 }

function placed(secondsIn, input = {}, episode = show) {
  const now = Date.parse(show.startAt) + secondsIn * 1000
  const { moment, listenedLater } = placePost(episode, input, now)
  return [moment, listenedLater]
}

it('gives a post a moment only while the show is on air', () => {
  const moments = [-0.001, 0, 750.9, 3599.999, 3600].map(seconds => placed(seconds)[0])
  assert.deepEqual(moments, [null, 0, 750, 3599, null])
})

it('brings a moment that has not aired back to what has', () => {
  assert.deepEqual(placed(-5, { moment: 3 }), [0, false])
  assert.deepEqual(placed(750, { moment: 900 }), [750, false])
  assert.deepEqual(placed(86_400, { moment: 9000 }), [3600, true])
})

it('counts a post more than a minute behind as listened later, unless its author says', () => {
  assert.deepEqual(placed(810, { moment: 750 }), [750, false])
  assert.deepEqual(placed(811, { moment: 750 }), [750, true])
  assert.deepEqual(placed(2000, { moment: 750, listenedLater: false }), [750, false])
  assert.deepEqual(placed(760, { moment: 750, listenedLater: true }), [750, true])
})

it('keeps a given moment within an episode that has no start time', () => {
  const untimed = { ...show, startAt: null }
  assert.deepEqual(placed(10, {}, untimed), [null, false])
  assert.deepEqual(placed(10, { moment: 9000 }, untimed), [3600, true])
})

it('tells which of two cursors is further on', () => {
  assert.equal(laterCursor('9', '10'), '10')
  assert.equal(laterCursor('10', '9'), '10')
  assert.equal(laterCursor(null, '0'), '0')
  assert.equal(laterCursor('0', undefined), '0')
})
