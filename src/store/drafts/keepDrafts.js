import { isAnyOf } from '@reduxjs/toolkit'
import { throttle } from 'es-toolkit'

import { cameOnline, cameToForeground, started, wentToBackground } from '../runtime/index.js'
import { selectUserId, signedIn, signedOut } from '../session/index.js'
import { accountRows } from './accountRows.js'
import { readDrafts } from './draftRows.js'
import { typingChanged, typingFound } from './draftsSlice.js'

const SAVE_TYPING_EVERY_MS = 500

// Reads the signed-in account's drafts and half-typed text from the device.
const openDrafts =
  () =>
  async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState())
    if (!userId) return
    await dispatch(readDrafts())
    const { records } = await accountRows(storage, 'typing', userId).readAll()
    if (userId === selectUserId(getState())) dispatch(typingFound(records))
  }

export function keepDrafts({
  store: { dispatch, getState },
  services: { storage },
  listen,
  onStop
}) {
  const unwritten = new Map()
  // What was typed in this tab is written again on leaving, in case another has used the row since.
  const typedHere = new Map()
  const writeTyping = () => {
    const writes = [...unwritten.values()].map(write => write())
    unwritten.clear()
    return Promise.allSettled(writes)
  }
  const writeTypingSoon = throttle(writeTyping, SAVE_TYPING_EVERY_MS)

  listen({ matcher: isAnyOf(started, signedIn), effect: () => dispatch(openDrafts()) })
  listen({ matcher: isAnyOf(cameOnline, cameToForeground), effect: () => dispatch(readDrafts()) })

  listen({
    actionCreator: typingChanged,
    effect({ payload: { episodeId: id, typing } }) {
      const userId = selectUserId(getState())
      if (!userId) return
      const rows = accountRows(storage, 'typing', userId)
      unwritten.set(id, () => (typing ? rows.write({ id, typing }) : rows.remove(id)))
      if (typing) {
        typedHere.set(id, unwritten.get(id))
        writeTypingSoon()
      } else {
        typedHere.delete(id)
        writeTyping()
      }
    }
  })
  listen({
    actionCreator: wentToBackground,
    effect() {
      typedHere.forEach((write, id) => unwritten.set(id, write))
      writeTyping()
    }
  })

  // A session that merely expired leaves its drafts for when that account is back.
  listen({
    actionCreator: signedOut,
    async effect({ payload }, { getOriginalState }) {
      const userId = selectUserId(getOriginalState())
      typedHere.clear()
      await writeTyping()
      if (payload?.expired) return
      for (const kind of ['draft', 'typing']) await accountRows(storage, kind, userId).removeAll()
    }
  })

  onStop(writeTypingSoon.cancel)
  onStop(writeTyping)
}
