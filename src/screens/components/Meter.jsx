import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'

// A thin bar, filled by `share` (0 to 1). The words beside it say the same.
export function Meter({ share, style }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${100 * share}%` }]} />
    </View>
  )
}

const makeStyles = ({ colors, radius }) => ({
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.surfaceVariant },
  fill: { height: 4, minWidth: 4, borderRadius: radius.full, backgroundColor: colors.primary }
})
