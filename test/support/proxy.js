import { once } from 'node:events'
import { connect, createServer } from 'node:net'

// A TCP proxy on loopback, so that a test can break the line. `pickTarget` gives the options for
// `net.connect`, or nothing to turn the connection away.
export async function startProxy(pickTarget) {
  const clients = new Set()
  let state = 'open'
  let answersToDrop = 0

  function relay(from, to) {
    // A connection that has lost bytes stays silent for good, as after a router forgets it.
    let lost = false
    from.setNoDelay()
    from.on('data', bytes => (lost ||= state === 'silent') || to.write(bytes))
    from.on('error', () => {})
    from.on('close', () => to.destroySoon())
  }

  function watchForAnswers(client, upstream) {
    let method = 'GET'
    client.on('data', bytes => {
      method = bytes.toString('latin1', 0, 8).match(/^([A-Z]+) \//)?.[1] ?? method
    })
    upstream.on('data', () => {
      if (method === 'GET' || answersToDrop === 0) return
      answersToDrop -= 1
      client.destroy()
    })
  }

  const proxy = createServer(client => {
    const target = state !== 'refusing' && pickTarget()
    if (!target) return client.destroy()
    const upstream = connect(target)
    clients.add(client.on('close', () => clients.delete(client)))
    watchForAnswers(client, upstream)
    relay(client, upstream)
    relay(upstream, client)
  })
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening')
  const { port } = proxy.address()

  const cut = ({ every = 1 } = {}) =>
    [...clients].forEach((client, at) => at % every === 0 && client.destroy())

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    cut,
    refuse() {
      state = 'refusing'
      cut()
    },
    silence: () => (state = 'silent'),
    restore: () => (state = 'open'),
    // The next HTTP writes reach the server, but their answers never come back.
    dropAnswers: count => (answersToDrop = count),
    close() {
      proxy.close()
      cut()
    }
  }
}
