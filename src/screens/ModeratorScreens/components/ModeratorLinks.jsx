import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGetModerationSummaryQuery, WATCH_QUEUE } from '../../../store/moderation/index.js'
import { useStyles, useTheme } from '../../../styles/index.js'
import { Card, CountBadge, Icon, Text } from '../../../ui/index.js'

export function ModeratorLinks() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const navigation = useNavigation()
  const { data: summary } = useGetModerationSummaryQuery(undefined, WATCH_QUEUE)

  const links = [
    { screen: 'RequestQueue', icon: 'playlist-plus', key: 'requests', count: summary?.requests },
    { screen: 'Suspensions', icon: 'account-lock-outline', key: 'suspended' },
    { screen: 'ModerationLog', icon: 'history', key: 'log' }
  ]

  return (
    <View style={styles.links}>
      {links.map(({ screen, icon, key, count }) => {
        const label = t(`moderator.links.${key}`)
        return (
          <Card
            key={key}
            style={styles.link}
            aria-label={count ? t('moderator.linkWaiting', { label, count }) : label}
            onPress={() => navigation.navigate(screen)}
          >
            <View style={styles.sign}>
              <Icon name={icon} size={24} color={colors.primary} />
              {count > 0 && <CountBadge count={count} />}
            </View>
            <Text variant="titleSmall">{label}</Text>
          </Card>
        )
      })}
    </View>
  )
}

const makeStyles = ({ space, textScale }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space,
    paddingHorizontal: space * 2,
    paddingTop: space * 2
  },
  link: {
    flexGrow: 1,
    flexBasis: space * 11 * textScale,
    alignItems: 'center',
    gap: space / 2,
    paddingHorizontal: space / 2,
    paddingVertical: space * 1.5
  },
  sign: { flexDirection: 'row', alignItems: 'center', gap: space / 2 }
})
