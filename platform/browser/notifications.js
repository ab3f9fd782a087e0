import { noop } from 'es-toolkit'

import { createPushService } from '../../src/services/pushService.js'

// Browsers on phones show notifications only through a service worker, which the app doesn't have.
const available = 'Notification' in window && !/Android|iPhone/.test(navigator.userAgent)

async function getPermission() {
  if (!available) return 'unavailable'
  return Notification.permission === 'default' ? 'undecided' : Notification.permission
}

export const push = createPushService({
  getPermission,
  requestPermission: () => Notification.requestPermission().then(getPermission)
})

const shown = new Map()
let hearPress = noop

function dismiss(id) {
  shown.get(id)?.close()
  shown.delete(id)
}

export const localNotifications = {
  async show({ id, title, body, data }) {
    const notification = new Notification(title, { body, tag: id, silent: true })
    notification.onclick = () => {
      window.focus()
      hearPress(data)
    }
    shown.set(id, notification)
  },
  dismiss,
  dismissAll: () => [...shown.keys()].forEach(dismiss),
  onPress(listener) {
    hearPress = listener
    return () => (hearPress = noop)
  }
}
