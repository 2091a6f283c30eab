import { MAX_IMAGE_PIXELS } from '@pet-trade/core'
import sharp from 'sharp'
import { Refusal } from '#server/http/errors'

// Only the formats that phones take pictures in. SVG in particular is a program, not a picture.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`) })

export const IMAGE_TYPE = 'image/webp'

export const imageUrlOf = (imageId: string | null): string | null => imageId && `/api/images/${imageId}`

/** Re-encodes an upload within `maxSide` pixels, which drops its location and other metadata. */
export const reencodeImage = (upload: Buffer, maxSide: number): Promise<Buffer> =>
  Promise.resolve()
    .then(() =>
      sharp(upload, { limitInputPixels: MAX_IMAGE_PIXELS })
        .autoOrient()
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        // Half the default effort takes half the time, for files 4% larger.
        .webp({ effort: 2 })
        .toBuffer()
    )
    .catch((error: Error) => {
      throw error.message.includes('pixel limit')
        ? new Refusal(413, 'image_too_large', `That picture is larger than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`)
        : new Refusal(400, 'not_an_image', 'That file is not a picture. Choose a JPEG, PNG or WebP image.')
    })
