// The PushService interface. Dialglow uses no push vendor, so by default there is no token and
// nothing arrives. A deployment that has one gives its own `getToken` and `onMessage`.
//
//   requestPermission(), getPermission()  'granted', 'denied', 'undecided' or 'unavailable'
//   openSettings()                        optional: opens the system's notification settings
//   getToken()                            what the server's `push.send` is given, or null
//   onMessage(listener)                   hears each { title, body, data }; returns how to stop
export const createPushService = parts => ({
  getToken: async () => null,
  onMessage: () => () => {},
  ...parts
})
