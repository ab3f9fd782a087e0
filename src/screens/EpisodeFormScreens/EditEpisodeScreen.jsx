import { useTranslation } from 'react-i18next'

import { useCorrectEpisodeMutation, useGetEpisodeQuery } from '../../store/episodes/index.js'
import { WhenLoaded } from '../components/WhenLoaded.jsx'
import { EpisodeForm } from './components/EpisodeForm.jsx'

export function EditEpisodeScreen({ navigation, route }) {
  const { episodeId } = route.params
  const { t } = useTranslation()
  const [correctEpisode] = useCorrectEpisodeMutation()
  const title = t('episodeForm.edit')

  async function correct(fields) {
    await correctEpisode({ id: episodeId, ...fields }).unwrap()
    navigation.popTo('Episode', { episodeId }, { merge: true })
  }

  return (
    <WhenLoaded title={title} query={useGetEpisodeQuery(episodeId)}>
      {episode => <EpisodeForm title={title} episode={episode} onSave={correct} />}
    </WhenLoaded>
  )
}
