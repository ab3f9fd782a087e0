import { useEffect, useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'

import { holdAfter, keepStretch, step, stretchOf } from './pacing.js'

// The posts to draw. New ones come in steps, and none while a hand is at a list that follows.
export function usePacedRows({ ids, draftIds, isFollowing, hand, onStep }) {
  const [stretch, setStretch] = useState(() => stretchOf(ids))
  const [knownDrafts, setKnownDrafts] = useState(draftIds)
  const nextStepAt = useRef(0)

  if (draftIds !== knownDrafts) {
    // Your own post takes its draft's place at once.
    setKnownDrafts(draftIds)
    setStretch(step(keepStretch(stretch, ids), isFollowing && !hand.isDown()))
  } else if (ids !== stretch.ids) {
    setStretch(keepStretch(stretch, ids))
  }

  const stepNow = useLatestCallback(() => {
    const added = stretch.ids.length - stretch.to
    if (added === 0) return
    nextStepAt.current = performance.now() + holdAfter(isFollowing ? added : 1)
    onStep(added)
    setStretch(step(stretch, isFollowing))
  })

  useEffect(() => {
    if (stretch.to === stretch.ids.length) return
    let timer
    const stepWhenStill = () => {
      const wait = Math.max(
        nextStepAt.current - performance.now(),
        isFollowing ? hand.staysForMs() : 0
      )
      if (wait > 0) timer = setTimeout(stepWhenStill, wait)
      else stepNow()
    }
    stepWhenStill()
    return () => clearTimeout(timer)
  }, [stretch, isFollowing, hand, stepNow])

  return {
    rows: stretch.rows,
    waiting: stretch.ids.length - stretch.to,
    hasEarlier: stretch.from > 0,
    showEarlier: () => setStretch(stretchOf(stretch.ids, 0, stretch.to)),
    // What the listener asked for doesn't wait its turn.
    hurry() {
      stepNow()
      nextStepAt.current = 0
    }
  }
}
