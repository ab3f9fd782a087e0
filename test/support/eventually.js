// Waiting for changes that nothing announces.
import assert from 'node:assert/strict'

import { retry } from 'es-toolkit'

const PATIENCE_MS = 120_000

// Resolves once `check` stops throwing. If it never does, its last error says what was wrong.
export const untilItPasses = check =>
  retry(check, { delay: 25, signal: AbortSignal.timeout(PATIENCE_MS) })

// Gives the first truthy answer of `check`.
export const eventually = check =>
  untilItPasses(async () => (await check()) || assert.fail(`Never came true: ${check}`))
