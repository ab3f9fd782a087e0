import { TOUCH_TARGET, useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Touchable } from './Touchable.jsx'

// Every post has one, so it does without the animated surface of Paper's.
export function IconButton({
  icon,
  label,
  mode = 'plain',
  color,
  size,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const contained = mode === 'contained'
  const ink = color ?? (contained ? colors.onPrimary : colors.onSurfaceVariant)

  return (
    <Touchable
      ripple
      aria-label={label}
      disabled={disabled}
      style={[styles.button, contained && (disabled ? styles.disabled : styles.contained), style]}
      {...props}
    >
      <Icon name={icon} size={size} color={disabled ? colors.onSurfaceDisabled : ink} />
    </Touchable>
  )
}

const makeStyles = ({ colors, radius }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full
  },
  contained: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceDisabled }
})
