import { useTranslation } from 'react-i18next'

import { useGetReportQueueInfiniteQuery, WATCH_QUEUE } from '../../store/moderation/index.js'
import { EmptyState, SectionTitle } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'
import { ModeratorLinks } from './components/ModeratorLinks.jsx'
import { QueueCard } from './components/QueueCard.jsx'

export function ModeratorScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useGetReportQueueInfiniteQuery(undefined, WATCH_QUEUE)

  return (
    <Screen title={t('moderator.title')}>
      <PagedList
        query={query}
        skeleton={<CardSkeletons heights={[132, 132, 132]} />}
        header={
          <>
            <ModeratorLinks />
            <SectionTitle>{t('moderator.reports')}</SectionTitle>
          </>
        }
        renderItem={({ item }) => (
          <QueueCard
            report={item}
            onPress={() => navigation.navigate('Review', { reportId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title={t('moderator.emptyTitle')}
            message={t('moderator.emptyMessage')}
            actions={[
              { label: t('moderator.checkAgain'), icon: 'refresh', onPress: query.refetch }
            ]}
          />
        }
      />
    </Screen>
  )
}
