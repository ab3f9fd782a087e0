import { once } from 'node:events'
import { createServer } from 'node:http'

import { createApiClient } from './apiClient.js'

let server

async function clientOf(handler, options) {
  server = createServer(handler).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, ...options })
}

afterEach(() => server.close().closeAllConnections())

test('what a listener typed reaches the server as that text, and nothing else', async () => {
  const { request } = await clientOf(({ url }, response) => {
    const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]))
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(query))
  })
  const q = 'R&B + 深夜 #1?section=new'
  const { body } = await request({ path: '/programs', query: { q, cursor: null } })
  expect(body).toEqual({ q })
})

test("a proxy's error page is an answer with no body, and says when to come back", async () => {
  const { request } = await clientOf((_, response) =>
    response.writeHead(503, { 'content-type': 'text/html', 'retry-after': 7 }).end('<h1>Down</h1>')
  )
  expect(await request({ path: '/me' })).toMatchObject({ status: 503, body: null, retryAfter: 7 })
})

test("a Wi-Fi network's sign-in page does not count as the server's answer", async () => {
  const { request } = await clientOf((_, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Welcome aboard</h1>')
  )
  await expect(request({ path: '/me' })).rejects.toThrow()
})

test('an answer that stops halfway is given up on', async () => {
  const { request } = await clientOf((_, response) => response.writeHead(200).write('{'), {
    timeoutMs: 50
  })
  await expect(request({ path: '/me' })).rejects.toMatchObject({ name: 'AbortError' })
})
