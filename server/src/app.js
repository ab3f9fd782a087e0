import autoload from '@fastify/autoload'
import Fastify from 'fastify'

import { migrate } from './db/migrate.js'
import { notFound } from './http/errors.js'
import { BODY_LIMIT_KB, sendError } from './http/sendError.js'
import { loggerOptions } from './logging.js'
import { access } from './plugins/access.js'
import { admission } from './plugins/admission.js'
import { builtApp } from './plugins/builtApp.js'
import { database } from './plugins/database.js'
import { jobQueue } from './plugins/jobQueue.js'
import { openapi } from './plugins/openapi.js'
import { securityHeaders } from './plugins/securityHeaders.js'
import { validation } from './plugins/validation.js'
import { readSettings } from './settings.js'

const domainFiles = matchFilter => ({
  dir: import.meta.dirname,
  matchFilter,
  maxDepth: 1,
  dirNameRoutePrefix: false,
  // A domain's index.js is what other domains import, not a plugin.
  indexPattern: /^$/,
  forceESM: true
})

export async function buildServer({
  databaseUrl,
  mail,
  sms,
  push,
  browserApp = builtApp,
  settings: given
}) {
  const settings = { ...readSettings({}), ...given, databaseUrl }
  await migrate(databaseUrl)

  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_KB * 1024,
    requestTimeout: 30_000,
    // Loading every domain can take longer than the default on a starved machine.
    pluginTimeout: 120_000,
    // The admission plugin answers while closing, and waits for open requests first.
    return503OnClosing: false,
    forceCloseConnections: true,
    frameworkErrors: sendError
  })
  app.decorate('settings', settings)
  app.decorate('mail', mail)
  app.decorate('sms', sms)
  app.decorate('push', push)

  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply))

  await app.register(database)
  await app.register(jobQueue)
  await app.register(validation)
  await app.register(securityHeaders)
  await app.register(admission)
  await app.register(access)
  await app.register(openapi)
  await app.register(browserApp)

  await app.register(autoload, domainFiles(/\/plugin\.js$/))
  await app.register(autoload, domainFiles(/\/(routes|\w+Routes|jobs)\.js$/))
  return app
}
