import { View } from 'react-native'

import { useStyles } from '../../styles/index.js'

// Holds a screen's main button at the bottom, under the thumb.
export function ActionBar({ children, ...view }) {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.bar} {...view}>
      {children}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  bar: {
    gap: space,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.5,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background
  }
})
