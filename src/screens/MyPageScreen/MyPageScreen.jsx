import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/session/index.js'
import { Card, ListRow, Notice } from '../../ui/index.js'
import { ModeratorEntry } from '../components/ModeratorEntry.jsx'
import { Screen } from '../components/Screen.jsx'
import { PermissionHint } from '../components/PermissionHint.jsx'
import { Group } from './components/Group.jsx'
import { ProfileCard } from './components/ProfileCard.jsx'
import { SettingsRows } from './components/SettingsRows.jsx'
import { SignOutRow } from './components/SignOutRow.jsx'

export function MyPageScreen({ navigation }) {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  const leadsTo = screen => ({ chevron: true, onPress: () => navigation.navigate(screen) })

  return (
    <Screen title={t('myPage.title')} scroll padded>
      <ProfileCard user={user} onChangeHandle={() => navigation.navigate('ChangeHandle')} />
      {user.status === 'suspended' && (
        <Notice
          tone="error"
          icon="account-lock-outline"
          title={t('myPage.suspended.title')}
          message={t('myPage.suspended.message', { reason: user.suspensionReason })}
          actions={[
            {
              label: t('myPage.suspended.appeal'),
              onPress: () => navigation.navigate('Guidelines')
            }
          ]}
        />
      )}
      <PermissionHint />
      {user.role === 'operator' && user.status === 'active' && (
        <Card flush>
          <ModeratorEntry />
        </Card>
      )}

      <Group title={t('myPage.activity')}>
        <ListRow icon="radio" title={t('myPage.follows')} {...leadsTo('MyFollows')} />
        <ListRow icon="message-text-outline" title={t('myPage.posts')} {...leadsTo('MyPosts')} />
        <ListRow
          icon="account-group-outline"
          title={t('myPage.meetups')}
          {...leadsTo('MyMeetups')}
        />
        <ListRow
          icon="hand-back-right-outline"
          title={t('myPage.requests')}
          {...leadsTo('MyRequests')}
        />
      </Group>

      <Group title={t('myPage.settings')}>
        <ListRow
          icon="bell-outline"
          title={t('myPage.notifications')}
          {...leadsTo('NotificationSettings')}
        />
        <SettingsRows />
      </Group>

      <Group title={t('myPage.safety')}>
        <ListRow icon="volume-off" title={t('mutedWords.title')} {...leadsTo('MutedWords')} />
        <ListRow
          icon="account-cancel-outline"
          title={t('myPage.blocked')}
          {...leadsTo('BlockedUsers')}
        />
        <ListRow icon="heart-outline" title={t('guidelines.title')} {...leadsTo('Guidelines')} />
        <ListRow icon="database-lock-outline" title={t('privacy.title')} {...leadsTo('Privacy')} />
      </Group>

      <Group title={t('myPage.account')}>
        <SignOutRow address={user.email ?? user.phone} />
        <ListRow
          destructive
          icon="delete-outline"
          title={t('myPage.deleteAccount')}
          {...leadsTo('DeleteAccount')}
        />
      </Group>
    </Screen>
  )
}
