import { createListenerMiddleware } from '@reduxjs/toolkit'

// A listener's predicate: the action changed what `select` gives.
export const changed = select => (action, state, before) => select(state) !== select(before)

// Waits, inside a listener, until `test` holds or the time is up.
export const until = (listener, test, timeoutMs) =>
  test() ? listener.pause(Promise.resolve()) : listener.condition(() => Boolean(test()), timeoutMs)

// A worker is what the store does by itself, whichever screen is open. It is a function of
// `{ store, persistor, rows, services, listen, onStop }`.
export function createWorkers(services) {
  const listeners = createListenerMiddleware()
  const cleanups = []
  return {
    middleware: listeners.middleware,
    start(workers, parts) {
      const onStop = cleanup => cleanups.push(cleanup)
      const listen = listeners.startListening
      workers.forEach(worker => worker({ ...parts, services, listen, onStop }))
    },
    stop() {
      listeners.clearListeners()
      cleanups.splice(0).forEach(cleanup => cleanup())
    }
  }
}
