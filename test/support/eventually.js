// Waiting for changes that nothing announces.
import { retry } from 'es-toolkit'

const PATIENCE_MS = 120_000

// Resolves once `check` stops throwing. If it never does, its last error says what was wrong.
export const untilItPasses = (check, shouldRetry) =>
  retry(check, { delay: 25, signal: AbortSignal.timeout(PATIENCE_MS), shouldRetry })

// Gives the first truthy answer of `check`. An error in `check` is a failure, and is not waited out.
export function eventually(check) {
  const notYet = new Error(`Never came true: ${check}`)
  return untilItPasses(
    async () => (await check()) || Promise.reject(notYet),
    error => error === notYet
  )
}
