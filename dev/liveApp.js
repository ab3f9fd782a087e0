import { join } from 'node:path'

import { createServer } from 'vite'

import { PAGE_ROUTE } from '../server/src/http/schemas.js'

// Serves the dev browser entry from source, and reloads it on each edit.
export async function liveApp(app) {
  const vite = await createServer({
    configFile: join(import.meta.dirname, 'browser/vite.config.js'),
    server: { middlewareMode: true, ws: { server: app.server } },
    logLevel: 'warn',
    clearScreen: false
  })
  app.addHook('preClose', () => vite.close())

  app.get('/app/*', PAGE_ROUTE, (request, reply) => {
    // Vite's reloading needs inline scripts and styles.
    reply.hijack().raw.removeHeader('content-security-policy')
    vite.middlewares(request.raw, reply.raw)
  })
}
