import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles/index.js'

export function Icon({ name, size = 24, color, style }) {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={[{ width: size, height: size, lineHeight: size }, style]}
    />
  )
}
