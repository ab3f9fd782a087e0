import { Text as NativeText } from 'react-native'

import { useStyles } from '../styles/index.js'

export function Text({ variant = 'bodyLarge', quiet, style, ...props }) {
  const styles = useStyles(makeStyles)
  return (
    <NativeText {...props} style={[styles[variant], quiet ? styles.quiet : styles.plain, style]} />
  )
}

const makeStyles = ({ colors, fonts }) => ({
  ...fonts,
  plain: { color: colors.onSurface },
  quiet: { color: colors.onSurfaceVariant }
})
