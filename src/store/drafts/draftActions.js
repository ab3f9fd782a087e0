import { isOnAir, secondsAired } from '@dialglow/rules/clock'
import { tidyText } from '@dialglow/rules/text'
import { randomInt } from 'es-toolkit'
import { v4 as uuid } from 'uuid'

import { selectMoment } from '../listening/selectors.js'
import { selectServerNow } from '../runtime/index.js'
import { jumpTo, selectTimeline } from '../timeline/index.js'
import { removeDraftRow, saveDraft } from './draftRows.js'
import { draftDropped, typingChanged } from './draftsSlice.js'
import { selectDraft, selectDrafts } from './selectors.js'

// Hermes has no `crypto`, and the id is no secret: it only has to differ among one author's posts.
const newId = () => uuid({ random: Uint8Array.from({ length: 16 }, () => randomInt(256)) })

// The moment is fixed when Send is tapped, however late the post goes out.
function momentNow(state, episode) {
  if (selectTimeline(state, episode.id).along) {
    return { moment: selectMoment(state, episode.id), listenedLater: true }
  }
  const now = selectServerNow(state)
  return { moment: isOnAir(episode, now) ? secondsAired(episode, now) : null, listenedLater: false }
}

// Later than every waiting draft, even if the device's clock was just put back.
function nextQueuedAt(state) {
  const last = selectDrafts(state).at(-1)
  return new Date(Math.max(Date.now(), last ? Date.parse(last.queuedAt) + 1 : 0)).toISOString()
}

export const queueDraft =
  ({ episode, text, poll = null, replyToId = null }) =>
  (dispatch, getState) => {
    const episodeId = episode.id
    const draft = {
      id: newId(),
      episodeId,
      text: tidyText(text),
      poll,
      replyToId,
      ...momentNow(getState(), episode),
      queuedAt: nextQueuedAt(getState()),
      error: null
    }
    const saved = dispatch(saveDraft(draft))
    dispatch(typingChanged({ episodeId, typing: null }))
    const { status, along } = selectTimeline(getState(), episodeId)
    if (status === 'ready' && !along) dispatch(jumpTo(episodeId))
    return saved
  }

export const retryDraft = id => async (dispatch, getState) => {
  const draft = selectDraft(getState(), id)
  return draft ? dispatch(saveDraft({ ...draft, error: null })) : {}
}

export const discardDraft = id => async dispatch => {
  await dispatch(removeDraftRow(id))
  dispatch(draftDropped(id))
  return {}
}
