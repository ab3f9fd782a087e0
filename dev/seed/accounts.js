import { randomUUID } from 'node:crypto'

import { handleKey } from '@dialglow/rules/accounts'
import { chunk } from 'es-toolkit'

import { sha256 } from '../../server/src/accounts/hash.js'
import { newToken } from '../../server/src/accounts/sessions.js'

function withDefaults(given) {
  const { onboarded = true, ...fields } = typeof given === 'string' ? { handle: given } : given
  const id = fields.id ?? randomUUID()
  const tag = id.slice(-12)
  return {
    ...fields,
    id,
    handle: onboarded ? (fields.handle ?? `fan_${tag}`) : null,
    email: fields.email ?? (fields.phone ? null : `${tag}@example.com`),
    language: fields.language ?? 'en',
    role: fields.role ?? 'listener',
    status: fields.status ?? 'active',
    token: newToken()
  }
}

// Makes signed-in accounts from a count, or from a list of handles or of
// { id, handle, email, phone, language, role, status, suspensionReason, createdAt, onboarded }.
export async function seedAccounts(db, countOrList) {
  const wanted = Array.isArray(countOrList) ? countOrList : Array(countOrList).fill({})
  const accounts = wanted.map(withDefaults)
  for (const batch of chunk(accounts, 5000)) {
    const records = batch.map(({ token, ...account }) => ({
      ...account,
      key: account.handle && handleKey(account.handle),
      hash: sha256(token).toString('hex')
    }))
    await db.query(
      `WITH given AS (
         SELECT * FROM json_to_recordset($1) AS account (id uuid, email text, phone text,
           handle text, key text, language text, role text, status text, hash text,
           "suspensionReason" text, "createdAt" timestamptz)
       ), created AS (
         INSERT INTO users (id, email, phone, handle, handle_key, language, role, status,
           suspension_reason, created_at, guidelines_accepted_at)
         SELECT id, email, phone, handle, key, language, role, status, "suspensionReason", joined,
           CASE WHEN handle IS NOT NULL THEN joined END
         FROM given, coalesce("createdAt", now()) joined
       )
       INSERT INTO sessions (user_id, token_hash) SELECT id, decode(hash, 'hex') FROM given`,
      [JSON.stringify(records)]
    )
  }
  return accounts
}
