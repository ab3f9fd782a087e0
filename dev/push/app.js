import { createPushService } from '../../src/services/pushService.js'

// A PushService with a made-up token, which collects what the dev server pushed to it. Permission
// is still the system's, through `base`.
export function createLocalPush({ base, api, everyMs = 3000 }) {
  const pushToken = `local-${Math.random().toString(36).slice(2)}`

  return createPushService({
    ...base,
    getToken: async () => pushToken,
    onMessage(listener) {
      const timer = setInterval(async () => {
        const path = `/dev/push/${pushToken}`
        const answer = await api.request({ method: 'GET', path }).catch(() => null)
        if (answer?.status === 200) answer.body.forEach(message => listener(message))
      }, everyMs)
      return () => clearInterval(timer)
    }
  })
}
