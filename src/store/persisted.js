import { createMigrate, getStoredState, persistReducer } from 'redux-persist'

import { latestVersion, migrations } from './migrations.js'

const KEY_PREFIX = 'dialglow:'

export const storageKey = name => KEY_PREFIX + name

// Writing back what was just read could undo what another tab has stored since.
function withoutEchoes(storage) {
  let known
  return {
    getItem: async key => (known = await storage.getItem(key)),
    async setItem(key, value) {
      if (value !== known) await storage.setItem(key, (known = value))
    }
  }
}

// Each slice has a row of its own, so damage to one leaves the others whole. What doesn't fit
// `schema` is dropped. Gives the slice's reducer, and a way to read its row again.
export function persisted({ name, reducer }, storage, { schema, throttle } = {}) {
  const migrate = createMigrate(migrations[name])
  const config = {
    key: name,
    keyPrefix: KEY_PREFIX,
    storage: withoutEchoes(storage),
    throttle,
    version: latestVersion(name),
    async migrate(stored, version) {
      const state = await migrate(stored, version)
      return schema ? schema.safeParse(state).data : state
    },
    // By default a read that takes five seconds counts as empty, and is then overwritten.
    timeout: 0
  }
  return {
    reducer: persistReducer(config, reducer),
    read: async () => config.migrate(await getStoredState(config), config.version)
  }
}
