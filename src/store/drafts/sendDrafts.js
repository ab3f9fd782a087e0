import { pick } from 'es-toolkit'

import { backoffMs } from '../../tools/backoff.js'
import { api, isPassing, request } from '../api/index.js'
import { selectOnline, started } from '../runtime/index.js'
import { selectToken } from '../session/index.js'
import { until } from '../workers.js'
import { readDrafts, removeDraftRow, saveDraft } from './draftRows.js'
import { draftSent, queueHeld } from './draftsSlice.js'
import { selectDraft, selectNextDraft } from './selectors.js'

// A draft that makes the server fail this often in a row is set aside, so that the rest can go.
const MOST_CRASHES = 4

// Sends the drafts one at a time, oldest first. A draft's id is its post's `clientId`, so sending
// one twice, after a lost answer or from two tabs, still makes one post.
export function sendDrafts({ store: { dispatch, getState }, listen }) {
  const nextDraft = () => selectOnline(getState()) && selectNextDraft(getState())

  async function send({ id, episodeId, ...draft }) {
    const body = {
      clientId: id,
      ...pick(draft, ['text', 'poll', 'replyToId', 'moment', 'listenedLater'])
    }
    const path = `/episodes/${episodeId}/posts`
    const { data: post, error } = await dispatch(request({ method: 'POST', path, body }))
    if (error) return error
    await dispatch(removeDraftRow(id))
    dispatch(draftSent({ id, episodeId, post }))
    dispatch(api.util.invalidateTags(['MyPosts']))
  }

  async function drain(listener) {
    const token = selectToken(getState())
    const hasSignedOut = () => selectToken(getState()) !== token
    let failures = []

    for (;;) {
      await listener.pause(dispatch(readDrafts()))
      const draft = nextDraft()
      if (!draft) return
      const error = await listener.pause(send(draft))
      if (hasSignedOut() || error?.code === 'offline') return

      failures = error ? [...failures, error.status] : []
      const crashes = failures.filter(status => status === 500).length
      if (error && isPassing(error) && crashes < MOST_CRASHES) {
        dispatch(queueHeld(error))
        await until(listener, hasSignedOut, backoffMs(failures.length, error))
        if (hasSignedOut()) return
        dispatch(queueHeld(null))
      } else if (error && selectDraft(getState(), draft.id)) {
        failures = []
        await dispatch(saveDraft({ ...draft, error }))
      }
    }
  }

  listen({
    actionCreator: started,
    async effect(action, listener) {
      for (;;) {
        await until(listener, nextDraft)
        // The queue outlives a storage that fails for a while.
        await drain(listener).catch(() => listener.delay(backoffMs(Infinity)))
      }
    }
  })
}
