const { join } = require('node:path')
const { build } = require('esbuild')

/** What schemas may use of zod. ESLint refuses the rest. */
exports.ZOD_NAMES = `NEVER array boolean coerce custom discriminatedUnion enum int int32 iso literal looseObject number object
  partialRecord record regexes strictObject string stringbool union uuid`.split(/\s+/)

/** The same for react-i18next. */
exports.TRANSLATION_NAMES = ['initReactI18next', 'useTranslation']

/** Each file stands in for the modules that it names. */
const LIBRARIES = {
  forms: {
    modules: ['zod', 'react-hook-form', '@hookform/resolvers/zod'],
    contents: `export { ${exports.ZOD_NAMES} } from 'zod'
      export * from 'react-hook-form'
      export * from '@hookform/resolvers/zod'`,
  },
  translation: { modules: ['react-i18next'], contents: `export { ${exports.TRANSLATION_NAMES} } from 'react-i18next'` },
  // Uniwind reads colours with it, and all our tokens are RGB.
  colors: {
    modules: ['culori'],
    contents: `import { modeRgb, useMode } from 'culori/fn'
      export { formatHex, formatHex8, interpolate, parse } from 'culori/fn'
      useMode(modeRgb)`,
  },
}

const fileOf = (name) => join(__dirname, `../generated/${name}.js`)

exports.LIBRARY_FILES = Object.fromEntries(
  Object.entries(LIBRARIES).flatMap(([name, { modules }]) => modules.map((module) => [module, fileOf(name)]))
)

/** Metro bundles all of a library, such as zod's sixty languages. esbuild keeps only what these exports need. */
exports.writeLibraries = () =>
  Promise.all(
    Object.entries(LIBRARIES).map(([name, { contents }]) =>
      build({
        stdin: { contents, resolveDir: __dirname },
        bundle: true,
        external: ['i18next', 'react', 'use-sync-external-store'],
        format: 'esm',
        minifyIdentifiers: true,
        outfile: fileOf(name),
      })
    )
  )
