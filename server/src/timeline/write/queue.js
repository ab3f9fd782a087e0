import { setImmediate as nextTurn } from 'node:timers/promises'

import { uniqBy } from 'es-toolkit'

const MOST_IN_A_COMMIT = 1000

// One line of writes for each episode: those that wait while a commit is under way share the next.
// `commit(episodeId, writes)` sets `reply` or `refusal` on each. Writes with the same `key` are
// about the same thing, so they go in separate commits, in the order in which they came.
export function createWriteQueue(commit) {
  const lines = new Map()

  async function commitTogether(episodeId, turns) {
    try {
      await commit(
        episodeId,
        turns.map(({ write }) => write)
      )
      for (const { write, resolve, reject } of turns) {
        if (write.refusal) reject(write.refusal)
        else resolve(write.reply)
      }
    } catch (error) {
      for (const { reject } of turns) reject(error)
    }
  }

  async function serve(episodeId, line) {
    do {
      // Lets in the requests that have already arrived.
      await nextTurn()
      const turns = uniqBy([...line], ({ write }) => write.key).slice(0, MOST_IN_A_COMMIT)
      for (const turn of turns) line.delete(turn)
      await commitTogether(episodeId, turns)
    } while (line.size > 0)
    lines.delete(episodeId)
  }

  return (episodeId, write) =>
    new Promise((resolve, reject) => {
      if (!lines.has(episodeId)) {
        lines.set(episodeId, new Set())
        serve(episodeId, lines.get(episodeId))
      }
      lines.get(episodeId).add({ write, resolve, reject })
    })
}
