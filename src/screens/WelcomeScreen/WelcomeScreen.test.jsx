import { screen } from '@testing-library/react-native'

import { fill, pick, press, renderApp } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'

const lastCode = backend => backend.all('outbox').at(-1).text
const fullWidth = text => text.replace(/\d/g, digit => '０１２３４５６７８９'[digit])

async function askForCode(email) {
  await press('Continue with email')
  await fill('Email address', email)
  await press('Send code')
}

async function startAsReturning(options) {
  const app = await renderApp({ listener: null, ...options })
  app.backend.addListener({ email: 'ann@example.com' })
  await askForCode('ann@example.com')
  return app
}

test('a newcomer signs in, accepts the guidelines, picks a free handle and reaches Home', async () => {
  const { backend } = await renderApp({ listener: null })
  backend.addListener({ handle: 'nightbaker' })

  await askForCode('nobody')
  expect(screen.getByText('Enter an address such as name@example.com.')).toBeVisible()
  await fill('Email address', ' New@Example.com')
  await press('Send code')
  expect(screen.getByText(/We sent a code to new@example.com/)).toBeVisible()

  await fill(
    '8-digit code',
    lastCode(backend).replace(/\d/, digit => 9 - digit)
  )
  expect(await screen.findByText(/That code is wrong/)).toBeVisible()
  await fill('8-digit code', fullWidth(lastCode(backend)))
  await press('I agree to the guidelines')

  await fill('Handle', 'NightBaker')
  await press('Start listening')
  expect(screen.getByText('That handle is taken. Try another.')).toBeVisible()
  await fill('Handle', 'ねむれない羊')
  await press('Start listening')
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test('only the channels that the server has are offered', async () => {
  const backend = createMemoryBackend()
  backend.insert('options', { channels: ['phone'] })
  await renderApp({ backend, listener: null })
  await screen.findByText('Continue with phone')
  expect(screen.queryByText('Continue with email')).toBeNull()

  await press('Continue with phone')
  await pick('Country', 'GB')
  await fill('Phone number', '07400 123456')
  await press('Send code')
  expect(screen.getByText(/We sent a code to \+44 7400 123456/)).toBeVisible()
})

test('the code step and the link that led there survive the app being killed', async () => {
  const { backend, quit } = await startAsReturning({ path: 'me/muted-words' })
  await quit()

  await renderApp({ backend, listener: null })
  await fill('8-digit code', lastCode(backend))
  expect(await screen.findByText('Nothing is muted')).toBeVisible()
  await press('Back')
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test('a code can be sent again, and going back gives the address to correct', async () => {
  const { backend } = await startAsReturning()
  await press('Back')
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ann@example.com')
  await press('Send code')
  await press('Send a new code')
  expect(backend.all('outbox')).toHaveLength(3)
  await fill('8-digit code', lastCode(backend))
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible()
})

test('a guest who can’t reach the server is told so, and can try again', async () => {
  const backend = createMemoryBackend()
  const recover = backend.fail(/./)
  await renderApp({ backend, listener: null })
  expect(await screen.findByText('Can’t reach Dialglow')).toBeVisible()
  recover()
  await press('Retry')
  expect(await screen.findByText('Continue with email')).toBeVisible()
})

test('a link opened on a session that has ended leads to sign-in, and then on to its place', async () => {
  const backend = createMemoryBackend()
  const listener = backend.addListener({ email: 'ann@example.com' })
  backend.table('sessions').clear()
  await renderApp({ backend, listener, path: 'me/muted-words' })
  expect(await screen.findByText(/You’ve been signed out/)).toBeVisible()

  await askForCode('ann@example.com')
  await fill('8-digit code', lastCode(backend))
  expect(await screen.findByText('Nothing is muted')).toBeVisible()
})

test('a newcomer who doesn’t want to go on can delete the account', async () => {
  const backend = createMemoryBackend()
  await renderApp({
    backend,
    listener: backend.addListener({ handle: null, guidelinesAcceptedAt: null })
  })
  await press('More')
  await press('Delete account', 'menuitem')
  await press('Delete')
  expect(await screen.findByText('Continue with email')).toBeVisible()
  expect(backend.all('users').filter(user => user.status === 'active')).toEqual([])
})
