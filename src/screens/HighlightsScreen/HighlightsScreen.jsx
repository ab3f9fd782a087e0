import { range } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useGetEpisodeQuery } from '../../store/episodes/index.js'
import { selectMutedWords } from '../../store/settings/index.js'
import { useGetHighlightsQuery } from '../../store/timeline/index.js'
import { useStyles } from '../../styles/index.js'
import { isPostMuted } from '../../tools/mutedWords.js'
import { EmptyState, Skeleton, useFormat } from '../../ui/index.js'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { HighlightCard } from './components/HighlightCard.jsx'

export function HighlightsScreen({ route, navigation }) {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles(makeStyles)
  const { episodeId } = route.params
  const query = useGetHighlightsQuery(episodeId)
  const { data: episode } = useGetEpisodeQuery(episodeId)
  const mutedWords = useSelector(selectMutedWords)

  const openTimeline = place => navigation.popTo('Episode', { episodeId, ...place })

  return (
    <Screen
      title={t('highlights.title')}
      subtitle={episode && `${episode.programName} · ${format.day(episode.airDate)}`}
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.cards}>
            {range(4).map(key => (
              <Skeleton key={key} height={150} radius={16} />
            ))}
          </View>
        }
        isEmpty={data => data.items.length === 0}
        empty={
          <EmptyState
            icon="star-four-points-outline"
            title={t('highlights.empty.title')}
            message={t('highlights.empty.message')}
            actions={[{ label: t('highlights.empty.open'), onPress: () => openTimeline() }]}
          />
        }
      >
        {data => (
          <ScrollView contentContainerStyle={styles.cards}>
            {data.items.map((highlight, index, [top]) => (
              <HighlightCard
                key={highlight.moment}
                {...highlight}
                isMuted={isPostMuted(highlight.post, mutedWords)}
                rank={index + 1}
                intensity={highlight.count / top.count}
                onPress={() => openTimeline({ postId: highlight.post.id })}
              />
            ))}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  )
}

const makeStyles = ({ space }) => ({ cards: { gap: space * 1.5, padding: space * 2 } })
