const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const subsetFont = require('subset-font')

const [SOURCE, TARGET] = [join(__dirname, '../src'), join(__dirname, '../generated')]
const PRETENDARD = 'pretendard-std/dist/public/static/PretendardStd'
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons'

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index))
const ASCII = range(0x20, 0x7e)
const LATIN_AND_SIGNS = ASCII + range(0xa0, 0x17f) + range(0x2010, 0x2027) + '←↑→↓↔⇄−≈≤≥▲▼★☆✓♥€'
/** Those that are on by default, and tabular figures. */
const FEATURES = ['calt', 'ccmp', 'clig', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum']

const writeSubset = async (name, font, characters) => {
  const options = { targetFormat: 'sfnt', keepFeatures: FEATURES }
  await writeFile(join(TARGET, name), await subsetFont(await readFile(require.resolve(font)), characters, options))
}

/** Stands in for `@expo/vector-icons/Ionicons`. */
exports.ICON_SET = join(TARGET, 'Ionicons.js')

/** Keeps the icons whose names stand whole in the app's source, as Tailwind does with classes. */
const writeIconSet = async () => {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  const source = await Promise.all(files.map((file) => readFile(join(SOURCE, file), 'utf8')))
  const quoted = new Set(source.join('').split(/['"`]/))
  const used = Object.entries(require(`${VECTOR_ICONS}/glyphmaps/Ionicons.json`)).filter(([name]) => quoted.has(name))
  await writeSubset('Ionicons.ttf', `${VECTOR_ICONS}/Fonts/Ionicons.ttf`, String.fromCodePoint(...used.map(([, code]) => code)))
  await writeFile(
    exports.ICON_SET,
    `import createIconSet from '@expo/vector-icons/createIconSet'
    export default createIconSet(${JSON.stringify(Object.fromEntries(used))}, 'ionicons', require('./Ionicons.ttf'))`
  )
}

/** Cuts the fonts down to Latin letters: Jua's Hangul alone is 2 MB. Other scripts show in the system's font. */
exports.writeFonts = async () => {
  await mkdir(TARGET, { recursive: true })
  await writeSubset('Jua-Latin.ttf', '@expo-google-fonts/jua/400Regular/Jua_400Regular.ttf', ASCII)
  await writeSubset('Pretendard-Regular.otf', `${PRETENDARD}-Regular.otf`, LATIN_AND_SIGNS)
  await writeSubset('Pretendard-SemiBold.otf', `${PRETENDARD}-SemiBold.otf`, LATIN_AND_SIGNS)
  await writeIconSet()
}
