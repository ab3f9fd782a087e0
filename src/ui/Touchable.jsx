import { Pressable, StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

const ROLES_PRESSED_BY_SPACE = ['checkbox', 'menuitem', 'radio', 'switch', 'tab']

// Dims when pressed, or with `ripple` takes Paper's ripple and hover, which cost more to draw.
export function Touchable({ role = 'button', ripple, style, children, ...props }) {
  // A browser presses only buttons with the space bar.
  const pressOnSpace = event => {
    if (event.key !== ' ' || props.disabled) return
    event.preventDefault()
    if (!event.repeat) props.onPress(event)
  }
  const onKeyDown = ROLES_PRESSED_BY_SPACE.includes(role) ? pressOnSpace : undefined

  return ripple ? (
    <TouchableRipple borderless role={role} onKeyDown={onKeyDown} style={style} {...props}>
      <>{children}</>
    </TouchableRipple>
  ) : (
    <Pressable
      role={role}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } })
