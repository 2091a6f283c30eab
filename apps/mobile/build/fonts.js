const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const subsetFont = require('subset-font')

const SOURCE = join(__dirname, '../src')
const TARGET = join(__dirname, '../generated')
const ICONS = '@react-native-vector-icons/ionicons'
const PRETENDARD = 'pretendard-std/dist/public/static/PretendardStd'

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index))
const ASCII = range(0x20, 0x7e)
const LATIN_AND_PUNCTUATION = ASCII + range(0xa0, 0x17f) + range(0x2010, 0x2027)

const readSource = async () => {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  return (await Promise.all(files.map((file) => readFile(join(SOURCE, file), 'utf8')))).join('')
}

/** The code point of every quoted word that names an icon, filled and in outline. */
const iconsIn = (source) => {
  const codes = require(`${ICONS}/glyphmaps/Ionicons.json`)
  const names = Array.from(source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g), ([name]) => [name, `${name}-outline`]).flat()
  return Object.fromEntries(Object.entries(codes).filter(([name]) => names.includes(name)))
}

const writeSubset = async (name, font, characters) =>
  writeFile(join(TARGET, name), await subsetFont(await readFile(require.resolve(font)), characters, { targetFormat: 'sfnt' }))

/** Jua's Hangul makes it 2 MB, so every platform gets its Latin letters. Browsers get only what the app uses of the others too. */
exports.writeFonts = async () => {
  const source = await readSource()
  const text = [...new Set(LATIN_AND_PUNCTUATION + source)].join('')
  const icons = iconsIn(source)
  await mkdir(TARGET, { recursive: true })
  await writeSubset('Jua-Latin.ttf', '@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf', ASCII)
  await writeSubset('Pretendard-Regular.otf', `${PRETENDARD}-Regular.otf`, text)
  await writeSubset('Pretendard-SemiBold.otf', `${PRETENDARD}-SemiBold.otf`, text)
  await writeSubset('Ionicons.ttf', `${ICONS}/fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(icons)))
  await writeFile(join(TARGET, 'Ionicons.json'), JSON.stringify(icons))
}
