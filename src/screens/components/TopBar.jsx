import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TOUCH_TARGET, useStyles, useTheme } from '../../styles/index.js'
import { ActionMenu, IconButton, Logo, Text, Touchable } from '../../ui/index.js'

export function TopBar({ logo, actions, menu, onTitlePress, ...words }) {
  const { t } = useTranslation()
  const { onHeader } = useTheme().colors
  const styles = useStyles(makeStyles)
  const { top, left, right } = useSafeAreaInsets()
  const navigation = useNavigation()
  const { key } = useRoute()
  const stacked = useNavigationState(state => state.type === 'stack' && state.routes[0].key !== key)

  const buttons = compact(actions || [])
  const items = compact(menu || [])
  // Equal sides keep the title in the middle, until a long one needs the room.
  const flexBasis = TOUCH_TARGET * (buttons.length + Math.min(items.length, 1))

  return (
    <View
      role="banner"
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.row}>
        <View style={[styles.side, styles.start, { flexBasis }]}>
          {stacked && (
            <IconButton
              icon="arrow-left"
              label={t('general.back')}
              color={onHeader}
              onPress={() => navigation.goBack()}
            />
          )}
          {logo && (
            <View style={styles.logo}>
              <Logo size={28} />
            </View>
          )}
        </View>
        {onTitlePress ? (
          <Touchable role="link" onPress={onTitlePress} style={styles.middle}>
            <Titles {...words} />
          </Touchable>
        ) : (
          <View style={styles.middle}>
            <Titles {...words} />
          </View>
        )}
        <View style={[styles.side, styles.end, { flexBasis }]}>
          {buttons.map(action => (
            <IconButton key={action.label} color={onHeader} {...action} />
          ))}
          {items.length > 0 && <ActionMenu items={items} color={onHeader} />}
        </View>
      </View>
    </View>
  )
}

function Titles({ title, subtitle, badge }) {
  const styles = useStyles(makeStyles)
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 }
  return (
    <>
      {title ? (
        <Text variant="titleLarge" role="heading" aria-level={1} style={styles.title} {...line}>
          {title}
        </Text>
      ) : null}
      {subtitle || badge ? (
        <View style={styles.secondLine}>
          {badge}
          <Text variant="bodySmall" style={styles.subtitle} {...line}>
            {subtitle}
          </Text>
        </View>
      ) : null}
    </>
  )
}

const makeStyles = ({ colors, column, radius, space }) => ({
  bar: { backgroundColor: colors.header },
  row: {
    ...column,
    minHeight: space * 7.25,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space / 2
  },
  side: { flexGrow: 1, minWidth: TOUCH_TARGET, flexDirection: 'row' },
  start: { flexShrink: 1e6 },
  end: { justifyContent: 'flex-end' },
  logo: { marginLeft: space * 1.5 },
  middle: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.small
  },
  title: { textAlign: 'center', color: colors.onHeader },
  secondLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space * 0.75
  },
  subtitle: { flexShrink: 1, color: colors.onHeaderQuiet }
})
