// Jest has no styles and a browser takes any CSS, so only this test sees what a phone makes of the app's classes.
import { mkdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join, relative } from 'node:path'
import ts from 'typescript'
import { beforeAll, expect, test } from 'vitest'
import { MOBILE_DIR } from './expo'
import { filesUnder } from './webBuild'

const require = createRequire(join(MOBILE_DIR, 'package.json'))
const CSS_ENTRY = 'src/styles/global.css'
const STYLE_TYPES = readFileSync(
  join(require.resolve('react-native/package.json'), '../Libraries/StyleSheet/StyleSheetTypes.d.ts'),
  'utf8'
)

/** Runs Uniwind's Metro transformer on the app's CSS, and then the module that it writes. */
const compileFor = async (platform) => {
  const fromHere = (file) => relative(process.cwd(), join(MOBILE_DIR, file))
  mkdirSync(fromHere('generated'), { recursive: true })
  const config = require('uniwind/metro').withUniwindConfig(require('expo/metro-config').getDefaultConfig(MOBILE_DIR), {
    cssEntryFile: fromHere(CSS_ENTRY),
    dtsFile: fromHere('generated/uniwind.d.ts'),
  })
  const options = { platform, type: 'module', dev: false, minify: false }
  const { output } = await require(config.transformerPath).transform(
    config.transformer,
    MOBILE_DIR,
    CSS_ENTRY,
    Buffer.from(''),
    options
  )
  let build
  const uniwind = { Uniwind: { __reinit: (styles) => (build = styles) } }
  new Function('__d', output[0].data.code)((factory) => factory({}, () => uniwind, null, null, {}, {}, []))
  return build({})
}

let compiled
beforeAll(async () => void (compiled = await compileFor('android')))

const isClassList = (node) => {
  if (ts.isBinaryExpression(node.parent) && node.parent.operatorToken.getText().endsWith('==')) return false
  const owner = ts.findAncestor(
    node,
    (above) => ts.isJsxAttribute(above) || ts.isCallExpression(above) || ts.isElementAccessExpression(above)
  )
  const name = (owner?.name ?? owner?.expression)?.getText() ?? ''
  return /^cn$|lassName$/.test(name) || /(^| )(bg|text|border|font|rounded)-(?!outline)/.test(node.text)
}

const classesIn = (file) => {
  const found = []
  const visit = (node) => {
    if ((ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) && isClassList(node)) found.push(...node.text.split(/\s+/))
    ts.forEachChild(node, visit)
  }
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true))
  return found.filter((name) => name && !name.startsWith('web:'))
}

/** A style must be one of React Native's, and where that has a list of keywords, the value must be among them. */
const isNativeStyle = ([property, valueOf]) => {
  if (property.startsWith('--')) return true
  // A phone has no style for one side's border, and draws it solid.
  if (/^border\w+Style$/.test(property)) return valueOf(compiled.vars) === 'solid'
  const type = new RegExp(`^ +${property}\\?:([^;]+);`, 'm').exec(STYLE_TYPES)?.[1]
  return type !== undefined && (!/^(\s|\||'[\w -]+'|undefined)+$/.test(type) || type.includes(`'${valueOf(compiled.vars)}'`))
}

const reachesPhones = (name) => compiled.stylesheet[name]?.every(({ entries }) => entries.every(isNativeStyle)) ?? false

test('a phone drops none of the classes in use', () => {
  const files = filesUnder(join(MOBILE_DIR, 'src')).filter((file) => /(?<!\.web|\.test|wording)\.tsx?$/.test(file))
  const uses = files.flatMap((file) => classesIn(file).map((name) => [name, relative(MOBILE_DIR, file)]))

  expect(uses.length).toBeGreaterThan(1000)
  expect(uses.filter(([name]) => !reachesPhones(name)).map((use) => use.join(' in '))).toEqual([])
})

// Tailwind compiles the last two because the app's source has them as plain words.
test.each(['bg-no-such-token', 'web:contain-strict', 'table', 'fixed'])('%s is seen to be dropped', (name) => {
  expect(reachesPhones(name)).toBe(false)
})
