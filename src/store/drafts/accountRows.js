import { createMigrate } from 'redux-persist'

import { latestVersion, migrations } from '../migrations.js'
import { storageKey } from '../persisted.js'

// One account's records of one kind, each in a row of its own: two browser tabs that stored a
// whole slice would overwrite each other.
export function accountRows(storage, kind, userId) {
  const prefix = storageKey(`${kind}:${userId}:`)
  const version = latestVersion(kind)
  const migrate = createMigrate(migrations[kind])

  const keys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix))

  async function read(key) {
    const { _persist, ...record } = await migrate(JSON.parse(await storage.getItem(key)), version)
    return record
  }

  return {
    // A row that can't be read is left where it is, and doesn't keep the others from opening.
    async readAll() {
      const found = await keys()
      const results = await Promise.allSettled(found.map(read))
      return {
        records: results.map(({ value }) => value).filter(record => record?.id),
        has: id => found.includes(prefix + id)
      }
    },
    write: record =>
      storage.setItem(prefix + record.id, JSON.stringify({ ...record, _persist: { version } })),
    remove: id => storage.removeItem(prefix + id),
    removeAll: async () => Promise.all((await keys()).map(key => storage.removeItem(key)))
  }
}
