import { setTimeout as delay } from 'node:timers/promises'

const PATIENCE_MS = 120_000

// Resolves once `check` stops throwing. If it never does, its last error says what was wrong.
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await delay(100)
    }
  }
}
