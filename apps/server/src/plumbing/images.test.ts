import sharp from 'sharp'
import { expect, test } from 'vitest'
import { MAX_WAITING_IMAGES, reencodeImage } from './images'

test('pictures are worked on one at a time and upright, and past a short queue they are refused', async () => {
  const create = { width: 80, height: 40, channels: 3, background: 'red' }
  const onItsSide = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  let mostAtOnce = 0
  sharp.queue.on('change', () => (mostAtOnce = Math.max(mostAtOnce, ...Object.values(sharp.counters()))))

  const results = await Promise.allSettled(Array.from({ length: MAX_WAITING_IMAGES + 2 }, () => reencodeImage(onItsSide, 20)))
  expect(mostAtOnce).toBe(1)
  expect(results.filter(({ reason }) => reason)).toMatchObject([{ reason: { status: 503 } }])
  expect(await sharp(await reencodeImage(onItsSide, 20)).metadata()).toMatchObject({ width: 10, height: 20 })
})
