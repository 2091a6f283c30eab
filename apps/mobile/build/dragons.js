const { existsSync, mkdirSync } = require('node:fs')
const { join } = require('node:path')
const sharp = require('sharp')
const accentWords = require('../src/features/items/art/accentWords.json')

const FOLDER = join(__dirname, '../generated')
const DRAGON = require.resolve('@lobehub/fluent-emoji-3d/assets/1f409.webp')
/** The average grey level of the green original, out of 255. */
const DRAGON_LEVEL = 165

const writeDragon = async (accent) => {
  const target = join(FOLDER, `dragon-${accent.slice(1)}.webp`)
  if (existsSync(target)) return
  const [level] = await sharp({ create: { width: 1, height: 1, channels: 3, background: accent } })
    .greyscale()
    .raw()
    .toBuffer()
  const shaded = await sharp(DRAGON)
    .modulate({ brightness: level / DRAGON_LEVEL })
    .png()
    .toBuffer()
  await sharp(shaded).tint(accent).webp().toFile(target)
}

/** Tints the dragon emoji in each accent colour. */
exports.writeDragons = async () => {
  mkdirSync(FOLDER, { recursive: true })
  await Promise.all(Object.keys(accentWords).map(writeDragon))
}
