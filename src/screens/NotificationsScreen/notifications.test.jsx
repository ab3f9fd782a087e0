import { NOTIFICATION_TYPES } from '@dialglow/rules/notifications'
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'
import { act, screen } from '@testing-library/react-native'

import { push } from '../../../platform/phone/notifications.js'
import { press, renderApp, settle } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'
import { notify } from '../../../test/memory/routes/notifications.js'
import { setMutedWords } from '../../store/settings/index.js'
import { destinationOf } from './destinations.js'

const [[hearSystemEvent]] = notifee.onForegroundEvent.mock.calls

const REPLY = {
  type: 'reply',
  episodeId: 'episode',
  postId: 'post',
  postText: 'He kept the ＧＯＡＴ',
  handles: ['cab_42'],
  peopleCount: 1
}
const REJECTION = { type: 'request_rejected', requestName: 'Static Hour' }
const IN_BACKGROUND = {
  subscribe(listener) {
    listener(false)
    return () => {}
  }
}

const permit = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus })
const alerts = () => notifee.displayNotification.mock.calls.map(([alert]) => alert)
const tab = () => screen.getByRole('tab', { name: /^Notifications/, includeHiddenElements: true })

async function start(options) {
  const app = await renderApp(options)
  await screen.findAllByRole('tab', { includeHiddenElements: true })
  async function arrive(fields) {
    const notification = await act(async () => notify(app.backend, app.listener.user.id, fields))
    await settle()
    return notification
  }
  return { ...app, arrive }
}

beforeEach(() => permit(AuthorizationStatus.AUTHORIZED))

test('a notification alerts unless its screen is open, and a press on it leads there', async () => {
  const { arrive } = await start()
  await arrive(REJECTION)
  expect(tab()).toHaveAccessibleName('Notifications, 1 unread')
  expect(alerts()).toMatchObject([{ title: 'We couldn’t add “Static Hour”' }])

  await act(() => hearSystemEvent({ type: EventType.PRESS, detail: { notification: alerts()[0] } }))
  expect(await screen.findByRole('heading', { name: 'My requests' })).toBeOnTheScreen()
  await arrive(REJECTION)
  expect(alerts()).toHaveLength(1)
  await press('Back')
  expect(tab()).toHaveAccessibleName('Notifications')
})

test('a group that grows stays one row and one alert, and a muted reply is neither', async () => {
  const { arrive, store } = await start()
  await act(async () => store.dispatch(setMutedWords(['goat'])))
  const group = await arrive({ ...REPLY, type: 'reaction', emojiKey: 'laugh' })
  await arrive({ ...group, handles: ['ann', 'cab_42'], peopleCount: 1200, quiet: true })
  await arrive(REPLY)
  expect(alerts()).toHaveLength(1)

  await press('Notifications, 1 unread', 'tab')
  expect(await screen.findByText('ann and 1,199 others reacted to your post')).toBeOnTheScreen()
  expect(screen.queryByText(/replied/)).toBeNull()
})

test('a reply gives nothing away to someone who is listening along', async () => {
  const backend = createMemoryBackend()
  const { id: episodeId } = backend.insert('episodes', {
    programId: backend.insert('programs', { name: 'Night Owls' }).id,
    airDate: '2026-03-07',
    startAt: '2026-03-07T16:00:00.000Z',
    durationMinutes: 120
  })
  const { arrive } = await start({
    backend,
    path: `episodes/${episodeId}?along=true`,
    services: { foreground: IN_BACKGROUND }
  })
  await arrive({ ...REPLY, episodeId })
  expect(alerts()).toMatchObject([{ body: 'You’ll see it at its moment of the show.' }])

  await act(() => hearSystemEvent({ type: EventType.PRESS, detail: { notification: alerts()[0] } }))
  await settle()
  expect(screen.getByText('What comes after 0:00 stays hidden')).toBeOnTheScreen()
})

test('a block on another device clears the badge and the system’s list', async () => {
  const {
    arrive,
    backend,
    listener: { user }
  } = await start()
  await arrive(REPLY)
  backend.table(`notifications of ${user.id}`).clear()
  user.view += 1
  notifee.cancelDisplayedNotifications.mockClear()
  await act(async () => backend.emitter.toUser(user.id, 'account:changed', { view: user.view }))
  await settle()
  expect(tab()).toHaveAccessibleName('Notifications')
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled()
  await arrive(REJECTION)
  expect(tab()).toHaveAccessibleName('Notifications, 1 unread')
})

test('a push service’s token is registered, and its message alerts while the link is down', async () => {
  const onMessage = jest.fn(() => () => {})
  const services = { push: { ...push, getToken: async () => 'token-1', onMessage } }
  const { arrive, backend } = await start({ services })
  await act(async () => backend.emitter.setUp(false))
  await settle()
  expect(backend.all('devices')).toMatchObject([{ pushToken: 'token-1', platform: 'ios' }])

  const { id } = await arrive(REPLY)
  await act(() => onMessage.mock.lastCall[0]({ data: { id } }))
  expect(alerts()).toMatchObject([{ title: 'cab_42 replied to you', body: REPLY.postText }])
})

test('with permission denied the badge still counts, and My Page has a hint', async () => {
  permit(AuthorizationStatus.DENIED)
  const { arrive } = await start()
  await arrive(REPLY)
  expect(alerts()).toEqual([])
  expect(tab()).toHaveAccessibleName('Notifications, 1 unread')
  await press('My Page', 'tab')
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
})

test('a setting switches at once, and back if the server cannot be reached', async () => {
  const { backend } = await start({ path: 'me/notifications' })
  const replies = () => screen.getByRole('switch', { name: /Replies/ })
  const answer = backend.delay(/^PATCH/)
  backend.fail(/^PATCH/)
  await press(/Replies/, 'switch')
  expect(replies()).not.toBeChecked()
  answer()
  await settle()
  expect(replies()).toBeChecked()
})

test.each(['en', 'ja'])('every type of notification is put into words in %s', async language => {
  const { arrive } = await start({ settings: { language } })
  const facts = { programName: 'Mailbag', requestName: 'Static', handles: ['ann'], count: 2 }
  const meetup = {
    meetupTitle: 'Tea',
    meetupStartsAt: '2030-03-02T10:00:00Z',
    meetupTimeZone: 'Pacific/Chatham'
  }
  for (const type of NOTIFICATION_TYPES) {
    const post = ['reply', 'reaction'].includes(type) && REPLY
    await arrive({ ...facts, ...post, ...(type.startsWith('meetup') && meetup), type })
  }
  const words = alerts().map(({ title, body }) => `${title} ${body}`)
  expect(new Set(words).size).toBe(NOTIFICATION_TYPES.length)
  expect(words.join()).not.toMatch(/notifications\.|\{\{|null/)
  expect(words.join()).toMatch(/23:45.(Chatham|チャタム)/)
})

test('each notification leads to its own post, meetup or program', () => {
  const program = { programId: 'p' }
  expect(destinationOf(REPLY)).toEqual(['Episode', { episodeId: 'episode', postId: 'post' }])
  expect(destinationOf({ ...program, meetupId: 'm' })).toEqual(['Meetup', { meetupId: 'm' }])
  expect(destinationOf({ ...program, type: 'meetup_cancelled' })).toEqual(['Meetups', program])
  expect(destinationOf({ ...program, type: 'request_approved' })).toEqual(['Program', program])
})
