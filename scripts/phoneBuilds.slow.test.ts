import { cpSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { MOBILE_DIR, runExpo } from './expo'
import { loadPhoneBundle } from './testing/loadPhoneBundle'
import { filesUnder } from './webBuild'

const MAX_BYTECODE_BYTES = 6_000_000
const RELEASE = { EXPO_PUBLIC_SERVER_URL: 'https://trade.example.com' }
/** The Hermes compiler ships for x86-64 Linux but not for Arm Linux. */
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64')

const exportBundles = async (...options) => {
  const folder = join(MOBILE_DIR, 'dist/phones')
  await runExpo(['export', '-p', 'android', '-p', 'ios', '--output-dir', folder, ...options], RELEASE)
  const bundles = filesUnder(join(folder, '_expo/static/js')).filter((file) => !file.endsWith('.map'))
  expect(bundles).toHaveLength(2)
  return bundles
}

test('every module of the Android and iOS bundles loads', async () => {
  for (const bundle of await exportBundles('--no-bytecode')) {
    const { modules, errors } = loadPhoneBundle(bundle)
    expect(errors).toEqual([])
    expect(modules).toBeGreaterThan(1000)
  }
})

test.skipIf(!hasCompiler)('both compile to Hermes bytecode, within their size', async () => {
  // As in a release build, where the debug data goes in a source map and not in the app.
  for (const bundle of await exportBundles('--source-maps')) expect(statSync(bundle).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES)
})

test('a release without a server address fails to build', async () => {
  const args = ['export', '-p', 'android', '--output-dir', join(MOBILE_DIR, 'dist/phones')]
  await expect(runExpo(args, { EXPO_PUBLIC_SERVER_URL: '' })).rejects.toThrow('expo export failed')
})

/** Generates a platform's native project, and reads some files of it. */
const prebuilt = async (platform, ...files) => {
  // Prebuild edits package.json, so it runs on a copy.
  const project = join(MOBILE_DIR, '.expo/prebuild')
  rmSync(project, { recursive: true, force: true })
  mkdirSync(project, { recursive: true })
  for (const name of ['package.json', 'app.config.js', 'assets', 'build'])
    cpSync(join(MOBILE_DIR, name), join(project, name), { recursive: true })
  const template = join(MOBILE_DIR, '../../node_modules/expo/template.tgz')
  await runExpo(['prebuild', project, '--platform', platform, '--no-install', '--template', template], {
    ...RELEASE,
    EXPO_NO_GIT_STATUS: '1',
  })
  const texts = files.map((file) => readFileSync(join(project, platform, file), 'utf8'))
  rmSync(project, { recursive: true })
  return texts
}

test("prebuild's iOS project starts by a scene, and writes a source map in a release", async () => {
  const [settings, plist, delegate] = await prebuilt(
    'ios',
    'PetTrade.xcodeproj/project.pbxproj',
    'PetTrade/Info.plist',
    'PetTrade/AppDelegate.swift'
  )
  expect(plist).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/)
  expect(delegate).toContain('ExpoReactNativeFactoryProvider')
  const mapped = [...settings.matchAll(/SOURCEMAP_FILE = [^]*?name = (\w+);/g)].map(([, configuration]) => configuration)
  expect(new Set(mapped)).toEqual(new Set(['Release']))
})

test("prebuild's Android manifest asks for reminders and nothing that records", async () => {
  const [manifest] = await prebuilt('android', 'app/src/main/AndroidManifest.xml')
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g)].map(
    ([, name]) => name
  )
  expect(asked).toEqual(expect.arrayContaining(['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED']))
  expect(asked.filter((name) => /RECORD_AUDIO|CAMERA|LOCATION|SYSTEM_ALERT_WINDOW/.test(name))).toEqual([])
  expect(manifest).toContain('android:scheme="pettrade"')
  expect(manifest).toMatch(/autoVerify="true"[^]*android:host="trade.example.com" android:path="\/android-sign-in"/)
})
