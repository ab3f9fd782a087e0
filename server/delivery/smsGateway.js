export function createSmsGateway({ url, timeoutMs }) {
  const { origin, pathname, search, username, password } = new URL(url)
  // fetch refuses an address with credentials in it, so they go in a header.
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64')
  const headers = {
    'content-type': 'application/json',
    ...((username || password) && { authorization: `Basic ${credentials}` })
  }

  return {
    async send({ to, text }) {
      const response = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs)
      })
      await response.body?.cancel()
      if (!response.ok) {
        throw Object.assign(new Error('The gateway refused'), { responseCode: response.status })
      }
    }
  }
}
