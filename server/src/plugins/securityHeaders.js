import helmet from '@fastify/helmet'
import fp from 'fastify-plugin'

// react-native-web adds an empty <style> and fills it from script. This is the hash of nothing.
const EMPTY_STYLE = `'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='`

export const securityHeaders = fp(async app => {
  await app.register(helmet, {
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
    done()
  })
})
