import { range } from 'es-toolkit'

import { holdAfter, keepStretch, step, stretchOf } from './pacing.js'

test('new posts wait for a step without redrawing the list, and a removed one goes at once', () => {
  const before = stretchOf([1, 2, 3])
  const waiting = keepStretch(before, [1, 2, 3, 4, 5])
  expect(waiting.rows).toBe(before.rows)

  const without = keepStretch(waiting, [1, 2, 4, 5])
  expect(without.rows).toEqual([1, 2])
  expect(step(without, true).rows).toEqual([1, 2, 4, 5])
})

test('older posts show at once', () => {
  expect(keepStretch(stretchOf([3, 4]), [1, 2, 3, 4]).rows).toEqual([1, 2, 3, 4])
})

test('an older page that pushes as many posts out still changes the number of rows', () => {
  const paged = keepStretch(stretchOf(range(50, 250)), range(0, 200))
  expect(paged.rows).toEqual(range(0, 199))
  expect(step(paged, false).rows).toEqual(range(0, 200))
})

test('a flood slides the list that follows it, and takes nothing from one that is being read', () => {
  const flooded = keepStretch(stretchOf(range(50)), range(110))
  expect(step(flooded, true).rows).toEqual(range(60, 110))
  expect(step(flooded, false).rows).toEqual(range(110))
})

test('a burst that outruns every row on show lands on the newest posts', () => {
  expect(keepStretch(stretchOf(range(50)), range(100, 300)).rows).toEqual(range(250, 300))
})

test('the list holds longer after more posts, but never keeps one back for three seconds', () => {
  expect([1, 2, 500].map(holdAfter)).toEqual([700, 1400, 2500])
})
