import { existsSync } from 'node:fs'
import { resolve, sep } from 'node:path'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { notFound } from './errors'

const FINGERPRINTED = [`${sep}_expo${sep}`, `${sep}assets${sep}`]

/** Serves the web build, if there is one. A path that is no file opens the app, which reads it as a link. */
export const serveWeb = async (app: FastifyInstance, webDir: string): Promise<void> => {
  const root = resolve(webDir)
  const hasBuild = existsSync(root)
  if (hasBuild) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        const isFingerprinted = FINGERPRINTED.some((folder) => path.startsWith(folder, root.length))
        response.setHeader('cache-control', isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache')
      },
    })
  }

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url)
    if (!hasBuild || !isPage) throw notFound('address')
    return reply.sendFile('index.html')
  })
}
