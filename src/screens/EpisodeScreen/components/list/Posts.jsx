import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectDraftIds } from '../../../../store/drafts/index.js'
import {
  retryTimeline,
  selectIsOutOfReach,
  selectPostIds,
  selectTimeline
} from '../../../../store/timeline/index.js'
import { EmptyState } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'
import { LoadFailure, NoPosts } from './NoPosts.jsx'
import { PostList } from './PostList.jsx'
import { PostSkeletons } from './PostSkeletons.jsx'

const QUIET = ['timeline.empty', 'message-text-outline']
const BEFORE_PLAY = ['along.empty', 'headphones']
const OUT_OF_REACH = ['along.outOfReach', 'cloud-off-outline']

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
  const isOutOfReach = useSelector(state => selectIsOutOfReach(state, episodeId))
  const jumps = useJumpCount(timeline)

  function whyNoPosts() {
    if (timeline.status === 'failed') {
      return (
        <LoadFailure error={timeline.error} onRetry={() => dispatch(retryTimeline(episodeId))} />
      )
    }
    // Someone who came to listen along must not glimpse how the show ends.
    if (timeline.status !== 'ready' || timeline.along !== along) return <PostSkeletons />
    if (!isEmpty && !isOutOfReach) return null

    const [words, icon] = isOutOfReach ? OUT_OF_REACH : along ? BEFORE_PLAY : QUIET
    return (
      <EmptyState
        icon={!isCramped && icon}
        title={t(`${words}.title`)}
        message={t(`${words}.message`)}
        actions={along ? undefined : [{ label: t('timeline.empty.write'), onPress: actions.write }]}
      />
    )
  }

  const reason = whyNoPosts()
  return reason ? (
    <NoPosts episodeId={episodeId} onEditDraft={actions.editDraft}>
      {reason}
    </NoPosts>
  ) : (
    <PostList key={jumps} ref={listRef} {...{ episodeId, timeline }} />
  )
}
