import { useTranslation } from 'react-i18next'

import {
  useGetSuspensionsInfiniteQuery,
  useLiftSuspensionMutation
} from '../../store/moderation/index.js'
import { EmptyState, useConfirm, useFormat } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { PersonRow } from '../components/PersonRow.jsx'
import { Screen } from '../components/Screen.jsx'
import { useAttempt } from '../components/useAttempt.js'

export function SuspensionsScreen({ navigation }) {
  const { t } = useTranslation()
  const format = useFormat()
  const confirm = useConfirm()
  const attempt = useAttempt()
  const query = useGetSuspensionsInfiniteQuery()
  const [liftSuspension] = useLiftSuspensionMutation()

  async function lift({ id, handle }) {
    const confirmed = await confirm({
      title: t('suspensions.confirmLift'),
      message: t('suspensions.confirmLiftMessage', { handle }),
      confirmLabel: t('suspensions.lift')
    })
    if (confirmed) await attempt(liftSuspension(id), t('suspensions.lifted', { handle }))
  }

  return (
    <Screen title={t('suspensions.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <PersonRow
            handle={item.handle}
            detail={item.reason}
            caption={t('suspensions.since', { date: format.day(item.suspendedAt) })}
            action={{
              label: t('suspensions.lift'),
              spokenLabel: t('suspensions.liftHandle', { handle: item.handle }),
              onPress: () => lift(item)
            }}
          />
        )}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('suspensions.emptyTitle')}
            message={t('suspensions.emptyMessage')}
            actions={[
              { label: t('moderator.toReports'), onPress: () => navigation.popTo('Moderator') }
            ]}
          />
        }
      />
    </Screen>
  )
}
