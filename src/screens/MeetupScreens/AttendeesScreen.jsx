import { useTranslation } from 'react-i18next'

import { itemsOf } from '../../store/api/index.js'
import { useGetAttendeesInfiniteQuery } from '../../store/meetups/index.js'
import { useStyles } from '../../styles/index.js'
import { EmptyState, Notice } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { useShareLink } from '../components/useShareLink.js'
import { AttendeeRow } from './components/AttendeeRow.jsx'

export function AttendeesScreen({ route }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { meetupId } = route.params
  const query = useGetAttendeesInfiniteQuery(meetupId)
  const share = useShareLink()
  const hasGuests = itemsOf(query.data).length > 1

  return (
    <Screen title={t('meetups.attendees.title')}>
      <PagedList
        query={query}
        {...(!hasGuests && { data: [] })}
        header={
          hasGuests && (
            <Notice icon="lock-outline" message={t('meetups.attendees.note')} style={styles.note} />
          )
        }
        renderItem={({ item }) => <AttendeeRow meetupId={meetupId} attendee={item} />}
        empty={
          <EmptyState
            icon="seat-outline"
            title={t('meetups.attendees.empty.title')}
            message={t('meetups.attendees.empty.message')}
            actions={[
              {
                icon: 'share-variant-outline',
                label: t('general.share'),
                onPress: () =>
                  share({ title: t('meetups.one'), screen: 'Meetup', params: { meetupId } })
              }
            ]}
          />
        }
      />
    </Screen>
  )
}

const makeStyles = ({ space }) => ({ note: { margin: space * 2, marginBottom: space } })
