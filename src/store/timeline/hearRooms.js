import { api } from '../api/index.js'
import { selectLinkId } from '../runtime/index.js'
import { batchArrived, recheckWanted, reloadWanted, statsArrived } from './actions.js'
import { CHANGE_OF_EVENT, bodyOf } from './changes.js'
import { heatmapOutdated } from './endpoints.js'
import { selectRoom } from './selectors.js'
import { holds } from './stretch.js'

// Turns the link's batches into changes to the open rooms.
export function hearRooms({ store: { dispatch, getState }, services: { link }, onStop }) {
  const on = (event, handler) => onStop(link.on(event, handler))

  // A batch has no `myReactions` or `myVote`, which a post that comes back may well have.
  on('post:update', ({ episodeId, items }) => {
    const { entries, stretch, cursor } = selectRoom(getState(), episodeId)
    const isRestored = post =>
      holds(stretch, post) && bodyOf(entries.get(post.id))?.status !== 'visible'
    if (items.some(isRestored)) dispatch(recheckWanted({ episodeId, since: cursor }))
  })

  for (const [event, toChange] of Object.entries(CHANGE_OF_EVENT)) {
    on(event, ({ episodeId, items, cursor }) => {
      const linkId = selectLinkId(getState())
      dispatch(batchArrived({ episodeId, changes: items.map(toChange), cursor, linkId }))
    })
  }

  on('episode:stats', stats => {
    const held = selectRoom(getState(), stats.episodeId).stats
    dispatch(statsArrived(stats))
    if (held && held.startAt !== stats.startAt) dispatch(heatmapOutdated(stats.episodeId))
  })

  on('episode:update', ({ episodeId }) => {
    dispatch(reloadWanted({ episodeId }))
    dispatch(api.util.invalidateTags([{ type: 'Episode', id: episodeId }]))
  })
}
