import assert from 'node:assert/strict'
import { it } from 'node:test'

import { buildServer } from '../../server/src/app.js'
import { notify } from '../../server/src/notifications/index.js'
import { createApiClient } from '../../src/services/apiClient.js'
import { clientFor } from '../../test/support/client.js'
import { createDatabase } from '../../test/support/database.js'
import { runJobs } from '../../test/support/jobs.js'
import { seedAccounts } from '../seed/accounts.js'
import { createLocalPush } from './app.js'
import { createPushStandIn } from './server.js'

it('carries a push to the device that registered its token, in its owner’s language', async t => {
  const { databaseUrl, drop } = await createDatabase()
  const { push, routes } = createPushStandIn()
  const app = await buildServer({ databaseUrl, push })
  t.after(() => app.close().then(drop))
  const baseUrl = await app.register(routes).listen({ host: '127.0.0.1', port: 0 })

  const [{ id, token }] = await seedAccounts(app.db, [{ language: 'ja' }])
  const device = createLocalPush({ api: createApiClient({ baseUrl }), everyMs: 50 })
  await clientFor(baseUrl, token).put('/me/device', {
    pushToken: await device.getToken(),
    platform: 'web'
  })
  await notify(app.db, { userIds: [id], type: 'report_reviewed' })
  await runJobs(app)

  const { body, data } = await new Promise(resolve => t.after(device.onMessage(resolve)))
  assert.deepEqual([body, data.type], ['通報の確認が終わりました。', 'report_reviewed'])
})
