import { compact } from 'es-toolkit'
import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { toneColors } from './tones.js'

const ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline'
}

export function Notice({ tone = 'info', icon, title, message, actions, style, children }) {
  const styles = useStyles(makeStyles)
  const [backgroundColor, color] = toneColors(useTheme().colors, tone)
  const buttons = compact(actions || [])
  const urgent = tone === 'error' || tone === 'warning'

  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? ICONS[tone]} size={20} color={color} style={styles.icon} />
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="bodyMedium" style={{ color }}>
            {message}
          </Text>
        ) : null}
        {children}
        {buttons.length > 0 && (
          <View style={styles.actions}>
            {buttons.map(({ label, ...action }) => (
              <Button key={label} mode="text" destructive={tone === 'error'} {...action}>
                {label}
              </Button>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

const makeStyles = ({ fonts, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: space * 1.5,
    padding: space * 1.75,
    borderRadius: radius.medium
  },
  icon: { marginTop: (fonts.bodyMedium.lineHeight - 20) / 2 },
  body: { flex: 1, gap: space / 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space * 1.5,
    marginBottom: -space
  }
})
