import { TimeoutError, withTimeout } from 'es-toolkit'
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
    async send({ to, subject, text }) {
      const message = { from, to: { address: to }, subject, text }
      // The timeouts above free the socket. This one also bounds a server that answers in a trickle.
      await withTimeout(() => transport.sendMail(message), timeoutMs).catch(error => {
        throw error instanceof TimeoutError ? new DOMException('No answer', 'TimeoutError') : error
      })
    }
  }
}
