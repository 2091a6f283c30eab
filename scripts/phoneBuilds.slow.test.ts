import { execFile } from 'node:child_process'
import { cpSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join, sep } from 'node:path'
import { promisify } from 'node:util'
import { beforeAll, describe, expect, test } from 'vitest'
import { MOBILE_DIR, runExpo } from './expo'
import { fillWithSamples } from './sample/fill'
import { faultsIn, textOf } from './testing/nativeViews'
import { openSampleWorld } from './testing/sampleWorld'
import { startPhone } from './testing/startPhone'
import { filesUnder } from './webBuild'
import { removeFolder, temporaryFolder } from '../apps/server/src/testing/folders'
import { startedDataDir } from '../apps/server/src/testing/templateDatabase'
import { stopsOf } from '../e2e/support/stops'

const MAX_BYTECODE_BYTES = 6_000_000
const RELEASE = { EXPO_PUBLIC_SERVER_URL: 'https://trade.example.com' }
const EXPORT = ['export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/phones']

/** The Hermes compiler ships for x86-64 Linux but not for Arm Linux. */
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64')
const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const PLATFORMS = ['android', 'ios']
const VISITS = PLATFORMS.flatMap((platform) => ['guest', 'free', 'pro'].map((visitor) => [platform, visitor]))

// A release build takes the same two steps: it bundles without minifying, and then compiles the bundle.
describe('the Android and iOS bundles', () => {
  let bundles, world
  const start = (platform, player) =>
    startPhone(
      bundles.find((file) => file.includes(`js${sep}${platform}`)),
      world.server.url,
      player
    )

  beforeAll(async () => {
    await runExpo([...EXPORT, '--no-bytecode', '--no-minify'], RELEASE)
    bundles = filesUnder(join(MOBILE_DIR, 'dist/phones/_expo/static/js'))
    expect(bundles).toHaveLength(2)
  })
  beforeAll(async () => {
    const dataDir = await startedDataDir(temporaryFolder())
    await fillWithSamples(dataDir)
    world = await openSampleWorld(dataDir)
    return () => world.server.stop().then(() => removeFolder(dataDir))
  })

  test.each(VISITS)('start on %s, and draw every screen for %s', async (platform, visitor) => {
    const phone = await start(platform, world[visitor])
    for (const [link, ...presses] of stopsOf(world)[visitor]) {
      await phone.open(link)
      for (const name of presses) await phone.press(name)
      expect.soft([...phone.errors.splice(0), ...faultsIn(phone.shown())], [link, ...presses].join(' > ')).toEqual([])
      if (link === '/profile') expect(textOf(phone.shown())).toContain(world[visitor]?.displayName ?? 'You are a guest')
    }
  })

  test.each(PLATFORMS)('load every module on %s', async (platform) => {
    const phone = await start(platform)
    expect(textOf(phone.shown())).toContain('Bat Dragon')
    expect(phone.loadEveryModule()).toBeGreaterThan(1000)
    expect(phone.errors).toEqual([])
  })

  test.skipIf(!hasCompiler)('compile to Hermes bytecode, within their size', async () => {
    const compiler = join(MOBILE_DIR, '../../node_modules/hermes-compiler/hermesc', COMPILERS[process.platform])
    for (const bundle of bundles) {
      // The debug data goes in a source map and not in the app.
      await promisify(execFile)(compiler, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', `${bundle}.hbc`, bundle])
      expect(statSync(`${bundle}.hbc`).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES)
    }
  })
})

test('a release without a server address fails to build', async () => {
  await expect(runExpo(EXPORT, { EXPO_PUBLIC_SERVER_URL: '' })).rejects.toThrow('A release for phones needs its server.')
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
