import type { FastifyRequest } from 'fastify'
import { invalid, Refusal } from '#server/http/errors'

/** The one file of a multipart request. `field` names it in a refusal. */
export const uploadOf = async (request: FastifyRequest, field: string, fileSize: number): Promise<Buffer> => {
  const part = await request.file({ limits: { fileSize, files: 1 } }).catch(() => undefined)
  const upload = await part?.toBuffer().catch(() => undefined)
  // `toBuffer` does not always throw for a file that was cut off at the limit.
  if (part?.file.truncated) throw new Refusal(413, 'too_large', `The ${field} is larger than ${fileSize / 2 ** 20} MB.`)
  if (!upload) throw invalid(field, 'Attach one file, as multipart form data.')
  return upload
}
