import { hasStarted, isOnAir } from '@dialglow/rules/clock'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { showEpisode } from '../../../store/episodes/index.js'
import { TOUCH_TARGET, useStyles, useTheme } from '../../../styles/index.js'
import { Icon, ListRow, OnAirBadge, Text, Touchable } from '../../../ui/index.js'
import { DateTile } from '../../components/DateTile.jsx'
import { useEpisodeWording } from '../../components/useEpisodeWording.js'

export function EpisodeRow({ episode, now }) {
  const { t } = useTranslation()
  const { colors, textScale } = useTheme()
  const styles = useStyles(makeStyles)
  const wording = useEpisodeWording()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  const title = wording.title(episode)
  const started = hasStarted(episode, now)
  const activity =
    episode.startAt && !started && episode.postCount === 0
      ? t('program.upcoming')
      : t('program.posts', { count: episode.postCount })

  function open(params) {
    dispatch(showEpisode(episode))
    navigation.navigate('Episode', { episodeId: episode.id, ...params })
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        titleLines={2}
        description={[wording.airing(episode), activity].join(textScale > 1 ? '\n' : ' · ')}
        left={<DateTile date={episode.airDate} />}
        above={isOnAir(episode, now) && <OnAirBadge style={styles.badge} />}
        onPress={() => open()}
        style={styles.main}
      />
      {started && (
        <Touchable
          aria-label={t('program.listenAlongTo', { title })}
          onPress={() => open({ along: true })}
          style={styles.along}
        >
          <Icon name="headphones" color={colors.primary} />
          <Text variant="labelSmall" maxFontSizeMultiplier={1.2} style={styles.alongLabel}>
            {t('program.listenAlong')}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const makeStyles = ({ colors, radius, space, textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, paddingRight: space / 2 },
  badge: { alignSelf: 'flex-start' },
  along: {
    minHeight: TOUCH_TARGET,
    width: textScale > 1 ? 60 : 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space * 1.5,
    borderRadius: radius.medium
  },
  alongLabel: { color: colors.primary, letterSpacing: 0, textAlign: 'center' }
})
