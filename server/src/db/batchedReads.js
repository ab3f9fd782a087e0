import { setTimeout as delay } from 'node:timers/promises'

import DataLoader from 'dataloader'
import { noop } from 'es-toolkit'

const MOST_IN_A_QUERY = 500
const LONGEST_WAIT_MS = 20

// Gives a function that reads one key. `read(keys)` answers all that were asked for while the last
// query was under way, so the busier the process, the less each costs. Nothing is cached, and no
// answer comes from a query that began before it was asked for.
export function batchedReads(read) {
  let lastQuery = Promise.resolve()
  const loader = new DataLoader(
    keys => {
      const reading = read(keys)
      lastQuery = Promise.race([reading.catch(noop), delay(LONGEST_WAIT_MS)])
      return reading
    },
    {
      cache: false,
      maxBatchSize: MOST_IN_A_QUERY,
      batchScheduleFn: dispatch => lastQuery.then(() => setImmediate(dispatch))
    }
  )
  return key => loader.load(key)
}
