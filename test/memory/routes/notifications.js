import {
  KIND_OF_TYPE,
  NOTIFICATION_KINDS,
  deviceInput,
  notificationSettingsInput,
  readMarksInput
} from '@dialglow/rules/notifications'

const NULLABLE = `readAt programId episodeId postId meetupId requestId programName airDate episodeTitle
  postText emojiKey meetupTitle meetupStartsAt meetupTimeZone requestName requestReason`

const BLANK = {
  ...Object.fromEntries(NULLABLE.split(/\s+/).map(field => [field, null])),
  quiet: false,
  handles: [],
  peopleCount: 0,
  count: 0,
  countCapped: false
}

const settingsOf = ({ table }, userId) => ({
  ...Object.fromEntries(NOTIFICATION_KINDS.map(kind => [kind, true])),
  ...table('notification_settings').get(userId)
})

// Stores a notification as its reader sees it, and sends it live. Giving an `id` again renews it.
export function notify(backend, userId, fields) {
  if (!settingsOf(backend, userId)[KIND_OF_TYPE[fields.type]]) return undefined
  backend.table(`notifications of ${userId}`).delete(fields.id)
  const notification = backend.insert(`notifications of ${userId}`, { ...BLANK, ...fields })
  backend.emitter.toUser(userId, 'notification:new', notification)
  return notification
}

export function notificationRoutes(backend) {
  const { route, table, all } = backend
  const access = 'reader'
  const inboxOf = user => all(`notifications of ${user.id}`).reverse()

  route('GET /notifications', { access }, ({ user, query }) => ({
    items: inboxOf(user).filter(({ readAt }) => !(query.unread && readAt)),
    next: null
  }))

  route('POST /notifications/read', { access, body: readMarksInput }, ({ user, body: { ids } }) => {
    const marked = inboxOf(user).filter(({ id }) => !ids || ids.includes(id))
    for (const notification of marked) notification.readAt ??= new Date().toISOString()
  })

  route('GET /me/notification-settings', { access }, ({ user }) => settingsOf(backend, user.id))

  route(
    'PATCH /me/notification-settings',
    { access, body: notificationSettingsInput },
    ({ user, body }) => {
      table('notification_settings').set(user.id, { ...settingsOf(backend, user.id), ...body })
      return settingsOf(backend, user.id)
    }
  )

  route('PUT /me/device', { access, body: deviceInput }, ({ user, token, body }) => {
    table('devices').set(token, { userId: user.id, ...body })
  })
}
