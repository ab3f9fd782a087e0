import fp from 'fastify-plugin'
import helmet from 'helmet'

// react-native-web adds an empty <style> and fills it from script. This is the hash of nothing.
const EMPTY_STYLE = `'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='`

const NOTHING = { defaultSrc: `'none'`, frameAncestors: `'none'` }

// Built once. @fastify/helmet builds them again for each request.
const headersWith = (directives, options) =>
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    // What else lives under the deployment's domain is not ours to decide.
    strictTransportSecurity: { includeSubDomains: false },
    ...options
  })

const forPages = headersWith(
  {
    ...NOTHING,
    scriptSrc: `'self'`,
    styleSrc: [`'self'`, EMPTY_STYLE],
    imgSrc: [`'self'`, 'data:'],
    fontSrc: `'self'`,
    connectSrc: `'self'`,
    manifestSrc: `'self'`,
    baseUri: `'none'`,
    formAction: `'none'`
  },
  { xFrameOptions: { action: 'deny' } }
)

// Only a script can send a token, so the answer is never a page, and is spared what guards one.
const forScripts = headersWith(NOTHING, {
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false
})

export const securityHeaders = fp(async app => {
  // Most replies are one person's. The routes whose replies may be kept say so.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store')
    const setHeaders = request.headers.authorization ? forScripts : forPages
    setHeaders(request.raw, reply.raw, done)
  })
})
