// What the steps of a shared commit have in common. A write is pending until it is refused.
import { groupBy } from 'es-toolkit'

import { columnsOf } from '../../db/lists.js'
import { spendEach } from '../../limits/index.js'

export const pending = writes => writes.filter(write => !write.refusal)

// The writes of each episode, as `[feed, writes]`.
export const byFeed = writes =>
  Object.values(groupBy(writes, write => write.episodeId)).map(own => [own[0].feed, own])

// Spends one of the limit for each write, refuses those over it, and gives the rest.
export async function withinLimit(tx, kind, writes) {
  const refusals = await spendEach(tx, kind, ...columnsOf(writes, ['userId']))
  writes.forEach((write, index) => (write.refusal = refusals[index]))
  return pending(writes)
}
