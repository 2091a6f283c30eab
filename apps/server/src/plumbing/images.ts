import { MAX_IMAGE_PIXELS } from '@pet-trade/core'
import fastq from 'fastq'
import sharp from 'sharp'
import { Refusal, serverIsBusy } from '#server/http/errors'

// Only the formats that phones take pictures in. SVG in particular is a program, not a picture.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`) })
// No upload comes twice, and the cache would keep each one decoded.
sharp.cache(false)
sharp.concurrency(1)

export const MAX_WAITING_IMAGES = 24
const MAX_SECONDS = 10

export const IMAGE_TYPE = 'image/webp'

export const imageUrlOf = (imageId: string | null): string | null => imageId && `/api/images/${imageId}`

const reencode = async ({ upload, maxSide }: { upload: Buffer; maxSide: number }): Promise<Buffer> =>
  sharp(upload, { limitInputPixels: MAX_IMAGE_PIXELS })
    .timeout({ seconds: MAX_SECONDS })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    // Half the default effort takes half the time, for files 4% larger.
    .webp({ effort: 2 })
    .toBuffer()

/** One at a time: a picture can take hundreds of megabytes, and one of the four threads that also compress every reply. */
const pictures = fastq.promise(reencode, 1)

const refusalFor = ({ message }: Error): Refusal => {
  if (message.includes('pixel limit'))
    return new Refusal(413, 'image_too_large', `That picture is larger than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`)
  if (message.includes('timeout')) return new Refusal(413, 'image_too_large', 'That picture took too long. Choose a smaller one.')
  return new Refusal(400, 'not_an_image', 'That file is not a picture. Choose a JPEG, PNG or WebP image.')
}

/** Re-encodes an upload within `maxSide` pixels, which drops its location and other metadata. */
export const reencodeImage = async (upload: Buffer, maxSide: number): Promise<Buffer> => {
  if (pictures.length() >= MAX_WAITING_IMAGES) throw serverIsBusy()
  return pictures.push({ upload, maxSide }).catch((error: Error) => Promise.reject(refusalFor(error)))
}
