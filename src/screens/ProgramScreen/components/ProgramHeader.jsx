import { wallClock } from '@dialglow/rules/clock'
import { isEqual } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { deviceTimeZone } from '../../../tools/timeZones.js'
import { SectionTitle, Skeleton, SkeletonRows, Text } from '../../../ui/index.js'
import { coverRadius, ProgramCover } from '../../components/ProgramCover.jsx'
import { genreAndDay } from '../../components/ProgramRow.jsx'
import { useEpisodeWording } from '../../components/useEpisodeWording.js'
import { useZoneName } from '../../components/useZoneName.js'
import { MeetupsCard } from '../../MeetupScreens/components/MeetupsCard.jsx'
import { Following } from './Following.jsx'

// A sponsor, two hosts and a subtitle must still leave room for the episodes.
function nameVariant({ length }) {
  if (length > 36) return 'titleMedium'
  return length > 20 ? 'titleLarge' : 'headlineSmall'
}

const useCoverSize = () => (useWindowDimensions().width < 360 ? 80 : 104)

const isElsewhere = (timeZone, now = Date.now()) =>
  !isEqual(wallClock(now, timeZone), wallClock(now, deviceTimeZone()))

export function ProgramHeader({ program }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { schedule } = useEpisodeWording()
  const zoneName = useZoneName()
  const { name, genre, slot, timeZone } = program
  const dayNote = program.dayNote || (slot && schedule(slot))

  return (
    <>
      <View style={styles.header}>
        <ProgramCover program={program} size={useCoverSize()} />
        <View style={styles.words}>
          <Text variant={nameVariant(name)}>{name}</Text>
          <Text variant="bodyMedium" quiet>
            {genreAndDay(t, { genre, dayNote })}
          </Text>
          <Following program={program} />
        </View>
      </View>
      <MeetupsCard programId={program.id} style={styles.meetups} />
      <SectionTitle>{t('program.episodes')}</SectionTitle>
      {isElsewhere(timeZone) && (
        <Text variant="bodySmall" quiet style={styles.zone}>
          {t('program.zone', { zone: zoneName(timeZone) })}
        </Text>
      )}
    </>
  )
}

export function ProgramSkeleton() {
  const styles = useStyles(makeStyles)
  const size = useCoverSize()
  return (
    <>
      <View style={styles.header}>
        <Skeleton width={size} height={size} radius={coverRadius(size)} />
        <View style={styles.shapes}>
          <Skeleton width="80%" height={22} />
          <Skeleton width="60%" />
          <Skeleton width={120} height={40} radius={20} />
        </View>
      </View>
      <SkeletonRows />
    </>
  )
}

const makeStyles = ({ space }) => ({
  header: { flexDirection: 'row', gap: space * 2, padding: space * 2, paddingTop: space * 2.5 },
  words: { flex: 1 },
  shapes: { flex: 1, gap: space * 1.5 },
  meetups: { marginHorizontal: space * 2 },
  zone: { marginTop: -space, marginBottom: space / 2, marginHorizontal: space * 2 }
})
