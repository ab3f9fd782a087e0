import { useEffect, useId } from 'react'

import { BottomPanel } from './BottomPanel.jsx'
import { useOverlays } from './OverlayContext.js'
import { OverlayOutlet } from './OverlayOutlet.jsx'

export function Sheet({ visible, children, ...panel }) {
  const id = useId()
  const { coverWith } = useOverlays()
  useEffect(() => (visible ? coverWith(id) : undefined), [visible, coverWith, id])
  if (!visible) return null

  return (
    <BottomPanel above={<OverlayOutlet sheetId={id} />} {...panel}>
      {children}
    </BottomPanel>
  )
}
