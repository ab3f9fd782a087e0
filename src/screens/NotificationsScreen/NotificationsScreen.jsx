import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { itemsOf } from '../../store/api/index.js'
import {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation
} from '../../store/notifications/index.js'
import { useServerNow } from '../../store/runtime/index.js'
import { EmptyState, useErrorMessage, useToast } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { NotificationRow } from './components/NotificationRow.jsx'
import { useOpenNotification } from './useOpenNotification.js'
import { useIsUnmuted, useUnreadCount } from './useUnread.js'

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation()
  const toast = useToast()
  const errorMessage = useErrorMessage()
  const query = useGetNotificationsInfiniteQuery()
  const [markRead] = useMarkNotificationsReadMutation()
  const open = useOpenNotification()
  const isUnmuted = useIsUnmuted()
  const hasUnread = useUnreadCount() > 0
  const now = useServerNow(60_000)

  // A group of posts grows without a word from the server, so each visit counts it again.
  const recount = useEffectEvent(() => query.isUninitialized || query.refetch())
  useEffect(() => navigation.addListener('focus', () => recount()), [navigation])

  const markAllRead = {
    icon: 'check-all',
    label: t('notifications.markAllRead'),
    onPress: () =>
      markRead()
        .unwrap()
        .catch(error => toast(errorMessage(error)))
  }
  const settings = {
    icon: 'cog-outline',
    label: t('notificationSettings.title'),
    onPress: () => navigation.navigate('NotificationSettings')
  }

  return (
    <Screen
      title={t('notifications.title')}
      actions={hasUnread ? [markAllRead, settings] : [settings]}
    >
      <PagedList
        query={query}
        data={itemsOf(query.data).filter(isUnmuted)}
        renderItem={({ item }) => <NotificationRow notification={item} now={now} onOpen={open} />}
        empty={
          <EmptyState
            icon="bell-sleep-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            actions={[
              { label: t('notifications.empty.action'), onPress: () => navigation.navigate('Home') }
            ]}
          />
        }
      />
    </Screen>
  )
}
