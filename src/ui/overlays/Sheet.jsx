import { useContext, useEffect, useId } from 'react'

import { BottomPanel } from './BottomPanel.jsx'
import { OverlayCallsContext } from './OverlayContext.js'
import { OverlayOutlet } from './OverlayOutlet.jsx'

export function Sheet({ visible, children, ...panel }) {
  const id = useId()
  const { coverWith } = useContext(OverlayCallsContext)
  useEffect(() => (visible ? coverWith(id) : undefined), [visible, coverWith, id])
  if (!visible) return null

  return (
    <BottomPanel above={<OverlayOutlet sheetId={id} />} {...panel}>
      {children}
    </BottomPanel>
  )
}
