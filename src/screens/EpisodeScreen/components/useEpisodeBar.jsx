import { secondsAired } from '@dialglow/rules/clock'
import { useNavigation } from '@react-navigation/native'
import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { play, selectMoment, tuneIn } from '../../../store/listening/index.js'
import { selectOnline, selectServerNow } from '../../../store/runtime/index.js'
import { selectUser } from '../../../store/session/index.js'
import { selectSettings, settingsChanged } from '../../../store/settings/index.js'
import { selectListeners } from '../../../store/timeline/index.js'
import { useTheme } from '../../../styles/index.js'
import { OnAirBadge, useFormat, useToast } from '../../../ui/index.js'
import { useRemoveEpisode } from '../../components/useRemoveEpisode.js'
import { useShareLink } from '../../components/useShareLink.js'

// Someone who steps out of the live room is on a stream, which runs about this far behind.
const STREAM_DELAY_SECONDS = 30
const ROOM_FOR_BOTH = 375

// The top bar's words, button and menu.
export function useEpisodeBar({ episode, started, onAir, along, linkedMoment }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const store = useStore()
  const { textScale } = useTheme()
  const { width } = useWindowDimensions()
  const toast = useToast()
  const share = useShareLink()
  const removeEpisode = useRemoveEpisode()
  const listeners = useSelector(state => (onAir ? selectListeners(state, episode.id) : null))
  const isOperator = useSelector(state => selectUser(state)?.role === 'operator')
  const { keepAwake } = useSelector(selectSettings)
  if (!episode) return { title: t('timeline.title') }

  const { id: episodeId, programId, programName } = episode
  const day = format.day(episode.airDate)
  const openProgram = () => navigation.navigate('Program', { programId }, { pop: true })
  const listenAlong = () => {
    const state = store.getState()
    if (!selectOnline(state)) return toast(t('errors.offline'))
    const hasPlace = selectMoment(state, episodeId) > 0
    if (!hasPlace && linkedMoment) {
      dispatch(tuneIn(episode, linkedMoment))
    } else if (!hasPlace && onAir) {
      dispatch(
        tuneIn(episode, secondsAired(episode, selectServerNow(state)) - STREAM_DELAY_SECONDS)
      )
      dispatch(play(episodeId))
    }
    navigation.replaceParams({ episodeId, along: true })
  }
  const toggleKeepAwake = () => {
    dispatch(settingsChanged({ keepAwake: !keepAwake }))
    toast(keepAwake ? t('timeline.menu.willSleep') : t('timeline.menu.willStayOn'))
  }
  const remove = async () => {
    if ((await removeEpisode(episodeId)) && navigation.canGoBack()) navigation.goBack()
  }

  return {
    title: programName,
    subtitle: compact([
      // Where only one fits, the crowd says more than today's date.
      !(listeners && width / textScale < ROOM_FOR_BOTH) && day,
      listeners ? t('timeline.listening', { count: listeners }) : episode.title
    ]).join(' · '),
    badge: onAir && <OnAirBadge />,
    actions: [
      started &&
        !along && {
          icon: 'headphones',
          label: t('along.start'),
          onPress: listenAlong
        }
    ],
    menu: [
      !along && {
        icon: 'star-four-points-outline',
        label: t('highlights.title'),
        onPress: () => navigation.navigate('Highlights', { episodeId })
      },
      {
        icon: 'share-variant-outline',
        label: t('timeline.menu.share'),
        onPress: () =>
          share({ title: `${programName} · ${day}`, screen: 'Episode', params: { episodeId } })
      },
      {
        icon: keepAwake ? 'lightbulb-off-outline' : 'lightbulb-on-outline',
        label: keepAwake ? t('timeline.menu.letSleep') : t('timeline.menu.keepOn'),
        onPress: toggleKeepAwake
      },
      { icon: 'radio', label: t('timeline.menu.program'), onPress: openProgram },
      episode.canEdit && {
        icon: 'pencil-outline',
        label: t('timeline.menu.correct'),
        onPress: () => navigation.navigate('EditEpisode', { episodeId })
      },
      isOperator && {
        icon: 'shield-remove-outline',
        label: t('timeline.menu.remove'),
        destructive: true,
        onPress: remove
      }
    ]
  }
}
