import fastifyPlugin from 'fastify-plugin'

import { createSharedCommits } from './write/sharedCommit.js'

export default fastifyPlugin(async function timeline(app) {
  app.decorate('sharedCommits', createSharedCommits(app.db))
})
