import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  forgetPlace,
  selectContinueListening,
  tuneIn,
  usePlayback
} from '../../store/listening/index.js'
import { TOUCH_TARGET, useStyles, useTheme } from '../../styles/index.js'
import {
  Card,
  Icon,
  IconButton,
  SectionTitle,
  Text,
  Touchable,
  useFormat,
  useToast
} from '../../ui/index.js'
import { Meter } from './Meter.jsx'

const MOST_OFFERED = 3

// The episodes that a listener has left part-way through.
export function ContinueListening() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const places = useSelector(selectContinueListening)
  if (places.length === 0) return null

  return (
    <>
      <SectionTitle>{t('along.continue.title')}</SectionTitle>
      <View style={styles.cards}>
        {places.slice(0, MOST_OFFERED).map(({ episode }) => (
          <Place key={episode.id} episode={episode} />
        ))}
      </View>
    </>
  )
}

function Place({ episode }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const toast = useToast()
  const playback = usePlayback(episode.id)
  if (!playback) return null

  const { moment, duration } = playback
  const forget = () => {
    dispatch(forgetPlace(episode.id))
    const onPress = () => dispatch(tuneIn(episode, moment))
    toast(t('along.continue.forgotten'), { action: { label: t('along.continue.undo'), onPress } })
  }

  return (
    <Card flush style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Episode', { episodeId: episode.id, along: true })}
        style={styles.resume}
      >
        <View style={styles.disc}>
          <Icon name="headphones" color={colors.onPrimaryContainer} />
        </View>
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={1}>
            {episode.programName}
          </Text>
          <Text quiet variant="bodyMedium">
            {t('along.continue.place', {
              day: format.day(episode.airDate),
              time: format.moment(moment)
            })}
          </Text>
          <Meter share={moment / duration} style={styles.meter} />
        </View>
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        label={t('along.continue.forget', { name: episode.programName })}
        onPress={forget}
      />
    </Card>
  )
}

const makeStyles = ({ colors, radius, space }) => ({
  cards: { gap: space, paddingHorizontal: space * 2 },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space / 2 },
  resume: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space * 1.5,
    padding: space * 1.5,
    paddingRight: space / 2,
    borderRadius: radius.large
  },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer
  },
  words: { flex: 1 },
  meter: { marginTop: space * 0.75 }
})
