import { randomInt, randomUUID } from 'node:crypto'

import { CODE_LENGTH, CODE_MINUTES, parsePhone } from '@dialglow/rules/accounts'
import { problem } from '@dialglow/rules/problems'

import { invalid, unavailable } from '../http/errors.js'
import { refund, spend } from '../limits/index.js'
import { codeLimits } from './codeLimits.js'
import { codeMessage } from './codeMessage.js'
import { deliver } from './contact.js'
import { hashCode, sha256 } from './hash.js'

const NO_CHANNEL = problem('channel_unavailable', 'This server cannot send codes that way.')
const UNDELIVERABLE = problem('undeliverable', 'Mail cannot be delivered to this address.')

function reachableAddress({ mail, sms, settings }, input) {
  if (input.email) {
    if (!mail) throw invalid('email', NO_CHANNEL)
    return { email: input.email }
  }
  if (!sms) throw invalid('phone', NO_CHANNEL)
  const { number, country } = parsePhone(input)
  if (!settings.smsRegions.includes(country)) {
    const regions = settings.smsRegions.join(', ')
    throw invalid('phone', problem('sms_region', `Texts go only to ${regions}.`, { regions }))
  }
  return { phone: number }
}

// Users are never read here, so neither the reply nor its timing tells whether an account exists.
export async function sendCode(app, input, ip) {
  const address = reachableAddress(app, input)
  const limits = codeLimits(address, ip, app.settings)
  const challengeId = randomUUID()
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

  await app.db.transaction(async tx => {
    for (const { kind, subject, max } of limits) await spend(tx, kind, subject, max)
    await tx.query(
      `INSERT INTO sign_in_codes (challenge_hash, code_hash, email, phone, language, expires_at)
       VALUES ($1, $2, $3, $4, $5, now() + interval '${CODE_MINUTES} minutes')`,
      [
        sha256(challengeId),
        hashCode(challengeId, code),
        address.email,
        address.phone,
        input.language
      ]
    )
  })

  try {
    await deliver(app, address, codeMessage(code, input))
  } catch (error) {
    if (error.noSuchAddress) throw invalid('email', UNDELIVERABLE)
    // Our outage must not lock a person out. A send that may have gone out still counts against
    // the wider limits, which guard the inbox and the bill.
    const refunds = error.mayHaveArrived ? limits.slice(0, 1) : limits
    for (const { kind, subject } of refunds) await refund(app.db, kind, subject)
    throw unavailable('delivery_failed', 'We could not send your code. Try again in a minute.')
  }
  return challengeId
}
