import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUserId } from '../../../store/session/index.js'
import { ActionMenu, Avatar, ListRow, useFormat } from '../../../ui/index.js'
import { useBlockUser } from '../../components/useBlockUser.js'
import { useMeetupActions } from '../useMeetupActions.js'

export function AttendeeRow({ meetupId, attendee: { id, handle, status, joinedAt } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const blockUser = useBlockUser()
  const { remove } = useMeetupActions(meetupId)
  const isHost = useSelector(selectUserId) === id
  const name = handle ?? t('meetups.attendees.hidden')

  const items = [
    status !== 'removed' && {
      icon: 'account-minus-outline',
      label: t('meetups.remove.action'),
      onPress: () => remove(id, name)
    },
    {
      icon: 'flag-outline',
      label: t('general.report'),
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: id })
    },
    {
      icon: 'account-cancel-outline',
      label: t('meetups.attendees.block'),
      destructive: true,
      onPress: () => blockUser({ id, handle })
    }
  ]

  return (
    <ListRow
      left={<Avatar handle={handle ?? '?'} style={status !== 'going' && styles.gone} />}
      title={name}
      description={
        isHost ? t('meetups.host') : t(`meetups.attendees.${status}`, { day: format.day(joinedAt) })
      }
      right={
        !isHost && (
          <ActionMenu label={t('meetups.attendees.menu', { name })} title={name} items={items} />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ gone: { opacity: 0.45 } })
