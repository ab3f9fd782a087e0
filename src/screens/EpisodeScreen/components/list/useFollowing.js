import { useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'

const LEAVES_AT = 4
const REJOINS_AT = 24

// Keeps the list at its end for as long as the listener leaves it there. FlashList's own
// autoscroll can't: it moves under a finger, and loses the end in a flood.
export function useFollowing({ list, hand, startsAtEnd, canFollow }) {
  const [isAtEnd, setIsAtEnd] = useState(startsAtEnd)
  // Scroll and layout events come faster than renders.
  const now = useRef({ isAtEnd, glides: false, offset: 0, length: 0 }).current

  const setAtEnd = useLatestCallback(atEnd => {
    now.isAtEnd = atEnd
    setIsAtEnd(atEnd)
  })
  if (isAtEnd && !canFollow) setAtEnd(false)

  const keepAtEnd = useLatestCallback(() => {
    if (!now.isAtEnd || hand.isDown()) return
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: now.glides })
  })

  const noteScroll = ({ contentOffset, contentSize, layoutMeasurement }) => {
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    // The list also scrolls up by itself, to stay still when rows above it go.
    const isDeliberate = contentSize.height === now.length || hand.staysForMs() > 0

    if (contentOffset.y < now.offset && fromEnd > LEAVES_AT && isDeliberate) setAtEnd(false)
    if (contentOffset.y > now.offset && fromEnd < REJOINS_AT && canFollow) setAtEnd(true)
    if (fromEnd < 1) now.glides = false
    Object.assign(now, { offset: contentOffset.y, length: contentSize.height })
  }

  return {
    isFollowing: isAtEnd,
    setFollowing: setAtEnd,
    setGliding: glides => Object.assign(now, { glides }),
    keepAtEnd,
    noteScroll
  }
}
