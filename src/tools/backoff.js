const FIRST_MS = 1000
const LONGEST_MS = 15_000

// How long to wait after `failures` in a row, never less than the server's `Retry-After`. The
// random part keeps a crowd that failed together from coming back together.
export function backoffMs(failures, error) {
  if (error?.retryAfter) return error.retryAfter * 1000 + Math.random() * FIRST_MS
  return Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) * (0.5 + Math.random() / 2)
}
