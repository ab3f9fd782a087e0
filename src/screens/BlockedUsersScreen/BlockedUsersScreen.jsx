import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { unblockUser, useGetBlocksInfiniteQuery } from '../../store/safety/index.js'
import { EmptyState, useConfirm, useFormat } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { PersonRow } from '../components/PersonRow.jsx'
import { Screen } from '../components/Screen.jsx'
import { useAttempt } from '../components/useAttempt.js'

export function BlockedUsersScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const format = useFormat()
  const confirm = useConfirm()
  const attempt = useAttempt()
  const query = useGetBlocksInfiniteQuery()

  async function unblock({ id, handle }) {
    const confirmed = await confirm({
      title: t('block.confirmUnblock', { handle }),
      message: t('block.confirmUnblockMessage'),
      confirmLabel: t('block.unblock')
    })
    if (confirmed) await attempt(dispatch(unblockUser(id)), t('block.undone'))
  }

  return (
    <Screen title={t('block.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <PersonRow
            handle={item.handle}
            caption={t('block.since', { date: format.day(item.createdAt) })}
            action={{
              label: t('block.unblock'),
              spokenLabel: t('block.unblockHandle', { handle: item.handle }),
              onPress: () => unblock(item)
            }}
          />
        )}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
            actions={[
              { label: t('block.guidelines'), onPress: () => navigation.navigate('Guidelines') }
            ]}
          />
        }
      />
    </Screen>
  )
}
