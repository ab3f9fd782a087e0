// Broadcasting can use any amount of the process, and Node accepts one new connection for each
// pass of its event loop. Back-to-back broadcasts would starve the very writes that they carry. So
// large ones take turns, and an overloaded process sends fewer, fuller batches instead.
import { setTimeout as delay } from 'node:timers/promises'

import { Mutex } from 'es-toolkit'

const SOCKETS_WITHOUT_A_TURN = 50
const IDLE_MS = 2

// Waits until the process has nothing else to do, or for `atMostMs`.
async function giveWay(atMostMs) {
  const until = performance.now() + atMostMs
  const before = performance.eventLoopUtilization()
  while (performance.now() < until && performance.eventLoopUtilization(before).idle < IDLE_MS) {
    await delay(1)
  }
}

export function shareAirtime() {
  const turn = new Mutex()

  // Reading waits for the turn too, so that what is sent is fresh.
  return async function broadcast({ sockets, read, send }) {
    if (sockets <= SOCKETS_WITHOUT_A_TURN) return send(await read())
    await turn.acquire()
    try {
      const news = await read()
      const began = performance.now()
      send(news)
      // Each socket's later events are written when its first write has called back.
      await new Promise(resolve => process.nextTick(resolve))
      await giveWay(performance.now() - began)
    } finally {
      turn.release()
    }
  }
}
