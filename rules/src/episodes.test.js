import assert from 'node:assert/strict'
import { test } from 'node:test'

import { episodeChanges, episodeInput, latestAirDate } from './episodes.js'

test('an episode lasts two hours unless told otherwise, and a correction keeps its length', () => {
  assert.equal(episodeInput.parse({ airDate: '2027-01-09' }).durationMinutes, 120)
  assert.deepEqual(episodeChanges.parse({ title: ' Goats ' }), { title: 'Goats' })
})

test('the 14 days ahead are counted where the program airs', () => {
  const now = '2027-01-07T19:00:00Z'
  assert.equal(latestAirDate('Europe/London', now), '2027-01-21')
  assert.equal(latestAirDate('Asia/Tokyo', now), '2027-01-22')
})
