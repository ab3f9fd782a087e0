import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { itemsOf } from '../../store/api/index.js'
import { useGetHiddenSeatsQuery, useGetMyMeetupsInfiniteQuery } from '../../store/meetups/index.js'
import { useStyles } from '../../styles/index.js'
import { EmptyState, SectionTitle } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { HiddenSeat } from './components/HiddenSeat.jsx'
import { MeetupRow } from './components/MeetupRow.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'

export function MyMeetupsScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const query = useGetMyMeetupsInfiniteQuery()
  const { data: hiddenSeats } = useGetHiddenSeatsQuery()
  const firstClosed = itemsOf(query.data).find(({ status }) => status !== 'planned')

  return (
    <Screen title={t('meetups.mine.title')}>
      <PagedList
        query={query}
        skeleton={<CardSkeletons />}
        header={
          hiddenSeats?.items.length > 0 && (
            <View>
              {hiddenSeats.items.map(seat => (
                <HiddenSeat key={seat.id} seat={seat} />
              ))}
            </View>
          )
        }
        renderItem={({ item }) => (
          <>
            {item === firstClosed && (
              <SectionTitle style={styles.closed}>{t('meetups.mine.closed')}</SectionTitle>
            )}
            <MeetupRow meetup={item} withProgram />
          </>
        )}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('meetups.mine.empty.title')}
            message={t('meetups.mine.empty.message')}
            actions={[
              { label: t('meetups.mine.empty.action'), onPress: () => navigation.navigate('Home') }
            ]}
          />
        }
      />
    </Screen>
  )
}

const makeStyles = ({ space }) => ({ closed: { marginTop: space * 2, marginBottom: -space } })
