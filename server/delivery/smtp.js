import { withTimeout } from 'es-toolkit'
import nodemailer from 'nodemailer'

export function createSmtpMail({ url, from, timeoutMs }) {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs
  })
  return {
    // The timeouts above free the socket; this one also bounds a server that answers in a trickle.
    send: ({ to, subject, text }) =>
      withTimeout(() => transport.sendMail({ from, to: { address: to }, subject, text }), timeoutMs)
  }
}
