import { setTimeout as delay } from 'node:timers/promises'

const RETRY_MS = 500

// Gives a function that asks for `work` to be done: at once if it is idle, and otherwise once more
// after the run under way and its rest. A run that fails is repeated, so no request is lost.
export function paced({ log, signal }, restMs, work) {
  let wanted = false
  let running = false

  async function run() {
    running = true
    while (wanted && !signal.aborted) {
      wanted = false
      let rest = restMs()
      try {
        await work()
      } catch (error) {
        if (!signal.aborted) log.warn(`Live updates are paused: ${error.message}`)
        wanted = true
        rest = RETRY_MS
      }
      await delay(rest, undefined, { ref: false })
    }
    running = false
  }

  return () => {
    wanted = true
    if (!running) run()
  }
}

export function every({ signal }, intervalMs, work) {
  const timer = setInterval(work, intervalMs).unref()
  signal.addEventListener('abort', () => clearInterval(timer))
}
