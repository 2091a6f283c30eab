import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import { MAX_IMAGE_BYTES, MINUTE_MS } from '@pet-trade/core'
import { SERVER_TIME_HEADER } from '@pet-trade/core/api/live'
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify'
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import type { Api, Context, Feature } from '#server/context'
import { enforceAccess } from './access'
import { replyFor } from './errors'
import { guardReplies } from './forChild'
import { nameUntrustedProxies } from './network'
import { registerTransport } from './transport'
import { serveWeb } from './web'

const MAX_JSON_BYTES = 100_000

const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
  const { status, body } = replyFor(error)
  // A request that is cut off, as when a phone loses its network, is no fault of the server's.
  if (status >= 500 && error !== request.raw.errored)
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'request failed')
  void reply.status(status).send(body)
}

const registerApi = async (api: Api, context: Context, features: Feature[]): Promise<void> => {
  // First, so that a refusal carries the time too: the app takes a reply without it for no answer.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().getTime()).header('cache-control', 'no-store')
    done()
  })
  enforceAccess(api, context)
  guardReplies(api)
  for (const feature of features) await api.register(async (scope: Api) => feature.routes(scope, context))
}

export const buildApp = async (context: Context, features: Feature[]): Promise<FastifyInstance> => {
  const { config, log } = context
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    requestTimeout: 2 * MINUTE_MS,
    exposeHeadRoutes: false,
    // A damaged link to a page opens the app.
    frameworkErrors: (error, request, reply: FastifyReply) =>
      request.url.startsWith('/api/') ? sendError(error, request, reply) : void reply.redirect('/'),
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  // Many clients name JSON as the type of every request, also of one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done)
  )

  nameUntrustedProxies(app)
  await registerTransport(app, config)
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
