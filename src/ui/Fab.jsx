import { FAB } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'

// What a list leaves free at its end, so that its last row can scroll clear of the button.
export const FAB_CLEARANCE = 96

export function Fab(props) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  return (
    <FAB color={colors.onPrimary} labelMaxFontSizeMultiplier={1.3} style={styles.fab} {...props} />
  )
}

const makeStyles = ({ colors, space }) => ({
  fab: {
    position: 'absolute',
    right: space * 2,
    bottom: space * 2,
    backgroundColor: colors.primary
  }
})
