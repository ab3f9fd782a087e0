import { View } from 'react-native'

import { TOUCH_TARGET, useStyles, useTheme } from '../styles/index.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const STATE_OF_ROLE = { button: 'aria-pressed', tab: 'aria-selected' }

export function Chip({ selected, icon, role = 'button', style, children, ...props }) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const color = selected ? colors.onPrimaryContainer : colors.onSurface
  // Phones don't know aria-pressed.
  const state = {
    [STATE_OF_ROLE[role] ?? 'aria-checked']: selected,
    accessibilityState: role === 'button' ? { selected } : undefined
  }

  return (
    <Touchable role={role} style={[styles.target, style]} {...state} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {children}
        </Text>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, radius, space }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full
  },
  chip: {
    minHeight: space * 4.5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space * 0.75,
    paddingHorizontal: space * 1.5,
    borderRadius: space * 2.25,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1, userSelect: 'none' }
})
