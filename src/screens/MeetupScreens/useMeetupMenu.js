import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/session/index.js'
import { useBlockUser } from '../components/useBlockUser.js'
import { useShareLink } from '../components/useShareLink.js'
import { useMeetupActions } from './useMeetupActions.js'

export function useMeetupMenu(meetup) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useSelector(selectUser)
  const share = useShareLink()
  const blockUser = useBlockUser()
  const { cancel } = useMeetupActions(meetup?.id)
  if (!meetup || !user) return []

  const { id: meetupId, programId, hostId, hostHandle } = meetup
  const hosting = user.id === hostId
  const mayCancel = meetup.status === 'planned' && (hosting || user.role === 'operator')

  async function blockHost() {
    if (await blockUser({ id: hostId, handle: hostHandle })) navigation.goBack()
  }

  return [
    {
      icon: 'share-variant-outline',
      label: t('general.share'),
      onPress: () => share({ title: meetup.title, screen: 'Meetup', params: { meetupId } })
    },
    {
      icon: 'radio',
      label: t('meetups.openProgram'),
      onPress: () => navigation.navigate('Program', { programId })
    },
    hosting && {
      icon: 'account-group-outline',
      label: t('meetups.attendees.title'),
      onPress: () => navigation.navigate('Attendees', { meetupId })
    },
    !hosting && {
      icon: 'flag-outline',
      label: t('general.report'),
      onPress: () => navigation.navigate('Report', { targetType: 'meetup', targetId: meetupId })
    },
    !hosting && {
      icon: 'account-cancel-outline',
      label: t('meetups.blockHost'),
      destructive: true,
      onPress: blockHost
    },
    mayCancel && {
      icon: 'calendar-remove',
      label: t('meetups.cancel.action'),
      destructive: true,
      onPress: cancel
    }
  ]
}
