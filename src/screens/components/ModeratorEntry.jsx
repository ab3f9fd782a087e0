import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetModerationSummaryQuery, WATCH_QUEUE } from '../../store/moderation/index.js'
import { CountBadge, ListRow } from '../../ui/index.js'

// The row that opens moderator mode. Show it to operators only.
export function ModeratorEntry() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: summary } = useGetModerationSummaryQuery(undefined, WATCH_QUEUE)

  const waiting = summary ? summary.reports + summary.requests : 0
  const counts = ['reports', 'overdue', 'requests']
    .filter(kind => summary?.[kind] > 0)
    .map(kind => t(`moderator.counts.${kind}`, { count: summary[kind] }))

  return (
    <ListRow
      icon="shield-check-outline"
      title={t('moderator.title')}
      description={summary && (counts.join(' · ') || t('moderator.nothingWaiting'))}
      right={waiting > 0 && <CountBadge count={waiting} />}
      chevron
      onPress={() => navigation.navigate('Moderator')}
    />
  )
}
