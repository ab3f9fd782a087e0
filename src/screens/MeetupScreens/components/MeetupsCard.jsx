import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { itemsOf } from '../../../store/api/index.js'
import { useGetMeetupsInfiniteQuery } from '../../../store/meetups/index.js'
import { Card, ListRow, useFormat } from '../../../ui/index.js'
import { useMeetupWording } from '../useMeetupWording.js'

// The way from a program to its meetups, with a glimpse of the next one.
export function MeetupsCard({ programId, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const wording = useMeetupWording()
  const { data } = useGetMeetupsInfiniteQuery(programId)
  const [next] = itemsOf(data)

  const description = next
    ? t('meetups.card.next', {
        area: next.area,
        day: format.day(next.startsAt, next.timeZone),
        seats: wording.seats(next)
      })
    : t(data ? 'meetups.card.none' : 'meetups.card.unknown')

  return (
    <Card flush style={style}>
      <ListRow
        icon="account-group-outline"
        title={t('meetups.title')}
        description={description}
        chevron
        onPress={() => navigation.navigate('Meetups', { programId })}
      />
    </Card>
  )
}
