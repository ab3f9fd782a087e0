import { act, renderHook } from '@testing-library/react-native'
import { range } from 'es-toolkit'

import { useHand } from './useHand.js'
import { usePacedRows } from './usePacedRows.js'
import { useArrivals } from './useScreenReader.js'

jest.mock('react-i18next', () => {
  const t = (key, { count }) => `${count} new`
  return { useTranslation: () => ({ t }) }
})
jest.useFakeTimers()

const NO_DRAFTS = []

function followRoom() {
  let count = 1
  const { result, rerender } = renderHook(
    ids => {
      const hand = useHand()
      const [announcement, onStep] = useArrivals()
      const { rows } = usePacedRows({ ids, draftIds: NO_DRAFTS, isFollowing: true, hand, onStep })
      return { hand, announcement, lastRow: rows.at(-1) }
    },
    { initialProps: range(count) }
  )
  const wait = ms => act(() => jest.advanceTimersByTime(ms))
  const post = () => rerender(range(++count))

  // Twenty posts a second. Gives the list as it stood after each.
  const flood = seconds =>
    range(20 * seconds).map(() => {
      post()
      wait(50)
      return result.current
    })
  return { result, wait, post, flood }
}

test('in a quiet room a post shows at once', () => {
  const { result, post } = followRoom()
  post()
  expect(result.current.lastRow).toBe(1)
})

test('a room too fast to read advances in steps', () => {
  const stops = new Set(
    followRoom()
      .flood(10)
      .map(list => list.lastRow)
  )
  expect([...stops]).toEqual([1, 14, 64, 114, 164])
})

test('nothing moves under a finger, nor just after it lifts', () => {
  const { result, wait, flood } = followRoom()
  result.current.hand.handlers.onTouchStart()
  flood(5)
  result.current.hand.handlers.onTouchEnd()
  wait(900)
  expect(result.current.lastRow).toBe(0)
  wait(100)
  expect(result.current.lastRow).toBe(100)
})

test('a screen reader hears a count twice a minute, however many posts come', () => {
  const heard = new Set(
    followRoom()
      .flood(59)
      .map(list => list.announcement.text)
  )
  expect([...heard]).toEqual(['1 new', expect.stringMatching(/^\d{3} new$/)])
})
