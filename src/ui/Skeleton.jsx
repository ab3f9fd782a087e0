import { range } from 'es-toolkit'
import { View } from 'react-native'

import { useStyles } from '../styles/index.js'

const LINE_WIDTHS = ['62%', '48%', '74%']

export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const styles = useStyles(makeStyles)
  return <View style={[styles.shape, { width, height, borderRadius: radius }, style]} />
}

export function SkeletonRows({ count = 6 }) {
  const styles = useStyles(makeStyles)
  return range(count).map(index => (
    <View key={index} style={styles.row}>
      <Skeleton width={48} height={48} radius={12} />
      <View style={styles.lines}>
        <Skeleton width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
        <Skeleton width="36%" height={12} />
      </View>
    </View>
  ))
}

const makeStyles = ({ colors, space }) => ({
  shape: { backgroundColor: colors.surfaceVariant },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.75,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.5
  },
  lines: { flex: 1, gap: space }
})
