import { act, fireEvent, screen } from '@testing-library/react-native'

import { fill, press, renderApp, settle } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'

function withBen() {
  const backend = createMemoryBackend()
  return { backend, ben: backend.addListener({ handle: 'ben_baking' }).user }
}

test('a report needs a reason, keeps its note through a failure, and can block too', async () => {
  const { backend, ben } = withBen()
  await renderApp({ backend, path: `users/${ben.id}` })
  await press(/^Report/)
  expect(screen.getByText('ben_baking')).toBeVisible()

  await fill('Note (optional)', 'He followed me home')
  await press('Send report')
  expect(screen.getByText('Choose what’s wrong.')).toBeVisible()

  await press(/Danger/, 'radio')
  expect(screen.getByText(/call your local emergency number/)).toBeVisible()
  await press('Block them too', 'checkbox')

  const recover = backend.refuse(/POST \/reports/, 429, { retryAfter: 3600 })
  await press('Send report')
  expect(screen.getByText(/in an hour/)).toBeVisible()
  expect(screen.getByDisplayValue('He followed me home')).toBeVisible()

  recover()
  await press('Send report')
  expect(await screen.findByText(/We’ll tell you once it’s been reviewed/)).toBeOnTheScreen()
  expect(backend.all('reports')).toMatchObject([
    { targetId: ben.id, reason: 'danger', note: 'He followed me home' }
  ])
  expect(backend.all('blocks')).toMatchObject([{ blockedId: ben.id }])
})

test('a reported program closes and leaves Home, also while the live link is down', async () => {
  const backend = createMemoryBackend()
  const program = backend.insert('programs', { name: 'Pirate Hour' })
  backend.insert('programs', { name: 'Extra Time' })
  backend.emitter.setUp(false)
  await renderApp({ backend, path: `programs/${program.id}` })

  await press('More')
  await press('Report program', 'menuitem')
  await press(/Spam/, 'radio')
  await press('Send report')

  expect(await screen.findAllByText('Extra Time')).not.toHaveLength(0)
  expect(screen.queryAllByText('Pirate Hour')).toHaveLength(0)
})

test('Block works before the profile has loaded, and can be undone', async () => {
  const { backend, ben } = withBen()
  const release = backend.delay(/GET \/users/)
  await renderApp({ backend, path: `users/${ben.id}` })

  await press(/^Block/)
  expect(backend.all('blocks')).toHaveLength(1)
  await press('Undo')
  expect(backend.all('blocks')).toHaveLength(0)
  await act(async () => release())
})

test('a block that did not reach the server says so', async () => {
  const { backend, ben } = withBen()
  backend.fail(/PUT \/me\/blocks/)
  await renderApp({ backend, path: `users/${ben.id}` })

  await press(/^Block/)
  expect(screen.getByText(/connection/)).toBeOnTheScreen()
  expect(screen.queryByText(/You blocked/)).toBeNull()
})

test('the list of blocked users recovers from a failure, and Unblock empties it', async () => {
  const { backend, ben } = withBen()
  const listener = backend.addListener()
  backend.insert('blocks', { blockerId: listener.user.id, blockedId: ben.id })
  const recover = backend.refuse(/GET \/me\/blocks/, 500)
  await renderApp({ backend, listener, path: 'me/blocked' })
  expect(await screen.findByText('That didn’t load')).toBeVisible()

  recover()
  await press('Retry')
  await press('Unblock ben_baking')
  fireEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1))
  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible()
})

test('an account is deleted only for its own handle, however that is typed', async () => {
  const backend = createMemoryBackend()
  const listener = backend.addListener({ handle: 'Night_Owl' })
  await renderApp({ backend, listener, path: 'me/delete' })

  await fill('Type your handle to confirm', 'night')
  await press('Delete my account')
  expect(screen.getByText('Type Night_Owl to confirm.')).toBeVisible()
  expect(listener.user.status).toBe('active')

  await fill('Type your handle to confirm', ' ＠ｎｉｇｈｔ＿ｏｗｌ ')
  await press('Delete my account')
  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible()
  expect(listener.user.status).toBe('deleted')
})

test('a suspended listener is told before filling in a request, and can still report and leave', async () => {
  const { backend, ben } = withBen()
  const listener = backend.addListener({ status: 'suspended', suspensionReason: 'Spam' })
  await renderApp({ backend, listener, path: `report/user/${ben.id}` })
  expect(await screen.findByRole('button', { name: 'Send report' })).toBeEnabled()

  await press('Back')
  await press('My Page', 'tab')
  await press('Delete account')
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled()

  await press('Back')
  await press('My requests')
  await press('Request a program')
  expect(screen.getByText(/so you can read but not do this/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled()
})

test('a link to moderator mode opens nothing of it for a listener', async () => {
  const { backend } = await renderApp({ path: 'moderator' })
  await settle()
  expect(screen.queryByText('Moderator mode')).toBeNull()
  expect(backend.calls.map(({ path }) => path)).toContain('/programs')
  expect(backend.calls.filter(({ path }) => path.startsWith('/moderation'))).toEqual([])
})
