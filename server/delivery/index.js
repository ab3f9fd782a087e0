import { SetupError } from '../src/settings.js'
import { createSmsGateway } from './smsGateway.js'
import { createSmtpMail } from './smtp.js'

// Shorter than the app waits for an answer, so the person is told what went wrong.
const timeoutMs = 7000

export function createDelivery({ smtpUrl, mailFrom, smsGatewayUrl, smsRegions }) {
  if (!smtpUrl && !smsGatewayUrl) {
    throw new SetupError(
      'Sign-in codes cannot be sent. Set SMTP_URL with MAIL_FROM, or SMS_GATEWAY_URL with SMS_REGIONS.'
    )
  }
  if (smtpUrl && !mailFrom) {
    throw new SetupError('SMTP_URL needs MAIL_FROM, the address that mail is sent from.')
  }
  if (smsGatewayUrl && smsRegions.length === 0) {
    throw new SetupError('SMS_GATEWAY_URL needs SMS_REGIONS, the countries to text, as in JP,US.')
  }
  return {
    mail: smtpUrl && createSmtpMail({ url: smtpUrl, from: mailFrom, timeoutMs }),
    sms: smsGatewayUrl && createSmsGateway({ url: smsGatewayUrl, timeoutMs })
  }
}
