const { Buffer } = require('node:buffer')
const { createHash } = require('node:crypto')
const { mkdir, readFile, rm, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const sharp = require('sharp')

const TARGET = join(__dirname, '../generated/itemArt')
const INDEX = join(TARGET, 'index.js')
/** In pixels. */
const [MAIN_SIDE, EMBLEM_SIDE, EDGE] = [168, 96, 4]

const words = (name) => require(`../src/features/items/art/words/${name}.json`)
const mains = [
  ...['species', 'things', 'vehicles'].flatMap((name) => Object.keys(words(name))),
  ...Object.values(words('fallbacks')),
]
const PICTURES = [
  ...[...new Set([...mains, ...Object.keys(words('themes'))])].map((emoji) => ({ emoji, color: '' })),
  ...words('tints').emoji.flatMap((emoji) => Object.keys(words('tints').colors).map((color) => ({ emoji, color }))),
].map((picture) => ({ ...picture, side: mains.includes(picture.emoji) ? MAIN_SIDE : EMBLEM_SIDE }))

/** Paints the picture's middle grey in the colour. Its shadows and highlights stay. */
const tinted = async (image, color) => {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  const pixels = Array.from({ length: data.length / 4 }, (_, at) => data.subarray(at * 4, at * 4 + 4))
  const greyOf = (pixel) => 0.3 * pixel[0] + 0.59 * pixel[1] + 0.11 * pixel[2]
  const greys = Float32Array.from(
    pixels.filter((pixel) => pixel[3] > 127),
    greyOf
  ).sort()
  const middle = greys[greys.length >> 1]
  const channels = Buffer.from(color.slice(1), 'hex')
  for (const pixel of pixels) {
    const grey = greyOf(pixel)
    pixel.set(channels.map((channel) => (grey < middle ? (channel * grey) / middle : Math.min(channel + grey - middle, 255))))
  }
  return sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } })
}

/** Gives the picture a white edge like a sticker's, so that a dark pet shows on a dark tile. */
const edged = async (image, side) => {
  const picture = await image.extend({ top: EDGE, bottom: EDGE, left: EDGE, right: EDGE, background: '#fff0' }).png().toBuffer()
  const spread = await sharp(picture)
    .extractChannel('alpha')
    .blur(EDGE / 2)
    .png()
    .toBuffer()
  const outline = await sharp(spread).linear(6, -50).toColourspace('b-w').png().toBuffer()
  const white = sharp({ create: { width: side, height: side, channels: 3, background: '#fff' } })
  return sharp(await white.joinChannel(outline).png().toBuffer()).composite([{ input: picture }])
}

/** Saves an image, and returns its line of the index. */
const save = async (name, file, image, alphaQuality) => {
  await image.webp({ quality: 75, alphaQuality }).toFile(join(TARGET, `${file}.webp`))
  return `  '${name}': () => require('./${file}.webp'),\n`
}

const writePicture = async ({ emoji, color, side }) => {
  const code = [...emoji].map((point) => point.codePointAt(0).toString(16)).join('-')
  const image = sharp(require.resolve(`@lobehub/fluent-emoji-3d/assets/${code}.webp`)).resize(side - 2 * EDGE)
  return save(emoji + color, code + color.replace('#', '_'), await edged(color ? await tinted(image, color) : image, side), 30)
}

const ring = (stroke, more = '') => `<circle r="41" fill="none" stroke="${stroke}" ${more}/>`
const arc = (hue) => ring(`hsl(${hue} 95% 60%)`, `stroke-dasharray="5 300" transform="rotate(${hue})"`)
const RAINBOW = `<g stroke-width="7">${Array.from({ length: 72 }, (_, step) => arc(step * 5)).join('')}</g>`
const HALOS = {
  neon: `<g filter="url(#glow)"><circle r="41" fill="#4dff7c" opacity=".25"/>${ring('#1fe85a', 'stroke-width="9"')}</g>${ring('#eafff0', 'stroke-width="2.5"')}`,
  mega: `<g filter="url(#glow)">${RAINBOW}</g>${RAINBOW}`,
}

const writeHalo = ([name, shapes]) => {
  const glow = '<filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="3.5"/></filter>'
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${glow}${shapes}</svg>`
  return save(name, name, sharp(Buffer.from(svg)).resize(MAIN_SIDE), 100)
}

/** Shrinks and tints the Fluent Emoji (Microsoft, MIT) that the word tables name, and lists them for Metro. */
exports.writeItemArt = async () => {
  const recipe = (await readFile(module.filename, 'utf8')) + JSON.stringify(PICTURES)
  const stamp = `// ${createHash('sha256').update(recipe).digest('hex')}\n`
  if ((await readFile(INDEX, 'utf8').catch(() => '')).startsWith(stamp)) return
  await rm(TARGET, { recursive: true, force: true })
  await mkdir(TARGET, { recursive: true })
  const lines = await Promise.all([...PICTURES.map(writePicture), ...Object.entries(HALOS).map(writeHalo)])
  await writeFile(INDEX, `${stamp}module.exports = {\n${lines.join('')}}\n`)
}
