import fp from 'fastify-plugin'

import { openDatabase } from '../db/index.js'

export const database = fp(async app => {
  const { databaseUrl, databasePoolSize, databaseTimeoutMs } = app.settings
  const db = openDatabase(databaseUrl, { size: databasePoolSize, timeoutMs: databaseTimeoutMs })
  app.decorate('db', db)
  app.addHook('onClose', () => db.close())
})
