import { useTranslation } from 'react-i18next'

import { useListEpisodesInfiniteQuery } from '../../store/episodes/index.js'
import { useGetProgramQuery } from '../../store/programs/index.js'
import { useServerNow } from '../../store/runtime/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { useOnReturn } from '../components/useOnReturn.js'
import { useShareLink } from '../components/useShareLink.js'
import { EpisodeRow } from './components/EpisodeRow.jsx'
import { ProgramHeader, ProgramSkeleton } from './components/ProgramHeader.jsx'

export function ProgramScreen({ navigation, route }) {
  const { programId } = route.params
  const { t } = useTranslation()
  const share = useShareLink()
  const now = useServerNow()
  const query = useGetProgramQuery(programId)
  const episodes = useListEpisodesInfiniteQuery(programId)
  useOnReturn(episodes.refetch)

  const program = query.error?.status === 404 ? undefined : query.data
  const menu = program && [
    {
      icon: 'share-variant-outline',
      label: t('program.share'),
      onPress: () => share({ title: program.name, screen: 'Program', params: { programId } })
    },
    program.canEdit && {
      icon: 'pencil-outline',
      label: t('program.edit'),
      onPress: () => navigation.navigate('EditProgram', { programId })
    },
    {
      icon: 'flag-outline',
      label: t('program.report'),
      onPress: () => navigation.navigate('Report', { targetType: 'program', targetId: programId })
    }
  ]
  const fab = program && {
    icon: 'plus',
    label: t('program.addEpisode'),
    onPress: () => navigation.navigate('AddEpisode', { programId })
  }

  return (
    <Screen title={program?.name ?? t('program.title')} menu={menu} fab={fab}>
      <QueryView query={query} skeleton={<ProgramSkeleton />}>
        {() => (
          <PagedList
            query={episodes}
            header={<ProgramHeader program={program} />}
            renderItem={({ item }) => <EpisodeRow episode={item} now={now} />}
            empty={
              <EmptyState
                icon="calendar-blank-outline"
                title={t('program.noEpisodes.title')}
                message={t('program.noEpisodes.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  )
}
