import { config as readDotEnv } from 'dotenv'
import which from 'which'

import { SetupError } from '../../server/src/settings.js'

readDotEnv({ quiet: true })

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' }

export function launchOptions() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES
  const executablePath = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.')
  }
  return { executablePath }
}
