import { REHYDRATE } from 'redux-persist'

import { storageKey } from './persisted.js'
import { selectToken, signedIn, signedOut } from './session/index.js'

// A browser's tabs share one storage. Each takes in what another stores, or its own next write
// would undo that.
export function followOtherTabs({ store: { dispatch, getState }, rows, services, onStop }) {
  async function followSession() {
    const stored = await rows.session.read()
    const token = selectToken(getState())
    if (!stored || stored.token === token) return
    // The tab that signed out has already erased what had to go.
    if (token) dispatch(signedOut({ expired: stored.expired || Boolean(stored.token) }))
    if (stored.token) dispatch(signedIn(stored))
  }

  async function follow(row) {
    if (row === storageKey('session')) return followSession()
    const key = ['settings', 'listening'].find(name => row === storageKey(name))
    if (key) dispatch({ type: REHYDRATE, key, payload: await rows[key].read() })
  }

  if (services.otherTabs) onStop(services.otherTabs.subscribe(follow))
}
