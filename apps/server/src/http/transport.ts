import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import { SERVER_TIME_HEADER } from '@pet-trade/core/api/live'
import type { FastifyInstance } from 'fastify'
import type { Config } from '#server/config'

const SELF = "'self'"

/** Security headers, cross-origin rules and compression for every reply. */
export const registerTransport = async (app: FastifyInstance, { CORS_ORIGINS }: Config): Promise<void> => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles into the page. Picked pictures are blobs until they are sent.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // Google's sign-in window reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: CORS_ORIGINS.length > 0 ? 'cross-origin' : 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  })
  if (CORS_ORIGINS.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']
    await app.register(cors, { origin: CORS_ORIGINS, methods, exposedHeaders: ['etag', SERVER_TIME_HEADER] })
  }
  await app.register(compress, { encodings: ['gzip'], threshold: 2048, globalDecompression: false })
}
