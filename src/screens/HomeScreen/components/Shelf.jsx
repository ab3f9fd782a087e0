import { useNavigation } from '@react-navigation/native'
import { range } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Notice, SectionTitle, Skeleton, Text, useErrorMessage } from '../../../ui/index.js'
import { coverRadius } from '../../components/ProgramCover.jsx'
import { ProgramTile, useTileSize } from './ProgramTile.jsx'

const IN_VIEW = 3

export function Shelf({ list, query }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = t(`programLists.${list}.title`)
  const seeAll = {
    label: t('general.seeAll'),
    onPress: () => navigation.navigate('ProgramList', { list })
  }

  return (
    <View role="group" aria-label={title}>
      <SectionTitle action={query.data?.items.length > IN_VIEW && seeAll}>{title}</SectionTitle>
      <Tiles list={list} query={query} />
    </View>
  )
}

function Tiles({ list, query: { data, error, refetch } }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const errorMessage = useErrorMessage()

  if (!data && !error) return <ShelfSkeleton />
  if (!data) {
    const retry = { label: t('general.retry'), onPress: refetch }
    return <Notice message={errorMessage(error)} actions={[retry]} style={styles.note} />
  }
  if (data.items.length === 0) {
    return (
      <Text variant="bodyMedium" quiet style={styles.note}>
        {t(`programLists.${list}.empty`)}
      </Text>
    )
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tiles}
    >
      {data.items.map(program => (
        <ProgramTile key={program.id} program={program} showActivity={list === 'recent'} />
      ))}
    </ScrollView>
  )
}

export function ShelfSkeleton({ titled }) {
  const styles = useStyles(makeStyles)
  const size = useTileSize()
  return (
    <View style={styles.clipped}>
      {titled && <Skeleton width={size} height={18} style={styles.title} />}
      <View style={styles.tiles}>
        {range(6).map(tile => (
          <View key={tile} style={styles.shapes}>
            <Skeleton width={size} height={size} radius={coverRadius(size)} />
            <Skeleton width={size * 0.9} height={12} />
            <Skeleton width={size * 0.6} height={12} />
          </View>
        ))}
      </View>
    </View>
  )
}

const makeStyles = ({ space }) => ({
  list: { flexGrow: 0 },
  tiles: { flexDirection: 'row', gap: space * 1.5, paddingHorizontal: space * 2 },
  note: { marginHorizontal: space * 2, marginBottom: space },
  clipped: { overflow: 'hidden' },
  title: { marginTop: space * 2.5, marginBottom: space * 1.75, marginLeft: space * 2 },
  shapes: { gap: space }
})
