import { ActivityIndicator } from 'react-native'

import { TOUCH_TARGET, useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

function groundAndInk(colors, { mode, destructive, disabled }) {
  const filled = mode === 'contained' || mode === 'tonal'
  if (disabled) return [filled && colors.surfaceDisabled, colors.onSurfaceDisabled]
  if (!filled) return [false, destructive ? colors.error : colors.primary]
  if (mode === 'tonal') {
    return destructive
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.primaryContainer, colors.onPrimaryContainer]
  }
  return destructive ? [colors.error, colors.onError] : [colors.primary, colors.onPrimary]
}

// Unlike Paper's, its label wraps, which large text on a small phone needs.
export function Button({
  mode = 'contained',
  icon,
  loading,
  disabled,
  destructive,
  large,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles(makeStyles)
  const [backgroundColor, color] = groundAndInk(useTheme().colors, { mode, destructive, disabled })

  return (
    <Touchable
      ripple
      aria-busy={loading}
      disabled={disabled}
      onPress={event => loading || onPress(event)}
      style={[
        styles.button,
        styles[mode],
        large && styles.large,
        backgroundColor && { backgroundColor },
        style
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant={large ? 'titleMedium' : 'labelLarge'} style={[styles.label, { color }]}>
        {children}
      </Text>
    </Touchable>
  )
}

const makeStyles = ({ colors, space }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space,
    paddingHorizontal: space * 2.5,
    paddingVertical: space / 2,
    borderRadius: space * 3.25
  },
  large: { minHeight: space * 6.25 },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: space * 1.5 },
  label: { flexShrink: 1, textAlign: 'center', userSelect: 'none' }
})
