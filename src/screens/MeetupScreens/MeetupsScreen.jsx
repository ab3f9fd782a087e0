import { useTranslation } from 'react-i18next'

import { itemsOf } from '../../store/api/index.js'
import { useGetMeetupsInfiniteQuery } from '../../store/meetups/index.js'
import { useGetProgramQuery } from '../../store/programs/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { MeetupRow } from './components/MeetupRow.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'

export function MeetupsScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { programId } = route.params
  const { data: program } = useGetProgramQuery(programId)
  const query = useGetMeetupsInfiniteQuery(programId)

  const plan = {
    icon: 'plus',
    label: t('meetups.create.title'),
    onPress: () => navigation.navigate('CreateMeetup', { programId })
  }

  return (
    <Screen
      title={t('meetups.title')}
      subtitle={program?.name}
      fab={itemsOf(query.data).length > 0 && plan}
    >
      <PagedList
        query={query}
        skeleton={<CardSkeletons />}
        renderItem={({ item }) => <MeetupRow meetup={item} />}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('meetups.empty.title')}
            message={t('meetups.empty.message')}
            actions={[plan]}
          />
        }
      />
    </Screen>
  )
}
