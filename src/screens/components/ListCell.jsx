import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'

// A FlashList's CellRendererComponent. A browser reports a size a moment late, to the handler that
// the cell had before, and FlashList throws if that one's row has gone by then.
export function ListCell({ ref, style, onLayout, children }) {
  return (
    <View ref={ref} style={style} onLayout={useLatestCallback(onLayout)}>
      {children}
    </View>
  )
}
