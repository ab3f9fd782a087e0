import { createMigrate, persistReducer } from 'redux-persist'

import { latestVersion, migrations } from './migrations.js'

const KEY_PREFIX = 'dialglow:'

export const storageKey = name => KEY_PREFIX + name

// Each slice has a row of its own, so damage to one leaves the others whole. What doesn't fit
// `schema` is dropped.
export function persisted({ name, reducer }, storage, { schema, throttle } = {}) {
  const migrate = createMigrate(migrations[name])
  return persistReducer(
    {
      key: name,
      keyPrefix: KEY_PREFIX,
      storage,
      throttle,
      version: latestVersion(name),
      async migrate(stored, version) {
        const state = await migrate(stored, version)
        return schema ? schema.safeParse(state).data : state
      },
      // By default a read that takes five seconds counts as empty, and is then overwritten.
      timeout: 0
    },
    reducer
  )
}
