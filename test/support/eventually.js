import { setTimeout as delay } from 'node:timers/promises'

const PATIENCE_MS = 120_000

// Gives the first truthy answer of `check`, for changes that nothing announces.
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS
  while (Date.now() < deadline) {
    const answer = await check()
    if (answer) return answer
    await delay(25)
  }
  throw new Error(`Never came true: ${check}`)
}
