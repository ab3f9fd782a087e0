import assert from 'node:assert/strict'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { brotliCompressSync } from 'node:zlib'

import { startServer } from '../support/server.js'

const PAGE = '<!doctype html><title>Dialglow</title>'
const SCRIPT = 'console.log("on air")'

let folder, server
before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'dialglow-'))
  const appFolder = join(folder, 'dist')
  await mkdir(join(appFolder, 'assets'), { recursive: true })
  await writeFile(join(folder, 'private.txt'), 'private')
  await writeFile(join(appFolder, 'index.html'), PAGE)
  await writeFile(join(appFolder, 'assets/main-abc.js'), SCRIPT)
  await writeFile(join(appFolder, 'assets/main-abc.js.br'), brotliCompressSync(SCRIPT))
  server = await startServer({ settings: { appFolder } })
})
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]))

test('the front door and the address of any screen open the app, never from a stale cache', async () => {
  for (const path of ['/', '/app', '/app/', '/app/episodes/42?moment=7.5']) {
    const { body, headers } = await server.guest.get(path)
    assert.equal(body, PAGE, path)
    assert.match(headers['cache-control'], /max-age=0/)
  }
})

test('the page may run and reach only what this server serves', async () => {
  const policy = (await server.guest.get('/app/')).headers['content-security-policy']
  assert.match(policy, /default-src 'none';frame-ancestors 'none';script-src 'self';/)
  assert.doesNotMatch(policy, /unsafe|\*|https?:/)
})

test('assets come compressed and are kept for good, and a person’s data is never kept', async () => {
  const asset = await server.guest.get('/app/assets/main-abc.js', undefined, {
    'accept-encoding': 'br'
  })
  assert.deepEqual([asset.body, asset.headers['content-encoding']], [SCRIPT, 'br'])
  assert.match(asset.headers['cache-control'], /immutable/)
  const ann = await server.listener()
  assert.equal((await ann.get('/me')).headers['cache-control'], 'no-store')
})

test('a missing asset, or a file outside the app, is not found', async () => {
  for (const path of ['assets/old.js', 'assets/', '..%2Fprivate.txt', 'assets/%00.js']) {
    const { status } = await server.guest.get(`/app/${path}`)
    assert.ok([400, 404].includes(status), `${path}: ${status}`)
  }
})

test('the OpenAPI description has every route, with what it does and what it gives', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body
  for (const { method, url, access, schema } of server.app.routeList) {
    if (schema.hide) continue
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
    assert.ok(operation.summary && schema.response, `${method} ${url}`)
    assert.equal(operation.security.length, access === 'guest' ? 0 : 1)
  }
  const { schema } = paths['/requests'].post.requestBody.content['application/json']
  assert.deepEqual(schema.required, ['name'])
})
