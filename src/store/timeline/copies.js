import { z } from 'zod'

import { keepCopy, readCopy } from '../cache/index.js'
import { selectView } from '../session/index.js'
import { postOf } from './changes.js'
import { selectRoom } from './selectors.js'

// The latest posts of a timeline are kept on the device, to open it with no network.

const POSTS_KEPT = 50

const keyOf = episodeId => `timeline(${episodeId})`

const copySchema = z.object({
  view: z.number(),
  hasOlder: z.boolean(),
  items: z.array(
    z.looseObject({
      id: z.string(),
      text: z.string(),
      seq: z.number(),
      reactionCounts: z.looseObject({})
    })
  )
})

export const copyTimeline = episodeId => (dispatch, getState) => {
  const { status, entries, list, stretch, cursor, view } = selectRoom(getState(), episodeId)
  if (status === 'gone') return dispatch(keepCopy(keyOf(episodeId), null))
  const isLatest = cursor !== null && !stretch.along && stretch.to === Infinity
  if (!isLatest || view !== selectView(getState())) return
  const items = list.slice(-POSTS_KEPT).map(({ id }) => postOf(entries.get(id)))
  const hasOlder = list.length > POSTS_KEPT || stretch.from !== -Infinity
  dispatch(keepCopy(keyOf(episodeId), { items, hasOlder, view }))
}

export const readTimelineCopy = episodeId => dispatch => {
  const copy = copySchema.safeParse(dispatch(readCopy(keyOf(episodeId)))).data
  return copy?.hasOlder && copy.items.length === 0 ? undefined : copy
}

export const forgetCopyOfPost = (episodeId, postId) => dispatch => {
  const copy = dispatch(readTimelineCopy(episodeId))
  const items = copy?.items.filter(post => post.id !== postId)
  if (copy) dispatch(keepCopy(keyOf(episodeId), { ...copy, items }))
}
