const { existsSync } = require('node:fs')
const { mkdir, readFile, writeFile } = require('node:fs/promises')
const { dirname, join } = require('node:path')
const subsetFont = require('subset-font')

const TARGET = join(__dirname, '../generated/Jua-Latin.ttf')
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => index + 32))

/** Cuts the Latin letters out of Jua, whose Hangul makes it 2 MB. */
exports.writeWordmarkFont = async () => {
  if (existsSync(TARGET)) return
  const whole = await readFile(require.resolve('@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf'))
  await mkdir(dirname(TARGET), { recursive: true })
  await writeFile(TARGET, await subsetFont(whole, PRINTABLE_ASCII, { targetFormat: 'sfnt' }))
}
