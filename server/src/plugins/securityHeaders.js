import fp from 'fastify-plugin'
import helmet from 'helmet'

// react-native-web adds an empty <style> and fills it from script. This is the hash of nothing.
const EMPTY_STYLE = `'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='`

export const securityHeaders = fp(async app => {
  // Built once. @fastify/helmet builds it again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: `'none'`,
        scriptSrc: `'self'`,
        styleSrc: [`'self'`, EMPTY_STYLE],
        imgSrc: [`'self'`, 'data:'],
        fontSrc: `'self'`,
        connectSrc: `'self'`,
        manifestSrc: `'self'`,
        baseUri: `'none'`,
        formAction: `'none'`,
        frameAncestors: `'none'`
      }
    },
    xFrameOptions: { action: 'deny' },
    // What else lives under the deployment's domain is not ours to decide.
    strictTransportSecurity: { includeSubDomains: false }
  })

  // Most replies are one person's. The routes whose replies may be kept say so.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store')
    setHeaders(request.raw, reply.raw, done)
  })
})
