import { View } from 'react-native'

import { useStyles, useTheme } from '../../styles/index.js'
import { Skeleton } from '../../ui/index.js'

export function CardSkeletons({ heights = [108, 108, 108] }) {
  const styles = useStyles(makeStyles)
  const { radius } = useTheme()
  return (
    <View style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} width="100%" height={height} radius={radius.large} />
      ))}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  cards: { gap: space * 1.5, paddingHorizontal: space * 2, paddingVertical: space * 1.5 }
})
