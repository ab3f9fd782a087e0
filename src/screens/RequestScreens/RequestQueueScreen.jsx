import { useTranslation } from 'react-i18next'

import { useListRequestQueueInfiniteQuery } from '../../store/requests/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { QueuedRequestCard } from './components/QueuedRequestCard.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'

export function RequestQueueScreen() {
  const { t } = useTranslation()
  const query = useListRequestQueueInfiniteQuery()
  const checkAgain = {
    icon: 'refresh',
    label: t('requestQueue.checkAgain'),
    loading: query.isFetching,
    onPress: () => query.refetch()
  }

  return (
    <Screen title={t('requestQueue.title')} subtitle={t('requestQueue.order')}>
      <PagedList
        query={query}
        skeleton={<CardSkeletons />}
        renderItem={({ item }) => <QueuedRequestCard request={item} />}
        empty={
          <EmptyState
            icon="playlist-check"
            title={t('requestQueue.empty')}
            message={t('requestQueue.emptyMessage')}
            actions={[checkAgain]}
          />
        }
      />
    </Screen>
  )
}
