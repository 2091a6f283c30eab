import { MAX_IMAGE_BYTES, MAX_REPORT_IMAGES } from '@pet-trade/core'
import { scamReportFormSchema, type ScamReportForm } from '@pet-trade/core/api/scams'
import type { FastifyError, FastifyRequest } from 'fastify'
import { invalid, Refusal } from '#server/http/errors'

export interface SentReport extends ScamReportForm {
  uploads: Buffer[]
}

const refusalFor = ({ code }: FastifyError): Refusal => {
  if (code === 'FST_FILES_LIMIT') return new Refusal(400, 'too_many_images', `Add at most ${MAX_REPORT_IMAGES} pictures.`)
  if (code === 'FST_REQ_FILE_TOO_LARGE')
    return new Refusal(413, 'image_too_large', `That picture is larger than ${MAX_IMAGE_BYTES / 2 ** 20} MB.`)
  return invalid('body', 'That form is damaged or has too many fields.')
}

const readParts = async (request: FastifyRequest): Promise<[name: string, value: unknown][]> => {
  const parts: [string, unknown][] = []
  for await (const part of request.parts({ limits: { files: MAX_REPORT_IMAGES } })) {
    const value = part.type === 'file' ? await part.toBuffer() : part.value
    // `toBuffer` does not always throw for a file that was cut off at the limit.
    if (part.type === 'file' && part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError()
    // A browser form sends a nameless, empty file for a field where none was chosen.
    const isBlank = part.type === 'file' ? !part.filename && part.file.bytesRead === 0 : value === ''
    if (!isBlank) parts.push([part.fieldname, value])
  }
  return parts
}

export const readReportForm = async (request: FastifyRequest): Promise<SentReport> => {
  if (!request.isMultipart()) throw new Refusal(415, 'not_multipart', 'Send the report as multipart/form-data.')
  const parts = await readParts(request).catch((error: FastifyError) => Promise.reject(refusalFor(error)))
  const misplaced = parts.find(([name, value]) => (name === 'images') !== Buffer.isBuffer(value))
  if (misplaced) throw invalid(misplaced[0], 'Send pictures as files in the field "images", and the rest as text.')
  const uploads = parts.flatMap(([, value]) => (Buffer.isBuffer(value) ? [value] : []))
  return { ...scamReportFormSchema.parse(Object.fromEntries(parts)), uploads }
}
