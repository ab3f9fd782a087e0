import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectDraftIds } from '../../../../store/drafts/index.js'
import { retryTimeline, selectPostIds, selectTimeline } from '../../../../store/timeline/index.js'
import { EmptyState } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'
import { LoadFailure, NoPosts } from './NoPosts.jsx'
import { PostList } from './PostList.jsx'
import { PostSkeletons } from './PostSkeletons.jsx'

// Going to the end of what is already on show is only a scroll, and doesn't count.
function useJumpCount(timeline) {
  const [{ last, count }, setState] = useState({ last: timeline, count: 0 })
  if (timeline !== last) {
    const isFar = timeline.target?.postId || last.hasNewer
    setState({
      last: timeline,
      count: timeline.target !== last.target && isFar ? count + 1 : count
    })
  }
  return count
}

// The timeline as loading, failed, empty or full.
export function Posts({ listRef }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { episode, along, isCramped, actions } = useRoom()
  const episodeId = episode.id
  const timeline = useSelector(state => selectTimeline(state, episodeId))
  const isEmpty = useSelector(
    state => selectPostIds(state, episodeId).length + selectDraftIds(state, episodeId).length === 0
  )

  const jumps = useJumpCount(timeline)

  if (timeline.status === 'failed') {
    return (
      <NoPosts episodeId={episodeId} onEditDraft={actions.editDraft}>
        <LoadFailure error={timeline.error} onRetry={() => dispatch(retryTimeline(episodeId))} />
      </NoPosts>
    )
  }
  // Someone who came to listen along must not glimpse how the show ends.
  if (timeline.status !== 'ready' || timeline.along !== along) return <PostSkeletons />
  if (!isEmpty) return <PostList key={jumps} ref={listRef} {...{ episodeId, timeline }} />

  return (
    <NoPosts episodeId={episodeId} onEditDraft={actions.editDraft}>
      {along ? (
        <EmptyState
          icon={!isCramped && 'headphones'}
          title={t('along.empty.title')}
          message={t('along.empty.message')}
        />
      ) : (
        <EmptyState
          icon={!isCramped && 'message-text-outline'}
          title={t('timeline.empty.title')}
          message={t('timeline.empty.message')}
          actions={[{ label: t('timeline.empty.write'), onPress: actions.write }]}
        />
      )}
    </NoPosts>
  )
}
