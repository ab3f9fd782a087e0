import { useEffect, useEffectEvent, useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'

import { distanceToEnd } from './measures.js'

const LEAVES_AT = 4
const REJOINS_AT = 24
// FlashList scrolls to and fro for 100 ms while it finds its first row.
const OPENING_MS = 200

// Keeps the list at its end for as long as the listener leaves it there. FlashList's own
// autoscroll can't: it moves under a finger, and loses the end in a flood.
export function useFollowing({ list, hand, isLaidOut, startsAtEnd, canFollow }) {
  const [isFollowing, setIsFollowing] = useState(startsAtEnd)
  // Scroll and layout events come faster than renders.
  const now = useRef({ isFollowing, isOpen: false, glides: false, offset: 0, length: 0 }).current

  const setFollowing = follows => {
    now.isFollowing = follows
    setIsFollowing(follows)
  }
  if (isFollowing && !canFollow) setFollowing(false)

  const keepAtEnd = useLatestCallback(() => {
    if (!now.isFollowing || hand.isDown()) return
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: now.glides })
  })

  const finishOpening = useEffectEvent(() => {
    now.isOpen = true
    if (canFollow && distanceToEnd(list.current) < REJOINS_AT) setFollowing(true)
    keepAtEnd()
  })
  useEffect(() => {
    if (!isLaidOut) return
    const timer = setTimeout(() => finishOpening(), OPENING_MS)
    return () => clearTimeout(timer)
  }, [isLaidOut])

  const noteScroll = ({ contentOffset: { y: offset }, contentSize, layoutMeasurement }) => {
    const fromEnd = contentSize.height - layoutMeasurement.height - offset
    const byHand = hand.staysForMs() > 0
    // The list also scrolls up by itself, to stay still when rows above it go.
    const isDeliberate = byHand || contentSize.height === now.length

    if (now.isOpen || byHand) {
      if (offset < now.offset && fromEnd > LEAVES_AT && isDeliberate) setFollowing(false)
      if (offset > now.offset && fromEnd < REJOINS_AT && canFollow) setFollowing(true)
    }
    if (fromEnd < 1) now.glides = false
    Object.assign(now, { offset, length: contentSize.height })
  }

  return {
    isFollowing,
    isReading: () => now.isOpen && !now.isFollowing,
    setFollowing,
    setGliding: glides => Object.assign(now, { glides }),
    keepAtEnd,
    noteScroll
  }
}
