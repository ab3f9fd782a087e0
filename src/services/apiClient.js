const TIMEOUT_MS = 10_000

// `request` resolves with any answer, refusals included, and rejects when none comes in time.
export function createApiClient({ baseUrl, timeoutMs = TIMEOUT_MS }) {
  async function request({ method = 'GET', path, query, body, token }) {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const response = await fetch(baseUrl + path + queryString(query), {
        method,
        headers: {
          accept: 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' })
        },
        body: body && JSON.stringify(body),
        signal: controller.signal
      })
      const { status, headers } = response
      const text = await response.text()
      // A success that isn't JSON, such as a Wi-Fi network's sign-in page, must count as no answer.
      const isJson = response.ok || headers.get('content-type')?.includes('json')
      return {
        status,
        body: text && isJson ? JSON.parse(text) : null,
        retryAfter: Number(headers.get('retry-after')) || undefined,
        serverTime: Date.parse(headers.get('date')) || undefined
      }
    } finally {
      clearTimeout(timer)
    }
  }

  return { baseUrl, request }
}

function queryString(query = {}) {
  const given = Object.entries(query).filter(([, value]) => value != null)
  return given.length > 0 ? `?${new URLSearchParams(Object.fromEntries(given))}` : ''
}
