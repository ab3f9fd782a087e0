import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui/index.js'
import { DialFace } from './dial/DialFace.jsx'
import { LoadFailure, NoPosts } from './list/NoPosts.jsx'
import { PostSkeletons } from './list/PostSkeletons.jsx'
import { UnsentText } from './UnsentText.jsx'

// The screen while its episode is loading, or when it can't be had.
export function NoRoom({ episodeId, query, isGone }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (!isGone && !query.error) {
    return (
      <>
        <DialFace />
        <PostSkeletons />
      </>
    )
  }
  return (
    <NoPosts episodeId={episodeId}>
      {isGone ? (
        <EmptyState
          icon="radio-off"
          title={t('timeline.gone.title')}
          message={t('timeline.gone.message')}
          actions={[{ label: t('frame.goHome'), onPress: () => navigation.navigate('Home') }]}
        />
      ) : (
        <LoadFailure error={query.error} onRetry={() => query.refetch()} />
      )}
      {isGone && <UnsentText episodeId={episodeId} />}
    </NoPosts>
  )
}
