import { Pressable, StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

// The key that presses each role in a browser, where react-native-web doesn't see to it.
const PRESS_KEYS = {
  checkbox: ' ',
  link: 'Enter',
  menuitem: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' '
}

// Dims when pressed, or with `ripple` takes Paper's ripple and hover, which cost more to draw.
export function Touchable({ role = 'button', ripple, style, children, ...props }) {
  const pressOnKey = event => {
    if (event.key !== PRESS_KEYS[role] || props.disabled) return
    event.preventDefault()
    if (!event.repeat) props.onPress(event)
  }
  const onKeyDown = role in PRESS_KEYS ? pressOnKey : undefined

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
