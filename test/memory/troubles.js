import { Refusal } from './refusals.js'

const USUAL_CODES = {
  401: 'unauthorized',
  403: 'suspended',
  429: 'rate_limited',
  503: 'unavailable'
}

// Ways to make the in-memory API misbehave. Each takes a pattern for 'METHOD /path', and gives
// a function that ends the trouble.
export function createTroubles() {
  const active = new Set()

  function begin(pattern, strike) {
    const trouble = { pattern, strike }
    active.add(trouble)
    return () => void active.delete(trouble)
  }

  return {
    fail: pattern => begin(pattern, () => Promise.reject(new TypeError('Network request failed'))),

    refuse: (
      pattern,
      status,
      { code = USUAL_CODES[status] ?? 'refused', retryAfter, ...rest } = {}
    ) =>
      begin(pattern, () => {
        const refusal = new Refusal(status, code, rest)
        refusal.answer.retryAfter = retryAfter
        throw refusal
      }),

    delay(pattern) {
      let release
      const held = new Promise(resolve => (release = resolve))
      const end = begin(pattern, () => held)
      return () => {
        end()
        release()
      }
    },

    async strike(call) {
      for (const { pattern, strike } of [...active]) if (pattern.test(call)) await strike()
    }
  }
}
