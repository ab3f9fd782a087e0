import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Avatar, Card, ListRow, useFormat } from '../../../ui/index.js'
import { useMeetupWording } from '../useMeetupWording.js'

export function MeetupFacts({ meetup, hosting }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const wording = useMeetupWording()
  const planned = meetup.status === 'planned'
  const leadsTo = (...route) => ({ chevron: true, onPress: () => navigation.navigate(...route) })

  return (
    <Card flush>
      <ListRow
        icon="calendar-outline"
        title={format.longDay(meetup.startsAt, meetup.timeZone)}
        description={t('meetups.from', { time: wording.time(meetup) })}
      />
      <ListRow icon="city-variant-outline" title={meetup.area} />
      <ListRow
        icon="account-group-outline"
        title={t(planned ? 'meetups.going' : 'meetups.joined', {
          going: meetup.attendeeCount,
          capacity: meetup.capacity
        })}
        description={planned && wording.seats(meetup)}
        {...(hosting && leadsTo('Attendees', { meetupId: meetup.id }))}
      />
      {!hosting && (
        <ListRow
          left={<Avatar handle={meetup.hostHandle} size={24} />}
          title={meetup.hostHandle}
          description={t('meetups.host')}
          {...leadsTo('Profile', { userId: meetup.hostId })}
        />
      )}
    </Card>
  )
}
