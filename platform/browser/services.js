import { noop } from 'es-toolkit'

import { createSharedServices } from '../shared.js'
import { ConfirmDialog } from './ConfirmDialog.jsx'
import { DateTimeField } from './DateTimeField.jsx'
import { localNotifications, push } from './notifications.js'

// Gives a function that stops listening.
function listen(target, events, listener) {
  const controller = new AbortController()
  for (const event of events)
    target.addEventListener(event, listener, { signal: controller.signal })
  return () => controller.abort()
}

const network = {
  subscribe: listener => listen(window, ['online', 'offline'], () => listener(navigator.onLine))
}

// Hears the key of each row that another tab stores.
const otherTabs = {
  subscribe: listener => listen(window, ['storage'], ({ key }) => listener(key))
}

async function share({ title, url }) {
  if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied')
  return navigator.share({ title, url }).catch(error => {
    if (error.name !== 'AbortError') throw error
  })
}

// A browser may refuse the lock, and lets go of it whenever the tab is hidden.
function keepAwake() {
  let lock
  const hold = () => {
    if (!document.hidden) lock = navigator.wakeLock?.request().catch(noop)
  }
  hold()
  const stop = listen(document, ['visibilitychange'], hold)
  return () => {
    stop()
    lock?.then(held => held?.release())
  }
}

function applyAppearance({ theme, language }) {
  document.documentElement.lang = language
  document.documentElement.dataset.theme = theme
}

const askBeforeExit = () => listen(window, ['beforeunload'], event => event.preventDefault())

export const createBrowserServices = () => ({
  ...createSharedServices(window.location.origin),
  network,
  otherTabs,
  push,
  localNotifications,
  share,
  keepAwake,
  applyAppearance,
  askBeforeExit,
  ConfirmDialog,
  DateTimeField
})
