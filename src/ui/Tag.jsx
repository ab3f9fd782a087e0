import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { toneColors } from './tones.js'

export function Tag({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles(makeStyles)
  const [backgroundColor, color] = toneColors(useTheme().colors, tone)
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  )
}

const makeStyles = ({ radius, space }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space / 2,
    paddingHorizontal: space,
    paddingVertical: 3,
    borderRadius: radius.small
  },
  label: { flexShrink: 1 }
})
