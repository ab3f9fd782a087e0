import { Badge } from 'react-native-paper'

import { useStyles, useTheme } from '../styles/index.js'

const MOST_SHOWN = 99

export function CountBadge({ count, style }) {
  const { fonts } = useTheme()
  const styles = useStyles(makeStyles)
  if (!count) return null
  return (
    <Badge size={fonts.labelSmall.lineHeight + 2} style={[styles.badge, style]}>
      {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
    </Badge>
  )
}

const makeStyles = ({ colors, faces, fonts }) => ({
  badge: {
    ...faces.medium,
    alignSelf: 'auto',
    paddingHorizontal: 5,
    fontSize: fonts.labelSmall.fontSize,
    color: colors.onOnAir,
    backgroundColor: colors.onAir
  }
})
