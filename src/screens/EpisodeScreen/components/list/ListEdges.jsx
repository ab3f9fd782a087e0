import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { loadNewer, loadOlder, selectTimeline } from '../../../../store/timeline/index.js'
import { useStyles, useTheme } from '../../../../styles/index.js'
import { Button, Text } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

function useTimeline() {
  const { episode } = useRoom()
  return useSelector(state => selectTimeline(state, episode.id))
}

export function ListStart() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { hasOlder } = useTimeline()
  if (hasOlder) return <MoreToLoad load={loadOlder} retryLabel={t('timeline.loadOlder')} />

  return (
    <View style={styles.edge}>
      <Text quiet variant="bodyMedium" style={styles.words}>
        {t('timeline.beginning')}
      </Text>
    </View>
  )
}

export function ListEnd() {
  const { t } = useTranslation()
  const { hasNewer } = useTimeline()
  return hasNewer && <MoreToLoad load={loadNewer} retryLabel={t('timeline.loadNewer')} />
}

function MoreToLoad({ load, retryLabel }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(makeStyles)
  const dispatch = useDispatch()
  const { episode } = useRoom()
  const { paging } = useTimeline()

  return (
    <View style={styles.edge}>
      {paging ? (
        <ActivityIndicator aria-label={t('general.loading')} color={colors.primary} />
      ) : (
        <Button mode="text" icon="refresh" onPress={() => dispatch(load(episode.id))}>
          {retryLabel}
        </Button>
      )}
    </View>
  )
}

const makeStyles = ({ space }) => ({
  // One height for every state: the list doesn't make up for a header that changes.
  edge: {
    height: space * 7,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space * 2
  },
  words: { textAlign: 'center' }
})
