import cors from '@fastify/cors'
import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import { MAX_IMAGE_BYTES } from '@pet-trade/core'
import { SERVER_TIME_HEADER } from '@pet-trade/core/api/live'
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import type { Api, Context, Feature } from '#server/context'
import { enforceAccess } from './access'
import { replyFor } from './errors'
import { serveWeb } from './web'

const MAX_JSON_BYTES = 100_000

const registerApi = async (api: Api, context: Context, features: Feature[]): Promise<void> => {
  // First, so that a refusal carries the time too: the app takes a reply without it for no answer.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().getTime()).header('cache-control', 'no-store')
    done()
  })
  enforceAccess(api, context)
  for (const feature of features) await api.register(async (scope: Api) => feature.routes(scope, context))
}

export const buildApp = async (context: Context, features: Feature[]): Promise<FastifyInstance> => {
  const { config, log } = context
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    exposeHeadRoutes: false,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = replyFor(error)
    if (status >= 500) log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'request failed')
    return reply.status(status).send(body)
  })

  if (config.CORS_ORIGINS.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'DELETE']
    await app.register(cors, { origin: config.CORS_ORIGINS, methods, exposedHeaders: ['etag', SERVER_TIME_HEADER] })
  }
  await app.register(multipart, { limits: { fileSize: MAX_IMAGE_BYTES, files: 4, fields: 10, fieldSize: MAX_JSON_BYTES } })
  await app.register(swagger, {
    openapi: {
      info: { title: 'Pet Trade API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  await app.register((api: Api) => registerApi(api, context, features), { prefix: '/api' })
  await serveWeb(app, config.WEB_DIR)
  return app
}
