import { hasStarted, isOnAir } from '@dialglow/rules/clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useGetEpisodeQuery } from '../../store/episodes/index.js'
import { useServerNow } from '../../store/runtime/index.js'
import { selectTimeline } from '../../store/timeline/index.js'
import { KeepScreenOn } from '../components/KeepScreenOn.jsx'
import { Screen } from '../components/Screen.jsx'
import { NoRoom } from './components/NoRoom.jsx'
import { Room } from './components/Room.jsx'
import { useEpisodeBar } from './components/useEpisodeBar.jsx'
import { useOpenTimeline } from './components/useOpenTimeline.js'

export const EpisodeScreen = ({ route }) => (
  <Episode key={route.params.episodeId} params={route.params} />
)

function Episode({ params }) {
  const { t } = useTranslation()
  const { episodeId } = params
  const query = useGetEpisodeQuery(episodeId)
  const now = useServerNow(5000)

  // A block empties every query for a moment, and the room must not close meanwhile.
  const [known, setKnown] = useState(query.data)
  if (query.data && query.data !== known) setKnown(query.data)

  const timelineIsGone = useSelector(state => selectTimeline(state, episodeId).status === 'gone')
  const isGone = timelineIsGone || query.error?.status === 404
  const episode = isGone ? undefined : known

  const started = Boolean(episode) && hasStarted(episode, now)
  const onAir = started && isOnAir(episode, now)
  const along = started && Boolean(params.along)
  useOpenTimeline({ params, episode: known, along })
  const bar = useEpisodeBar({ episode, started, onAir, along, linkedMoment: params.moment })

  return (
    <Screen
      {...bar}
      bottomInset={!episode}
      offlineMessage={episode ? t('timeline.offline') : undefined}
    >
      <KeepScreenOn />
      {episode ? (
        <Room episode={episode} along={along} onAir={onAir} />
      ) : (
        <NoRoom episodeId={episodeId} query={query} isGone={isGone} />
      )}
    </Screen>
  )
}
