import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../styles/index.js'
import { CountBadge, Icon, Text, Touchable } from '../ui/index.js'
import { tabRoutes } from './routes.js'

const useNoBadge = () => 0

export function TabBar({ state, navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { bottom } = useSafeAreaInsets()

  const open = ({ key, name }) => {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
    navigation.navigate(name)
  }

  return (
    <View
      role="navigation"
      aria-label={t('frame.tabs')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...tabRoutes[index].tab}
            selected={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  )
}

function TabButton({
  icon,
  activeIcon,
  label: labelKey,
  useBadge = useNoBadge,
  selected,
  onPress
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const count = useBadge()
  const label = t(labelKey)

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('frame.tabWithUnread', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {selected ? (
          <Icon name={activeIcon ?? icon} color={colors.onPrimaryContainer} />
        ) : (
          <Icon name={icon} />
        )}
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        variant="labelMedium"
        quiet={!selected}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!selected && styles.restingLabel}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const makeStyles = ({ colors, column, faces, radius, space }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  row: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: space,
    borderRadius: radius.medium
  },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -2, left: 33 },
  restingLabel: faces.regular
})
