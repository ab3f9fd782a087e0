import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, Text, useFormat } from '../../../ui/index.js'
import { DateTile } from '../../components/DateTile.jsx'
import { useMeetupWording } from '../useMeetupWording.js'
import { StandingTag } from './StandingTag.jsx'

export function MeetupRow({ meetup, withProgram }) {
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const format = useFormat()
  const wording = useMeetupWording()
  const { id, startsAt, timeZone } = meetup

  return (
    <Card onPress={() => navigation.navigate('Meetup', { meetupId: id })} style={styles.card}>
      <DateTile date={startsAt} timeZone={timeZone} />
      <View style={styles.words}>
        {withProgram && (
          <Text variant="labelMedium" numberOfLines={1} style={styles.program}>
            {meetup.programName}
          </Text>
        )}
        <Text variant="titleMedium" numberOfLines={3}>
          {meetup.title}
        </Text>
        <Text variant="bodyMedium" quiet numberOfLines={3}>
          {`${format.weekday(startsAt, timeZone)} ${wording.time(meetup)} · ${meetup.area}`}
        </Text>
        <View style={styles.foot}>
          <StandingTag meetup={meetup} />
          {meetup.status === 'planned' && <Text variant="labelLarge">{wording.seats(meetup)}</Text>}
        </View>
      </View>
    </Card>
  )
}

const makeStyles = ({ colors, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space * 1.75,
    marginHorizontal: space * 2,
    marginTop: space * 1.5
  },
  words: { flex: 1, gap: 2 },
  program: { color: colors.primary },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space,
    marginTop: space / 2
  }
})
