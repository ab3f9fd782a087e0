import { existsSync } from 'node:fs'
import { extname, resolve } from 'node:path'

import fastifyStatic from '@fastify/static'

import { PAGE_ROUTE } from '../http/schemas.js'

// Serves what `npm run build` made, if it has been run.
export async function builtApp(app) {
  const root = resolve(app.settings.appFolder)
  if (!existsSync(root)) return
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, dotfiles: 'ignore' })

  app.get('/app/*', PAGE_ROUTE, (request, reply) => {
    const path = request.params['*']
    reply.header('vary', 'accept-encoding')
    // An asset's name holds the hash of its content.
    if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true })
    // Any address that is not a file is a screen's.
    return reply.sendFile(extname(path) ? path : 'index.html')
  })
}
