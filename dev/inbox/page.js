import { escape } from 'es-toolkit'

const messageHtml = ({ to, subject = 'Text message', text, sentAt }) => `
  <article>
    <small>To ${escape(to)} · ${sentAt.toLocaleTimeString()}</small>
    <h2>${escape(subject)}</h2>
    <p>${escape(text.trim()).replace(/\d{4} \d{4}/, '<mark>$&</mark>')}</p>
  </article>`

const EMPTY = '<p>Nothing yet. Ask for a sign-in code in <a href="/app/">the app</a>.</p>'

export const inboxPage = messages => `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Dialglow inbox</title>
  <link rel="stylesheet" href="/dev/inbox.css" />
  <header><h1>Dialglow inbox</h1><a href="/dev/inbox">Check again</a></header>
  <main>${messages.map(messageHtml).join('') || EMPTY}</main>
</html>`
