import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import { describe, it } from 'node:test'

const inProject = path => new URL(`../../${path}`, import.meta.url)
const read = path => readFileSync(inProject(path), 'utf8')

const manifest = read('android/app/src/main/AndroidManifest.xml')
const gradle = read('android/app/build.gradle')
const plist = read('ios/Dialglow/Info.plist')
const sceneDelegate = read('ios/Dialglow/SceneDelegate.swift')
const xcodeProject = read('ios/Dialglow.xcodeproj/project.pbxproj')

describe('the phone projects', () => {
  it('start the component that the entry points register', () => {
    const name = `"${JSON.parse(read('app.json')).name}"`
    assert.ok(read('android/app/src/main/java/app/dialglow/MainActivity.kt').includes(name))
    assert.ok(sceneDelegate.includes(`withModuleName: ${name}`))
  })

  it('start in a scene, without which iOS 27 stops an app at launch', () => {
    assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>[^<]+\.SceneDelegate</)
    assert.match(xcodeProject, /SceneDelegate\.swift in Sources \*\/,/)
  })

  it('ask for the network and notifications, and nothing else', () => {
    const asked = [...manifest.matchAll(/android\.permission\.(\w+)" \/>/g)].map(match => match[1])
    assert.deepEqual(asked, ['INTERNET', 'ACCESS_NETWORK_STATE', 'POST_NOTIFICATIONS'])
    assert.doesNotMatch(plist, /UsageDescription/)
  })

  it('open dialglow:// links', () => {
    assert.match(manifest, /android:scheme="dialglow"/)
    assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>dialglow</)
    assert.match(sceneDelegate, /RCTLinkingManager\.application/)
    assert.match(sceneDelegate, /launchOptions\[\.url\] =/)
  })

  it('keep the session out of backups', () => {
    assert.match(manifest, /android:allowBackup="false"/)
    assert.match(
      read('android/app/src/main/res/xml/data_extraction_rules.xml'),
      /exclude domain="database"/
    )
    assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/)
  })

  it('carry every font', () => {
    for (const font of readdirSync(inProject('assets/fonts'))) {
      assert.ok(plist.includes(`<string>${font}</string>`), font)
      assert.ok(xcodeProject.includes(`${font} in Resources`), font)
    }
    assert.match(plist, /MaterialDesignIcons\.ttf/)
  })

  it('never sign a release with the debug key, or let it use plain HTTP', () => {
    assert.doesNotMatch(gradle, /signingConfigs\.debug/)
    assert.match(manifest, /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/)
    assert.doesNotMatch(plist, /NSAppTransportSecurity/)
  })

  it("take the server's address from their own settings, never from the server's .env", () => {
    assert.match(gradle, /defaultEnvFile = "platform\/phone\/Release\.env"/)
    assert.match(read('ios/Podfile'), /'ENVFILE'\] = 'platform\/phone\/\$\(CONFIGURATION\)\.env'/)
    for (const build of ['Debug', 'Release']) {
      assert.deepEqual(read(`platform/phone/${build}.env`).match(/^\w+(?==)/gm), ['SERVER_URL'])
    }
  })
})
