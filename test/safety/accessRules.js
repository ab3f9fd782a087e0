// Who may call each route, stated apart from the routes themselves. A new route needs a line here.
import { randomUUID } from 'node:crypto'

import { meetupFields, programFields } from './scenes.js'

// What each kind of caller gets: 'ok', or the refusal's code. The `owner` made everything that the
// request names, and so did the `suspended` caller.
const ANYONE = {
  guest: 'ok',
  newcomer: 'ok',
  owner: 'ok',
  stranger: 'ok',
  suspended: 'ok',
  operator: 'ok'
}
const SIGNED_IN = { ...ANYONE, guest: '401 unauthorized' }
const READERS = { ...SIGNED_IN, newcomer: '403 onboarding_required' }
const WRITERS = { ...READERS, suspended: '403 suspended' }

const forbid = (rule, ...callers) => ({
  ...rule,
  ...Object.fromEntries(callers.map(caller => [caller, '403 forbidden']))
})
const OWNER_OR_OPERATOR = forbid(WRITERS, 'stranger')
const OWNER = forbid(WRITERS, 'stranger', 'operator')
const OWNER_EVEN_SUSPENDED = forbid(READERS, 'stranger', 'operator')
const OPERATORS = forbid(READERS, 'owner', 'stranger', 'suspended')

export const CALLERS = Object.keys(ANYONE)

const unique = () => randomUUID().slice(0, 8)

// Each is [rule, body]. A body may be a function of the scene.
export const ACCESS_RULES = {
  'GET /': [ANYONE],
  'GET /app': [ANYONE],
  'GET /app/*': [ANYONE],
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /artwork/:id': [ANYONE],
  'GET /auth/options': [ANYONE],
  'POST /auth/code': [ANYONE, () => ({ email: `${unique()}@example.com` })],
  'POST /auth/session': [ANYONE, scene => scene.challenge()],
  'DELETE /auth/session': [SIGNED_IN],

  'GET /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],
  'POST /me/guidelines': [SIGNED_IN],
  'PUT /me/language': [SIGNED_IN, { language: 'ja' }],
  'PUT /me/handle': [WRITERS, () => ({ handle: `new_${unique()}` })],
  'PUT /me/device': [READERS, () => ({ pushToken: unique(), platform: 'ios' })],
  'GET /me/notification-settings': [READERS],
  'PATCH /me/notification-settings': [READERS, {}],
  'GET /me/posts': [READERS],
  'GET /me/follows': [READERS],
  'GET /me/requests': [READERS],
  'GET /me/meetups': [READERS],
  'GET /me/hidden-seats': [READERS],
  'GET /notifications': [READERS],
  'POST /notifications/read': [READERS],

  'GET /artwork': [READERS],
  'GET /programs': [READERS],
  'POST /programs': [WRITERS, programFields],
  'GET /programs/:id': [READERS],
  'PATCH /programs/:id': [OWNER_OR_OPERATOR, { dayNote: 'Sundays' }],
  'PUT /programs/:id/follow': [WRITERS],
  'DELETE /programs/:id/follow': [WRITERS],
  'POST /requests': [WRITERS, () => ({ name: unique() })],

  'GET /programs/:id/episodes': [READERS],
  'POST /programs/:id/episodes': [WRITERS, { airDate: '2026-01-03' }],
  'GET /episodes/:id': [READERS],
  'PATCH /episodes/:id': [OWNER_OR_OPERATOR, { title: 'The goat' }],
  'GET /episodes/:id/heatmap': [READERS],
  'GET /episodes/:id/highlights': [READERS],
  'GET /episodes/:id/posts': [READERS],
  'POST /episodes/:id/posts': [WRITERS, { text: 'Hello' }],
  'DELETE /posts/:id': [OWNER_EVEN_SUSPENDED],
  'PUT /posts/:id/reactions/:emojiKey': [WRITERS],
  'DELETE /posts/:id/reactions/:emojiKey': [WRITERS],
  'POST /polls/:id/vote': [WRITERS, { optionIndex: 0 }],
  'POST /polls/:id/close': [OWNER],

  'GET /programs/:id/meetups': [READERS],
  'POST /programs/:id/meetups': [WRITERS, meetupFields],
  'GET /meetups/:id': [READERS],
  'PATCH /meetups/:id': [OWNER, { title: 'Brunch' }],
  'POST /meetups/:id/join': [WRITERS],
  'POST /meetups/:id/leave': [READERS],
  'POST /meetups/:id/cancel': [OWNER_OR_OPERATOR],
  'GET /meetups/:id/attendees': [OWNER_EVEN_SUSPENDED],
  'DELETE /meetups/:id/attendees/:userId': [OWNER],

  'GET /users/:id': [READERS],
  'GET /me/blocks': [READERS],
  'PUT /me/blocks/:userId': [READERS],
  'DELETE /me/blocks/:userId': [READERS],
  'POST /reports': [
    READERS,
    scene => ({ targetType: 'user', targetId: scene.bystander.id, reason: 'spam' })
  ],

  'GET /moderation/summary': [OPERATORS],
  'GET /moderation/reports': [OPERATORS],
  'GET /moderation/reports/:id': [OPERATORS],
  'POST /moderation/reports/:id/dismiss': [OPERATORS],
  'POST /moderation/reports/:id/remove': [OPERATORS],
  'POST /moderation/reports/:id/suspend': [OPERATORS, { reason: 'Spam' }],
  'GET /moderation/requests': [OPERATORS],
  'GET /moderation/requests/:id': [OPERATORS],
  'GET /moderation/requests/:id/notes': [OPERATORS],
  'POST /moderation/requests/:id/approve': [OPERATORS, { genre: 'talk' }],
  'POST /moderation/requests/:id/reject': [OPERATORS, { reason: 'Not a program' }],
  'POST /moderation/episodes/:id/remove': [OPERATORS],
  'GET /moderation/suspensions': [OPERATORS],
  'POST /moderation/suspensions/:id/lift': [OPERATORS],
  'GET /moderation/log': [OPERATORS],
  'POST /moderation/log/:id/restore': [OPERATORS]
}
