import { once } from 'node:events'
import { createServer } from 'node:net'

import { REGIONS } from '@dialglow/rules/accounts'

import { buildServer } from '../server/src/app.js'
import { openDatabase } from '../server/src/db/index.js'
import { explainListenError, runEntry, serve } from '../server/src/startup.js'
import { createInbox } from './inbox/index.js'
import { liveApp } from './liveApp.js'
import { dropDatabase, ensureDatabase } from './postgres.js'
import { createPushStandIn } from './push/server.js'
import { ensureOnAir, SAMPLE_LOGINS, seedCommunity } from './seed/community.js'

const DATABASE = 'dialglow_dev'
// Anyone who reaches the inbox can sign in as anyone, so HOST is not honoured here.
const host = '127.0.0.1'
const startEmpty = process.argv.includes('--empty')

// Checked first, so that a second start cannot empty the database under a running one.
async function checkPort(port) {
  const probe = createServer().listen(port, host)
  await once(probe, 'listening').catch(explainListenError)
  probe.close()
}

async function addSamples(databaseUrl) {
  const db = openDatabase(databaseUrl)
  if (!(await db.row('SELECT FROM users UNION SELECT FROM programs'))) {
    console.log('Adding the sample community…')
    await seedCommunity(db)
  }
  await ensureOnAir(db)
  const present = await db.rows('SELECT email, role FROM users WHERE email = ANY($1)', [
    SAMPLE_LOGINS.map(login => login.email)
  ])
  await db.close()
  return present
}

await runEntry(async ({ port, contactEmail = 'help@example.com', ...settings }) => {
  await checkPort(port)
  if (startEmpty) await dropDatabase(DATABASE)
  const databaseUrl = await ensureDatabase(DATABASE)

  const inbox = createInbox()
  const pushStandIn = createPushStandIn()
  const app = await buildServer({
    databaseUrl,
    mail: inbox.sender,
    sms: inbox.sender,
    push: pushStandIn.push,
    browserApp: liveApp,
    settings: { ...settings, contactEmail, smsRegions: REGIONS, publicUrl: undefined }
  })
  await app.register(inbox.routes)
  await app.register(pushStandIn.routes)

  const logins = startEmpty ? [] : await addSamples(databaseUrl)
  const address = (await serve(app, { host, port })).replace(host, 'localhost')

  console.log(`\nDialglow is on the air at ${address}\n`)
  console.log('Sign in with any mail address or phone number.')
  console.log(`The code appears here, and at ${address}/dev/inbox\n`)
  for (const { email, role } of logins) console.log(`  ${email} is a sample ${role}`)
})
