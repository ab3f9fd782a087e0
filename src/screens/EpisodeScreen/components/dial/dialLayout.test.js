import fc from 'fast-check'

import { heatColor } from './dialColors.js'
import { labelledPositions, layOutDial, layOutHeardDial, placeOnDial } from './dialLayout.js'

const halfHourWith = (counts, reached = Infinity) =>
  layOutDial({
    buckets: counts.map(([index, count, emojiKey]) => ({ index, count, emojiKey })),
    durationMinutes: 30,
    reached
  })
const drawn = cells => cells.map(cell => ({ fold: '~', ahead: '.' })[cell.kind] ?? cell.count)

const anyCounts = fc.uniqueArray(
  fc.tuple(fc.integer({ min: -300, max: 3000 }), fc.integer({ min: 1, max: 5000 })),
  { selector: ([index]) => index }
)

test('the dial shows the whole show, with what has not aired yet left open', () => {
  expect(drawn(halfHourWith([[1, 4]], 2))).toEqual([0, 4, 0, '.', '.', '.'])
})

test('reactions long before or days after the show stand next to it, behind a fold', () => {
  const cells = halfHourWith([
    [-40, 1],
    [2, 9],
    [8, 2],
    [900, 3]
  ])
  expect(drawn(cells)).toEqual([1, '~', 0, 0, 9, 0, 0, 0, 0, 0, 2, '~', 3])
})

test('only the peak wears its leading emoji', () => {
  const cells = halfHourWith([
    [0, 2, 'cry'],
    [1, 8, 'laugh']
  ])
  expect(cells.slice(0, 2)).toMatchObject([
    { intensity: 0.25, emojiKey: undefined },
    { intensity: 1, emojiKey: 'laugh' }
  ])
})

test('listening along, nothing on the dial gives away a peak that is still to come', () => {
  const buckets = [2, 4, 90].map((count, index) => ({ index, count, emojiKey: 'wow' }))
  const cells = layOutHeardDial({ buckets, durationMinutes: 20, reached: 2 })
  expect(drawn(cells)).toEqual([2, 4, 0, '.'])
  expect(cells.map(cell => cell.intensity)).toEqual([0.5, 1, 0, 0])
})

test('no reaction is folded away, and the needle stands in the bucket of its time', () => {
  fc.assert(
    fc.property(anyCounts, counts => {
      const cells = halfHourWith(counts)
      for (const [index, count] of counts) {
        const place = placeOnDial(cells, index * 300 + 150)
        expect(cells[Math.floor(place)]).toMatchObject({ index, count })
      }
    }),
    { seed: 1 }
  )
})

test('the needle rests at the nearer end for a time that is off the dial', () => {
  expect([-9000, 9000].map(second => placeOnDial(halfHourWith([]), second))).toEqual([0, 6])
})

test('times stand at each quarter of an hour and after a fold, further apart for large text', () => {
  const cells = halfHourWith([[100, 1]])
  expect(labelledPositions(cells, 2)).toEqual([0, 3, 7])
  expect(labelledPositions(cells, 4)).toEqual([0, 7])
})

test('a busier bucket is always darker', () => {
  const lightness = intensity =>
    heatColor(intensity)
      .match(/\d+/g)
      .reduce((sum, channel) => sum + Number(channel), 0)
  for (let percent = 1; percent <= 100; percent++) {
    expect(lightness(percent / 100)).toBeLessThan(lightness((percent - 1) / 100))
  }
  expect([0, 0.5, 1].map(heatColor)).toEqual([
    'rgb(251, 216, 150)',
    'rgb(222, 127, 18)',
    'rgb(74, 29, 0)'
  ])
})
