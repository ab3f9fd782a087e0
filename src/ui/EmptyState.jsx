import { compact } from 'es-toolkit'
import { View } from 'react-native'

import { useStyles, useTheme } from '../styles/index.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

export function EmptyState({ icon, title, message, actions = [], style }) {
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)

  return (
    <View style={[styles.frame, style]}>
      {icon && (
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Icon name={icon} size={32} color={colors.primary} />
          </View>
        </View>
      )}
      <Text variant="titleLarge" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text quiet style={styles.words}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {compact(actions).map(({ label, ...action }, index) => (
          <Button key={label} mode={index === 0 ? 'contained' : 'outlined'} {...action}>
            {label}
          </Button>
        ))}
      </View>
    </View>
  )
}

const makeStyles = ({ colors, radius, space }) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space,
    paddingHorizontal: space * 3,
    paddingVertical: space * 4
  },
  ring: {
    marginBottom: space,
    padding: space,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.outlineVariant
  },
  disc: {
    padding: space * 2.25,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer
  },
  words: { width: '100%', maxWidth: 360, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: space * 1.25, marginTop: space * 1.5 }
})
