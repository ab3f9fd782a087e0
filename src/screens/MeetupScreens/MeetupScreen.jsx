import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useGetMeetupQuery } from '../../store/meetups/index.js'
import { selectUserId } from '../../store/session/index.js'
import { useStyles } from '../../styles/index.js'
import { Notice, Skeleton, Text } from '../../ui/index.js'
import { ActionBar } from '../components/ActionBar.jsx'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { MeetupFacts } from './components/MeetupFacts.jsx'
import { SafetyCard } from './components/SafetyCard.jsx'
import { SeatButton } from './components/SeatButton.jsx'
import { StandingTag } from './components/StandingTag.jsx'
import { Venue } from './components/Venue.jsx'
import { useMeetupMenu } from './useMeetupMenu.js'

const skeleton = (
  <View style={{ gap: 16 }}>
    <Skeleton width="75%" height={32} />
    <Skeleton height={236} radius={16} />
    <Skeleton height={72} radius={12} />
  </View>
)

// A notification can swap the meetup under an open screen.
export const MeetupScreen = ({ route: { params } }) => (
  <Meetup key={params.meetupId} id={params.meetupId} />
)

function Meetup({ id }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const query = useGetMeetupQuery(id)
  const meetup = query.error?.status === 404 ? undefined : query.data
  const hosting = useSelector(selectUserId) === meetup?.hostId
  const menu = useMeetupMenu(meetup)
  const open = meetup?.status === 'planned' && !meetup.removedByHost

  return (
    <Screen
      title={t('meetups.one')}
      subtitle={meetup?.programName}
      menu={menu}
      scroll
      padded
      onRefresh={query.refetch}
      footer={
        open && (
          <ActionBar>
            <SeatButton meetup={meetup} hosting={hosting} />
          </ActionBar>
        )
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {({ title, description, status, removedByHost }) => (
          <>
            <View style={styles.heading}>
              <Text
                variant={title.length > 30 ? 'titleLarge' : 'headlineSmall'}
                role="heading"
                aria-level={2}
                style={styles.title}
              >
                {title}
              </Text>
              <StandingTag meetup={meetup} />
            </View>
            {status === 'cancelled' && (
              <Notice tone="error" icon="calendar-remove" message={t('meetups.cancel.notice')} />
            )}
            {removedByHost && <Notice message={t('meetups.remove.notice')} />}
            <MeetupFacts meetup={meetup} hosting={hosting} />
            {!removedByHost && <Venue meetup={meetup} hosting={hosting} />}
            {description ? <Text selectable>{description}</Text> : null}
            <SafetyCard />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

const makeStyles = ({ space }) => ({
  heading: { alignItems: 'flex-start', gap: space, marginTop: space / 2 },
  title: { alignSelf: 'stretch' }
})
