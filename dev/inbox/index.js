import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { notFound } from '../../server/src/http/errors.js'
import { PAGE_ROUTE } from '../../server/src/http/schemas.js'
import { inboxPage } from './page.js'

const KEPT = 100
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]']
const styles = readFileSync(join(import.meta.dirname, 'inbox.css'))

// Stands in for both mail and SMS: messages go to the terminal and to /dev/inbox.
export function createInbox(print = console.log) {
  let messages = []

  async function send({ to, subject, text }) {
    messages = [{ to, subject, text, sentAt: new Date() }, ...messages].slice(0, KEPT)
    print(`\n${subject ? 'Mail' : 'Text'} to ${to}: ${subject ?? text}`)
  }

  async function routes(app) {
    app.get('/dev/inbox.css', PAGE_ROUTE, (_, reply) => reply.type('text/css').send(styles))
    app.get('/dev/inbox', PAGE_ROUTE, async (request, reply) => {
      // Another site could point a name of its own at this machine and read the codes.
      if (!LOOPBACK_NAMES.includes(request.headers.host?.replace(/:\d+$/, ''))) throw notFound()
      return reply.type('text/html; charset=utf-8').send(inboxPage(messages))
    })
  }

  return { sender: { send }, routes }
}
