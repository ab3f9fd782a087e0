const WINDOW_SECONDS = { minute: 60, hour: 3600, day: 86_400 }

const limit = (max, per, message) => ({ max, per, seconds: WINDOW_SECONDS[per], message })
const daily = (max, things) =>
  limit(max, 'day', `That makes ${max} ${things} in a day, which is the limit. Try again later.`)
const codes = max => limit(max, 'hour', 'That is a lot of codes. Wait a while, then ask again.')

export const LIMITS = {
  posts: limit(10, 'minute', 'You are posting quickly. Take a breath and try again in a moment.'),
  reactions: limit(120, 'minute', 'You are reacting quickly. Try again in a moment.'),
  programs: daily(3, 'new programs'),
  episodes: daily(30, 'new episodes'),
  requests: daily(5, 'requests'),
  reports: daily(30, 'reports'),
  blocks: daily(200, 'blocks'),
  meetups: daily(5, 'new meetups'),
  // Each change holds a handle for a month, so one account could otherwise hold thousands.
  handles: daily(10, 'handle changes'),
  codesForAddressFromIp: codes(5),
  codesForAddress: codes(20),
  codesFromIp: codes(300),
  // The deployment sets this maximum.
  texts: limit(undefined, 'day', 'No more texts can be sent today. Try again later.')
}
