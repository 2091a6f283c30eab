import { idParamsSchema } from '@pet-trade/core/api/common'
import { benefitsSchema, healthSchema } from '@pet-trade/core/api/system'
import { and, eq, sql } from 'drizzle-orm'
import type { Feature } from '#server/context'
import { images } from '#server/db/schema/system'
import { notFound } from '#server/http/errors'
import { IMAGE_TYPE } from '#server/plumbing/images'
import { dropOldRateWindows } from '#server/plumbing/rateLimit'

const anonymous = { access: 'anonymous' } as const

export const systemFeature: Feature = {
  jobs: [dropOldRateWindows],
  routes: (api, { db, config, catalogue }) => {
    api.get(
      '/health',
      { config: anonymous, schema: { summary: 'Whether the server and its database answer', response: { 200: healthSchema } } },
      async () => {
        await db.execute(sql`select 1`)
        return { ok: true, sampleData: config.SAMPLE_DATA } as const
      }
    )

    api.get(
      '/benefits',
      {
        config: anonymous,
        schema: { summary: 'The parts of Pro that depend on this server’s data', response: { 200: benefitsSchema } },
      },
      async () => ({
        hasExternalValues: (await catalogue.current()).items.some((item) => Object.keys(item.externalValues).length > 0),
      })
    )

    api.get('/openapi.json', { config: anonymous, schema: { summary: 'This description of the API' } }, () => api.swagger())

    api.get(
      '/images/:id',
      { config: anonymous, schema: { summary: 'A public picture, as WebP', params: idParamsSchema } },
      async ({ params }, reply) => {
        const [image] = await db
          .select({ data: images.data })
          .from(images)
          .where(and(eq(images.id, params.id), eq(images.audience, 'public')))
        if (!image) throw notFound('picture')
        return reply.type(IMAGE_TYPE).header('cache-control', 'public, max-age=86400').send(image.data)
      }
    )
  },
}
