import { useTranslation } from 'react-i18next'

import {
  useGetModerationLogInfiniteQuery,
  useRestoreRemovalMutation
} from '../../store/moderation/index.js'
import { EmptyState, useConfirm } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { useAttempt } from '../components/useAttempt.js'
import { LogEntry } from './components/LogEntry.jsx'

export function LogScreen({ navigation }) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const attempt = useAttempt()
  const query = useGetModerationLogInfiniteQuery()
  const [restoreRemoval] = useRestoreRemovalMutation()

  async function restore({ id, targetType }) {
    const confirmed = await confirm({
      title: t('moderationLog.confirmRestore'),
      message: t('moderationLog.confirmRestoreMessage', { context: targetType }),
      confirmLabel: t('moderationLog.restore')
    })
    if (confirmed) await attempt(restoreRemoval(id), t('moderationLog.restored'))
  }

  return (
    <Screen title={t('moderationLog.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <LogEntry entry={item} onRestore={() => restore(item)} />}
        empty={
          <EmptyState
            icon="history"
            title={t('moderationLog.emptyTitle')}
            message={t('moderationLog.emptyMessage')}
            actions={[
              { label: t('moderator.toReports'), onPress: () => navigation.popTo('Moderator') }
            ]}
          />
        }
      />
    </Screen>
  )
}
