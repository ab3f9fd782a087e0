import { refund, spend } from '../limits/index.js'
import { EVERYONE } from './codeLimits.js'

// A sender's own error may quote the address, and would carry it into logs and the job queue.
export class DeliveryError extends Error {
  constructor(channel, { name, code, command, responseCode }) {
    super(`Could not send ${channel}: ${[name, code, responseCode].filter(Boolean).join(' ')}`)
    this.noSuchAddress = command === 'RCPT TO' && [550, 551, 553].includes(responseCode)
    this.mayHaveArrived = name === 'TimeoutError' || code === 'ETIMEDOUT'
  }
}

export async function deliver(app, { email, phone }, { subject, text }) {
  try {
    if (email) await app.mail?.send({ to: email, subject, text })
    else await app.sms?.send({ to: phone, text })
  } catch (cause) {
    const error = new DeliveryError(email ? 'mail' : 'a text', cause)
    app.log.warn(error.message)
    throw error
  }
}

// Mails or texts a user in their language. Call it from a job, which tries again if it throws.
export async function contactUser(app, userId, compose) {
  const user = await app.db.row(
    `SELECT email, phone, language FROM users WHERE id = $1 AND status <> 'deleted'`,
    [userId]
  )
  if (!user) return
  const message = await compose(user.language)
  if (user.phone) await spend(app.db, 'texts', EVERYONE, app.settings.smsDailyLimit)
  try {
    await deliver(app, user, message)
  } catch (error) {
    if (user.phone && !error.mayHaveArrived) await refund(app.db, 'texts', EVERYONE)
    if (!error.noSuchAddress) throw error
  }
}
