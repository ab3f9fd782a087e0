import { useTranslation } from 'react-i18next'

import { itemsOf } from '../../store/api/index.js'
import { useListMyRequestsInfiniteQuery } from '../../store/requests/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { MyRequestCard } from './components/MyRequestCard.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'

export function MyRequestsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useListMyRequestsInfiniteQuery()
  const request = {
    icon: 'plus',
    label: t('requestForm.title'),
    onPress: () => navigation.navigate('RequestProgram')
  }

  return (
    <Screen title={t('myRequests.title')} fab={itemsOf(query.data).length > 0 && request}>
      <PagedList
        query={query}
        skeleton={<CardSkeletons />}
        renderItem={({ item }) => <MyRequestCard request={item} />}
        empty={
          <EmptyState
            icon="playlist-plus"
            title={t('myRequests.empty')}
            message={t('myRequests.emptyMessage')}
            actions={[request]}
          />
        }
      />
    </Screen>
  )
}
