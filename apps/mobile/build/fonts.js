const { mkdir, readFile, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const subsetFont = require('subset-font')

const TARGET = join(__dirname, '../generated')
const PRETENDARD = 'pretendard-std/dist/public/static/PretendardStd'

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index))
const ASCII = range(0x20, 0x7e)
const LATIN_AND_SIGNS = ASCII + range(0xa0, 0x17f) + range(0x2010, 0x2027) + '←↑→↓↔⇄−≈≤≥▲▼★☆✓♥€'

const writeSubset = async (name, font, characters) =>
  writeFile(join(TARGET, name), await subsetFont(await readFile(require.resolve(font)), characters, { targetFormat: 'sfnt' }))

/** Cuts the fonts down to Latin letters: Jua's Hangul alone is 2 MB. Other scripts show in the system's font. */
exports.writeFonts = async () => {
  await mkdir(TARGET, { recursive: true })
  await writeSubset('Jua-Latin.ttf', '@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf', ASCII)
  await writeSubset('Pretendard-Regular.otf', `${PRETENDARD}-Regular.otf`, LATIN_AND_SIGNS)
  await writeSubset('Pretendard-SemiBold.otf', `${PRETENDARD}-SemiBold.otf`, LATIN_AND_SIGNS)
}
