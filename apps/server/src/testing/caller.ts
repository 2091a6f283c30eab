import { request } from 'node:http'
import { brotliDecompressSync, gunzipSync } from 'node:zlib'

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync, identity: (bytes) => bytes }

const encode = async (body) => {
  if (!(body instanceof FormData || body instanceof Blob)) return [Buffer.from(JSON.stringify(body)), 'application/json']
  const encoded = new Response(body)
  return [Buffer.from(await encoded.arrayBuffer()), encoded.headers.get('content-type')]
}

/**
 * `call('POST /trades', { as: player, body })`. A FormData body goes as multipart, and a Blob as it is.
 * It does not use `fetch`, which costs several times as much for each call.
 */
export const callerAt =
  (url) =>
  async (route, { as, body, headers: extra } = {}) => {
    const [method, path] = route.split(' ')
    const [bytes, type] = body === undefined ? [] : await encode(body)
    const headers = {
      ...(as && { authorization: `Bearer ${as.token}` }),
      ...(bytes && { 'content-length': bytes.length }),
      ...(type && { 'content-type': type }),
      ...extra,
    }
    const response = await new Promise((resolve, reject) =>
      request(`${url}/api${path}`, { method, headers }, resolve).on('error', reject).end(bytes)
    )
    const { 'content-encoding': encoding = 'identity', 'content-type': replyType } = response.headers
    const reply = DECODERS[encoding](Buffer.concat(await response.toArray()))
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: replyType?.includes('json') ? JSON.parse(reply) : reply,
    }
  }
