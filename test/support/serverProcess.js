import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { pickBy } from 'es-toolkit'

const PROJECT = join(import.meta.dirname, '../..')
const START_FLAGS = JSON.parse(readFileSync(join(PROJECT, 'package.json'))).scripts.start.match(
  /--\S+/g
)

// The production entry in a process of its own. Pass the `port` of one that ended to restart it.
export async function startServerProcess({
  databaseUrl,
  port = 0,
  env,
  nodeOptions = [],
  root = PROJECT
}) {
  const child = spawn(
    process.execPath,
    [...START_FLAGS, ...nodeOptions, join(root, 'server/main.js')],
    {
      // Away from the developer's .env and settings, which may name a real mail server.
      cwd: tmpdir(),
      env: {
        ...pickBy(process.env, (_, name) => name.startsWith('PG')),
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '5',
        DATABASE_TIMEOUT_MS: '120000',
        PORT: String(port),
        // Production needs a way to send codes. A test that sends any names a server of its own.
        SMTP_URL: 'smtp://mail.invalid',
        MAIL_FROM: 'Dialglow <hello@example.com>',
        ...env
      },
      stdio: ['ignore', 'pipe', 'pipe']
    }
  )
  const killWithParent = () => child.kill('SIGKILL')
  process.once('exit', killWithParent)
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killWithParent)
    return code
  })

  let output = ''
  const url = await new Promise((resolve, reject) => {
    let address
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text
        address ??= output.match(/Dialglow is listening at (\S+)\n/)?.[1]
        if (address) resolve(address)
      })
    }
    exited.then(code => reject(new Error(`The server exited with ${code}:\n${output}`)))
  })

  function end(signal) {
    child.kill(signal)
    return exited
  }

  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid,
    output: () => output,
    close: () => end('SIGTERM'),
    kill: () => end('SIGKILL')
  }
}
