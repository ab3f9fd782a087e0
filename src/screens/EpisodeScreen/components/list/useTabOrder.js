import { sortBy } from 'es-toolkit'
import { useRef } from 'react'
import useLatestCallback from 'use-latest-callback'

const boxOf = element => element.getBoundingClientRect()
const controlsIn = list => [...list.querySelectorAll('button, a')]

function controlsInView(list) {
  const { top, bottom } = boxOf(list)
  const inView = control => boxOf(control).top >= top - 1 && boxOf(control).bottom <= bottom + 1
  const rowTop = control => boxOf(control.closest('article') ?? control).top
  return sortBy(controlsIn(list).filter(inView), [rowTop])
}

// Recycled rows stand in the page in any order, and a browser would tab through them that way.
// These handlers lead Tab down what is in view and then out of the list, which holds still
// meanwhile. The arrow keys scroll it. On a phone the events have no `key` or `relatedTarget`.
export function useTabOrder({ isFollowing, onEnter, onLeave }) {
  const enteredAt = useRef(null)

  const hold = list => {
    if (isFollowing) enteredAt.current = list.scrollTop
    onEnter()
  }

  const onKeyDown = useLatestCallback(event => {
    if (event.key !== 'Tab') return
    const { currentTarget: list, target, shiftKey } = event
    const controls = controlsInView(list)
    const next = controls[controls.indexOf(target) + (shiftKey ? -1 : 1)]
    if (next) {
      event.preventDefault()
      hold(list)
    } else if (enteredAt.current === list.scrollTop) {
      onLeave()
    }
    // From the list's first or last stop, the browser's own Tab leads out of it.
    const stop = next ?? (shiftKey ? list : controlsIn(list).at(-1))
    stop?.focus({ preventScroll: true })
  })

  const onFocus = useLatestCallback(({ currentTarget: list, target, relatedTarget }) => {
    const cameFromBelow = relatedTarget && !list.contains(relatedTarget) && target !== list
    if (!cameFromBelow || target !== controlsIn(list).at(-1)) return
    if (!target.matches(':focus-visible')) return
    hold(list)
    controlsInView(list).at(-1)?.focus({ preventScroll: true })
  })

  return { tabIndex: 0, onKeyDown, onFocus }
}
