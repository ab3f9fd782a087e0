import { setImmediate as nextTurn, setTimeout as delay } from 'node:timers/promises'

import { groupBy, uniqBy } from 'es-toolkit'

const MOST_IN_A_COMMIT = 1000
// While writes keep coming, a commit begins this often: no sooner, so that each is worth its
// statements, and no later, so that a slow one holds up only the episodes that are in it.
const BEAT_MS = 35

// Writes that wait together share a commit, whatever their episodes; an episode is in one commit at
// a time. Writes with the same `key` are about the same thing, so they go in separate commits, in
// the order in which they came. `commit(writes)` sets `reply` or `refusal` on each, and gives the
// ids of any episodes that it passed over. Each of those then gets a commit of its own.
export function createWriteQueue(commit) {
  const waiting = new Set()
  const busyEpisodes = new Set()
  let serving = false

  function takeReady() {
    const ready = [...waiting].filter(({ write }) => !busyEpisodes.has(write.episodeId))
    const turns = uniqBy(ready, ({ write }) => write.key).slice(0, MOST_IN_A_COMMIT)
    for (const turn of turns) {
      waiting.delete(turn)
      busyEpisodes.add(turn.write.episodeId)
    }
    return turns
  }

  function answer({ write, resolve, reject }) {
    busyEpisodes.delete(write.episodeId)
    if (write.refusal) reject(write.refusal)
    else resolve(write.reply)
  }

  async function commitTogether(turns) {
    const writes = turns.map(({ write }) => write)
    const passedOver = await commit(writes).catch(error => {
      for (const write of writes) write.refusal = error
    })
    for (const [episodeId, own] of Object.entries(groupBy(turns, ({ write }) => write.episodeId))) {
      if (passedOver?.includes(episodeId)) commitTogether(own)
      else own.forEach(answer)
    }
    serve()
  }

  async function serve() {
    if (serving) return
    serving = true
    // Lets in the requests that have already arrived.
    await nextTurn()
    for (let turns = takeReady(); turns.length > 0; turns = takeReady()) {
      const beat = delay(BEAT_MS)
      await Promise.race([commitTogether(turns), beat])
      if (waiting.size > 0) await beat
    }
    serving = false
  }

  return write =>
    new Promise((resolve, reject) => {
      waiting.add({ write, resolve, reject })
      serve()
    })
}
