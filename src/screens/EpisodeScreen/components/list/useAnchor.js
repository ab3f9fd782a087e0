import { useRef } from 'react'
import { Platform } from 'react-native'

import { topOfRow } from './measures.js'

// Phones hold the rows in view still by themselves. In a browser FlashList does, but while it
// measures a page of older posts it loses some of its corrections. This puts one row back exactly.
export function useAnchor(list, rows) {
  const anchor = useRef(null)

  return {
    remember(offset) {
      if (Platform.OS !== 'web') return
      // The row on the trailing side is the one that has been measured.
      const { startIndex, endIndex } = list.current.computeVisibleIndices()
      const index = offset > anchor.current?.offset ? startIndex : endIndex
      anchor.current = { row: rows[index], top: topOfRow(list.current, index), offset }
    },

    forget() {
      anchor.current = null
    },

    restore() {
      const { row, top, offset } = anchor.current ?? {}
      const moved = row && topOfRow(list.current, rows.indexOf(row)) - top
      if (!moved) return
      anchor.current = { row, top: top + moved, offset: Math.max(0, offset + moved) }
      list.current.scrollToOffset({ offset: anchor.current.offset, animated: false })
    }
  }
}
