import fp from 'fastify-plugin'

import { findSession, isOnboarded } from '../accounts/sessions.js'
import { forbidden, onboardingRequired, suspended, unauthorized } from '../http/errors.js'

const DEMANDS = {
  guest: {},
  account: { signedIn: true },
  reader: { signedIn: true, onboarded: true },
  writer: { signedIn: true, onboarded: true, active: true },
  operator: { signedIn: true, onboarded: true, active: true, operator: true }
}

const bearerToken = request => request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]

// Every route states who may call it in `config.access`, and this one hook holds them all to it.
export const access = fp(async app => {
  app.decorateRequest('user', null)
  app.decorate('routeList', [])

  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (!Object.hasOwn(DEMANDS, config?.access)) {
      throw new Error(`${method} ${url} must set config.access to one of: ${Object.keys(DEMANDS)}`)
    }
    for (const each of [method].flat().filter(name => name !== 'HEAD')) {
      app.routeList.push({ method: each, url, access: config.access, schema })
    }
  })

  app.addHook('onRequest', async request => {
    const demands = DEMANDS[request.is404 ? 'guest' : request.routeOptions.config.access]
    if (!demands.signedIn) return

    const user = await findSession(app.db, bearerToken(request))
    if (!user) throw unauthorized()
    if (demands.onboarded && !isOnboarded(user)) throw onboardingRequired()
    if (demands.operator && user.role !== 'operator') throw forbidden()
    if (demands.active && user.status !== 'active') throw suspended(user.suspensionReason)
    request.user = user
  })
})
