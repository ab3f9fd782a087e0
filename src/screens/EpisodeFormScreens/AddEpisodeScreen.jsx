import { broadcastDay } from '@dialglow/rules/clock'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { itemsOf } from '../../store/api/index.js'
import {
  showEpisode,
  useAddEpisodeMutation,
  useListEpisodesInfiniteQuery
} from '../../store/episodes/index.js'
import { useGetProgramQuery } from '../../store/programs/index.js'
import { useServerNow } from '../../store/runtime/index.js'
import { WhenLoaded } from '../components/WhenLoaded.jsx'
import { EpisodeForm } from './components/EpisodeForm.jsx'

// The program's screen has only just read these.
const AS_LOADED = { refetchOnMountOrArgChange: false }

export function AddEpisodeScreen({ navigation, route }) {
  const { programId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const now = useServerNow(60_000)
  const [addEpisode] = useAddEpisodeMutation()
  const episodes = itemsOf(useListEpisodesInfiniteQuery(programId, AS_LOADED).data)
  const title = t('program.addEpisode')

  // Most shows keep their time, so adding today's episode is one tap.
  function todaysEpisode({ name, timeZone, slot }) {
    const { startTime, durationMinutes } = slot ?? episodes.find(one => one.startTime) ?? {}
    const airDate = broadcastDay(now, timeZone)
    return { programName: name, timeZone, airDate, startTime, durationMinutes }
  }

  async function add(fields) {
    const episode = await addEpisode({ programId, ...fields }).unwrap()
    dispatch(showEpisode(episode))
    navigation.replace('Episode', { episodeId: episode.id })
  }

  return (
    <WhenLoaded title={title} query={useGetProgramQuery(programId, AS_LOADED)}>
      {program => (
        <EpisodeForm
          title={title}
          submitLabel={title}
          episode={todaysEpisode(program)}
          onSave={add}
        />
      )}
    </WhenLoaded>
  )
}
