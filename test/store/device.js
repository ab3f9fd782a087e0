import { createStore } from '../../src/store/index.js'
import { selectStarted } from '../../src/store/runtime/index.js'
import { signedIn } from '../../src/store/session/index.js'

// AsyncStorage's interface over a Map, which outlives the store as a device's storage does.
export function createMemoryStorage(entries = {}) {
  const rows = new Map(Object.entries(entries))
  return {
    rows,
    getItem: async key => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async key => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()]
  }
}

function createSwitch() {
  const listeners = new Set()
  return {
    set: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

// The app's whole store with no screens, signed in with `session` if one is given.
export async function startDevice({ api, link, session, storage = createMemoryStorage() }) {
  const services = { api, link, storage, network: createSwitch(), foreground: createSwitch() }
  const { store, persistor, stop } = createStore(services)
  await new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectStarted(store.getState())) resolve(unsubscribe())
    })
  })
  if (session) store.dispatch(signedIn(JSON.parse(JSON.stringify(session))))
  const select = (selector, ...args) => selector(store.getState(), ...args)
  return { ...services, store, persistor, stop, select, dispatch: store.dispatch }
}
