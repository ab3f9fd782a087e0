import { screen } from '@testing-library/react-native'

import { fill, pick, press, renderApp } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'

async function backendWhereSomeonePosted(path, body) {
  const backend = createMemoryBackend()
  await backend.api.request({ method: 'POST', path, body, token: backend.addListener().token })
  return backend
}

test('asking for a program that exists leads to it', async () => {
  const backend = await backendWhereSomeonePosted('/programs', { name: 'Owl Hour', genre: 'talk' })
  await renderApp({ backend, path: 'requests/new?name=owlhour' })
  await press('Send request')
  expect(await screen.findByText('This program already exists')).toBeOnTheScreen()
  await press(/Owl Hour/)
  expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen()
  expect(backend.all('program_requests')).toEqual([])
})

test('a request that cannot be sent keeps what was typed, and then joins the open one', async () => {
  const backend = await backendWhereSomeonePosted('/requests', { name: 'Owl Hour' })
  await renderApp({ backend, path: 'requests/new?name=owlhour' })
  await fill('Note', 'Fridays at two')
  const recover = backend.fail(/POST \/requests/)
  await press('Send request')
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
  recover()
  await press('Send request')
  expect(await screen.findByText(/2 listeners want this one/)).toBeOnTheScreen()
  expect(backend.all('request_votes').at(-1).note).toBe('Fridays at two')
})

test('an operator is told when another has just settled the request', async () => {
  const backend = await backendWhereSomeonePosted('/requests', { name: 'Owl Hour' })
  const listener = backend.addListener({ role: 'operator' })
  await renderApp({ backend, listener, path: 'moderator/requests' })
  await press('Approve: Owl Hour')
  await pick('Genre', 'talk')
  backend.all('program_requests')[0].status = 'rejected'
  await press('Approve and create')
  expect(await screen.findByText('This request has already been settled.')).toBeOnTheScreen()
  expect(backend.all('programs')).toEqual([])
})

test('artwork that matches the name is offered, and can be turned down', async () => {
  const backend = createMemoryBackend()
  backend.insert('artwork', { nameNormalized: 'owlhour' })
  await renderApp({ backend, path: 'programs/new?name=Owl%20Hour' })
  await press(/Use this artwork/, 'switch')
  await pick('Genre', 'talk')
  await press('Create program')
  expect(backend.calls.find(call => call.method === 'POST').body.useArtwork).toBe(false)
})
