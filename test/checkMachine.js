// Runs first, so that a missing PostgreSQL or Chromium is one line, not a failure for each test.
import { runEntry } from '../server/src/startup.js'
import { launchOptions } from './browser/chromium.js'
import { createDatabase } from './support/database.js'

await runEntry(async () => {
  launchOptions()
  const { drop } = await createDatabase()
  await drop()
})
