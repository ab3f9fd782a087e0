// Sending to a crowd can use any amount of the process, while a write needs a pass of the event
// loop for each of its statements, and Node accepts one new connection in a pass. So crowds take
// turns, and each is sent to a slice at a time. An overloaded process sends fewer, fuller batches,
// and goes on answering the writes that fill them.
import { setImmediate as nextPass } from 'node:timers/promises'

import { chunk, Mutex } from 'es-toolkit'

const SOCKETS_IN_A_SLICE = 100
const IDLE_PASS_MS = 0.05
const LONGEST_WAIT_MS = 20

// Until a pass finds nothing to do, which is to say that no request or connection is waiting.
async function giveWay() {
  const deadline = performance.now() + LONGEST_WAIT_MS
  for (let busy = true; busy && performance.now() < deadline;) {
    const passBegan = performance.now()
    await nextPass()
    busy = performance.now() - passBegan > IDLE_PASS_MS
  }
}

export function shareAirtime(io) {
  const turn = new Mutex()
  let sending

  async function send(audience, groups) {
    let inSlice = 0
    for (const { sockets, events } of groups) {
      for (const some of chunk(sockets, SOCKETS_IN_A_SLICE)) {
        if (inSlice + some.length > SOCKETS_IN_A_SLICE) {
          await giveWay()
          inSlice = 0
        }
        inSlice += some.length
        const ids = some.filter(socket => audience.has(socket)).map(socket => socket.id)
        // To Socket.IO, an empty list means everyone.
        if (ids.length > 0) for (const event of events) io.to(ids).emit(...event)
      }
    }
  }

  return {
    // `readGroups` gives `{ sockets, events }` for each group in `audience`, a set that sockets may
    // leave meanwhile. It waits for the turn too, so that what is sent is fresh.
    async broadcast(audience, readGroups) {
      if (audience.size <= SOCKETS_IN_A_SLICE) return send(audience, await readGroups())
      await turn.acquire()
      try {
        sending = send(audience, await readGroups())
        await sending
      } finally {
        turn.release()
      }
    },

    // What is emitted right after this overtakes nothing that had been read before.
    untilSent: () => sending
  }
}
