import { View } from 'react-native'

import { useStyles, useTheme } from '../../styles/index.js'
import { Skeleton } from '../../ui/index.js'

const LABEL_WIDTHS = ['30%', '18%', '36%', '24%']

export function FormSkeleton() {
  const { radius, space } = useTheme()
  const styles = useStyles(makeStyles)
  return LABEL_WIDTHS.map(width => (
    <View key={width} style={styles.field}>
      <Skeleton width={width} />
      <Skeleton height={space * 6.5} radius={radius.medium} />
    </View>
  ))
}

const makeStyles = ({ space }) => ({
  field: { gap: space, paddingTop: space * 3, paddingHorizontal: space * 2 }
})
