import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { encodeCatalogue, type Catalogue } from '@pet-trade/core'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { hashOf } from '#server/plumbing/hash'

/** Brotli's best setting takes seconds on more than this, and the first caller after a change waits for it. */
const BEST_QUALITY_BYTES = 400_000

/** In order of preference. Both run off the event loop. */
const COMPRESSORS = {
  br: (json: Buffer) =>
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: json.length > BEST_QUALITY_BYTES ? 9 : 11 } }),
  gzip: (json: Buffer) => promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
}
type Encoding = keyof typeof COMPRESSORS
const ENCODINGS = Object.keys(COMPRESSORS) as Encoding[]

interface Edition {
  catalogue: Catalogue
  json: Buffer
  /** From the content, so every process gives the same tag, and a change to the other set alone keeps it. */
  tag: string
  compressed: Partial<Record<Encoding, Promise<Buffer>>>
}

/** The latest edition with external values, and the latest without. */
const editions = new Map<boolean, Edition>()

const editionOf = (catalogue: Catalogue, external: boolean): Edition => {
  const last = editions.get(external)
  if (last?.catalogue === catalogue) return last
  const json = Buffer.from(JSON.stringify(encodeCatalogue([...catalogue.byId.values()], { external })))
  const tag = `"${hashOf(json).slice(0, 22)}"`
  // Compressing takes half a second, so it is not done again for the same content.
  const edition = { catalogue, json, tag, compressed: last?.tag === tag ? last.compressed : {} }
  editions.set(external, edition)
  return edition
}

const encodingFor = (acceptEncoding = ''): Encoding | undefined => {
  const offers = acceptEncoding.toLowerCase().split(',')
  const accepted = offers.filter((offer) => !/q=0(\.0*)?\s*$/.test(offer)).map((offer) => offer.split(';')[0]!.trim())
  return ENCODINGS.find((encoding) => accepted.includes(encoding))
}

/** Sends the catalogue, with external values to Pro alone, or 304 when the caller has it already. */
export const sendCatalogue = async (
  request: FastifyRequest,
  reply: FastifyReply,
  catalogue: Catalogue
): Promise<FastifyReply> => {
  const { json, tag, compressed } = editionOf(catalogue, request.viewer?.isPro ?? false)
  const vary = [reply.getHeader('vary'), 'authorization', 'accept-encoding'].filter(Boolean).join(', ')
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache', vary })
  if (request.headers['if-none-match']?.includes(tag)) return reply.status(304).send()

  reply.type('application/json; charset=utf-8')
  const encoding = encodingFor(request.headers['accept-encoding'])
  if (!encoding) return reply.send(json)
  const body = await (compressed[encoding] ??= COMPRESSORS[encoding](json))
  return reply.header('content-encoding', encoding).send(body)
}
