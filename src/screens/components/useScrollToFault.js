import { useEffect, useRef, useState } from 'react'

import { useTheme } from '../../styles/index.js'

const topWithin = (view, container) =>
  new Promise(resolve => view.measureLayout(container, (left, top) => resolve(top)))

// After each try, brings the first field at fault into view. Focus alone doesn't: it can leave the
// message under the button, and a phone's pickers and checkboxes take none.
export function useScrollToFault(tries) {
  const { reducedMotion, space } = useTheme()
  const scrollerRef = useRef(null)
  const contentRef = useRef(null)
  const [faults] = useState(() => new Set())

  useEffect(() => {
    if (faults.size === 0) return
    Promise.all([...faults].map(view => topWithin(view, contentRef.current))).then(tops =>
      scrollerRef.current?.scrollTo({ y: Math.min(...tops) - space * 2, animated: !reducedMotion })
    )
  }, [tries, faults, reducedMotion, space])

  return { scrollerRef, contentRef, faults }
}
