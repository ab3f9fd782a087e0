import { after, before, describe } from 'node:test'

import { createApiClient } from '../../src/services/apiClient.js'
import { createRealtimeLink } from '../../src/services/realtimeLink.js'
import { createMemoryBackend } from '../memory/index.js'
import { startServer } from '../support/server.js'

const BACKENDS = {
  'the in-memory API'() {
    const memory = createMemoryBackend()
    return {
      api: memory.api,
      createLink: memory.emitter.createLink,
      outbox: () => memory.all('outbox'),
      addListener(fields) {
        const { user, token } = memory.addListener(fields)
        return { ...user, token }
      }
    }
  },

  async 'the real server'() {
    const server = await startServer()
    return {
      api: createApiClient({ baseUrl: server.url }),
      createLink: () => createRealtimeLink({ baseUrl: server.url }),
      outbox: () => server.outbox,
      addListener: server.listener,
      runJobs: server.runJobs,
      close: server.close
    }
  }
}

export const nextEvent = (link, event) =>
  new Promise(resolve => {
    const stop = link.on(event, payload => {
      stop()
      resolve(payload)
    })
  })

// Runs the same tests against both backends, through the app's own client interfaces.
export function forBothApis(defineTests) {
  for (const [name, start] of Object.entries(BACKENDS)) {
    describe(name, () => {
      const links = []
      let backend

      before(async () => (backend = await start()))
      after(() => {
        for (const link of links) link.disconnect()
        return backend.close?.()
      })

      const caller = token => {
        const write = method => (path, body) => backend.api.request({ method, path, body, token })
        return {
          token,
          get: (path, query) => backend.api.request({ method: 'GET', path, query, token }),
          post: write('POST'),
          put: write('PUT'),
          patch: write('PATCH'),
          delete: write('DELETE')
        }
      }

      defineTests({
        caller,
        guest: caller(),
        outbox: () => backend.outbox(),
        runJobs: async () => backend.runJobs?.(),
        async listener(fields) {
          const { id, handle, token } = await backend.addListener(fields)
          return { id, handle, ...caller(token) }
        },
        async connect({ token }) {
          const link = backend.createLink()
          links.push(link)
          const up = nextEvent(link, 'link:up')
          link.connect(token)
          await up
          return link
        }
      })
    })
  }
}
