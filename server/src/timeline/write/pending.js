// What the steps of a shared commit have in common. A write is pending until it is refused.
import { spendEach } from '../../limits/index.js'

export const pending = writes => writes.filter(write => !write.refusal)

// Spends one of the limit for each write, refuses those over it, and gives the rest.
export async function withinLimit(tx, kind, writes) {
  const refusals = await spendEach(tx, kind, ...columnsOf(writes, ['userId']))
  writes.forEach((write, index) => (write.refusal = refusals[index]))
  return pending(writes)
}

// One array for each key, as `unnest` takes them.
export const columnsOf = (records, keys) => keys.map(key => records.map(record => record[key]))
