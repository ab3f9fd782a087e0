import { seatsLeft } from '@dialglow/rules/meetups'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../ui/index.js'
import { useMeetupActions } from '../useMeetupActions.js'

export function SeatButton({ meetup, hosting }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { join, leave, busy } = useMeetupActions(meetup.id)
  const edit = () => navigation.navigate('EditMeetup', { meetupId: meetup.id })

  const button = (label, props) => (
    <Button large loading={busy} {...props}>
      {t(label)}
    </Button>
  )

  if (hosting)
    return button('meetups.edit.title', { mode: 'tonal', icon: 'pencil-outline', onPress: edit })
  if (meetup.attending) return button('meetups.leave.button', { mode: 'outlined', onPress: leave })
  if (seatsLeft(meetup) === 0) return button('meetups.full', { disabled: true })
  return button('meetups.join.action', { onPress: join })
}
