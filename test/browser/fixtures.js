import AxeBuilder from '@axe-core/playwright'
import { expect, test as playwrightTest } from '@playwright/test'

import { startServer } from '../support/server.js'
import { startServerProcess } from '../support/serverProcess.js'
import { appFolder } from './buildApp.js'
import { signedInDevice } from './signedInDevice.js'

export { expect }

export const test = playwrightTest.extend({
  // The real server with the release build, its jobs running, on a database of this test's own.
  async server({}, use) {
    const server = await startServer({ settings: { appFolder } })
    await server.app.jobs.start()
    await use(server)
    await server.close()
  },

  // Another process on the same database.
  async secondServer({ server }, use) {
    const second = await startServerProcess({
      databaseUrl: server.databaseUrl,
      env: { APP_FOLDER: appFolder }
    })
    await use(second)
    await second.close()
  },

  // Opens /app/PATH on a new device, as a listener or (given null) a guest. Other options go to
  // the browser context. An uncaught error, or one against the content policy, fails the test.
  async openApp({ browser, server }, use) {
    const devices = []
    const errors = []

    await use(async (listener, path = '', { url = server.url, prepare, ...options } = {}) => {
      const storageState = listener ? await signedInDevice(url, listener) : undefined
      const device = await browser.newContext({ baseURL: `${url}/app/`, storageState, ...options })
      devices.push(device)
      device.on('weberror', failure => errors.push(failure.error().stack))
      device.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text())
      })
      const page = await device.newPage()
      await prepare?.(page)
      await page.goto(`${url}/app/${path}`)
      return page
    })

    await Promise.all(devices.map(device => device.close()))
    expect(errors).toEqual([])
  }
})

export async function expectAccessible(page) {
  // Legacy mode spares a blank page for each run. It only loses frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
  expect(serious).toEqual([])
}
