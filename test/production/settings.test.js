import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import dotenv from 'dotenv'
import { camelCase } from 'es-toolkit'

import { urlOfDatabase } from '../../dev/postgres.js'
import { createDelivery } from '../../server/delivery/index.js'
import { readSettings } from '../../server/src/settings.js'
import { checkDatabase } from '../../server/src/startup.js'
import { startServerProcess } from '../support/serverProcess.js'

test('with no way to send codes, production refuses to start and says why in one line', () =>
  assert.rejects(
    startServerProcess({ databaseUrl: '', env: { SMTP_URL: '' } }),
    /exited with 1:\nSign-in codes cannot be sent\. Set SMTP_URL.*\n$/
  ))

test('a setting that is wrong or lacks its partner is named', async () => {
  for (const [environment, message] of [
    [{ PORT: 'eighty' }, /PORT/],
    [{ SMTP_URL: 'mail.example.com' }, /SMTP_URL: must look like/],
    [{ SMTP_URL: 'smtp://mail.example.com' }, /needs MAIL_FROM/],
    [{ SMS_GATEWAY_URL: 'https://sms.example.com' }, /needs SMS_REGIONS/],
    [{ SMS_GATEWAY_URL: 'https://me:100%pw@sms.example.com' }, /SMS_GATEWAY_URL: .*%25/],
    [{ TRUST_PROXY: '10.0.0.0/8, true' }, /TRUST_PROXY: must list/],
    [{ APP_FOLDER: 'distt' }, /APP_FOLDER: must be a folder/],
    [{ SMS_REGIONS: 'Japan' }, /SMS_REGIONS: must list/],
    [{ SMS_REGIONS: 'UK' }, /SMS_REGIONS: must list/]
  ]) {
    assert.throws(() => createDelivery(readSettings(environment)), message)
  }
  await assert.rejects(checkDatabase({}), /Set DATABASE_URL/)
  await assert.rejects(
    checkDatabase({ databaseUrl: 'postgres://me:p#w/1@localhost/x' }),
    /Percent-encode/
  )
  await assert.rejects(
    checkDatabase({ databaseUrl: urlOfDatabase('dialglow_test_missing') }),
    /Check DATABASE_URL.*dialglow_test_missing/
  )
})

test('.env.example is valid, and names only real settings and all that have a default', () => {
  const text = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
  const example = dotenv.parse(text.replace(/^# (?=[A-Z_]+=)/gm, ''))
  assert.deepEqual(
    Object.keys(readSettings({ ...example, APP_FOLDER: '.' })).sort(),
    Object.keys(example).map(camelCase).sort()
  )
})
