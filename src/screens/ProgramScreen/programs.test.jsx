import { fireEvent, screen, within } from '@testing-library/react-native'

import { fill, pick, pickDate, press, renderApp, settle } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'

const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString()

function withProgram({ mine } = {}) {
  const backend = createMemoryBackend()
  const listener = backend.addListener()
  const program = backend.insert('programs', {
    name: 'Midnight Mailbag',
    genre: 'comedy',
    dayNote: 'Saturdays',
    timeZone: 'Asia/Tokyo',
    creatorId: mine ? listener.user.id : null
  })
  return {
    backend,
    listener,
    program,
    address: `programs/${program.id}`,
    open: (path, options) => renderApp({ backend, listener, path, ...options }),
    addEpisode: fields =>
      backend.insert('episodes', { programId: program.id, airDate: '2026-01-10', ...fields })
  }
}

test('a search leads to a program, and an empty one to creating or requesting it', async () => {
  await withProgram().open('search')
  await fill('Search programs', 'Owl Hours')
  for (const offer of ['Create it', 'Request it']) {
    await press(offer)
    expect(screen.getByLabelText('Program name')).toHaveDisplayValue('Owl Hours')
    await press('Back')
  }

  await fill('Search programs', 'malibag')
  await press('Comedy · Saturdays')
  expect(await screen.findByText('No episodes yet')).toBeVisible()
})

test('a program with a similar name and a late-night slot can be created after a warning', async () => {
  const { backend, open } = withProgram()
  await open('programs/new?name=Midnight%20Mailbag%20Extra')
  await press(/Weekly slot/, 'switch')
  await press('Create program')
  for (const error of ['Choose a genre.', 'Choose at least one day.', 'Please fill this in.']) {
    expect(screen.getByText(error)).toBeVisible()
  }

  await pick('Genre', 'talk')
  await press('Saturday', 'checkbox')
  await pickDate('Start time', '01:00')
  await fill('Length in minutes', '３０')
  await press('Create program')
  expect(screen.getByText('A similar program exists')).toBeVisible()
  await press('Create anyway')

  expect(await screen.findByText('Talk · Sat night, 1:00')).toBeVisible()
  expect(backend.all('programs')[1].slot).toEqual({
    weekdays: [6],
    startTime: '25:00',
    durationMinutes: 30
  })
})

test('the warning about a program that you reported says why it has no link', async () => {
  const { backend, listener, program, open } = withProgram()
  backend.insert('reports', { reporterId: listener.user.id, targetId: program.id })
  await open('programs/new?name=midnight%20mailbag')
  await pick('Genre', 'talk')
  await press('Create program')

  expect(screen.getByText(/because you reported it/)).toBeVisible()
  expect(screen.queryByRole('button', { name: /Midnight Mailbag|anyway/ })).toBeNull()
  await press('Keep editing')
  expect(screen.getByLabelText('Program name')).toHaveDisplayValue('midnight mailbag')
})

test('a follow shows before the server answers, and is put back with a reason if refused', async () => {
  const { backend, address, open } = withProgram()
  const { services } = await open(address)
  jest.spyOn(services.push, 'getPermission').mockResolvedValue('undecided')
  const askPermission = jest.spyOn(services.push, 'requestPermission')
  const answer = backend.delay(/PUT .*follow/)
  const relent = backend.refuse(/PUT .*follow/, 403)

  await press('Follow')
  expect(screen.getByText('1 follower')).toBeVisible()
  answer()
  await settle()
  expect(screen.getByText('0 followers')).toBeVisible()
  expect(screen.getByText(/account is suspended/)).toBeOnTheScreen()
  expect(askPermission).not.toHaveBeenCalled()

  relent()
  await press('Follow')
  expect(screen.getByRole('button', { name: 'Following' })).toBeVisible()
  expect(backend.all('follows')).toHaveLength(1)
  expect(askPermission).toHaveBeenCalledTimes(1)
})

test('a new episode starts at the usual time, and a taken date leads to its timeline', async () => {
  const { address, open, addEpisode, backend } = withProgram()
  addEpisode({ startTime: '25:00' })
  await open(address)
  await press('Add episode')
  await pickDate('Air date', '2026-01-10')
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Saturday night, 25:00/)

  await press('Add episode')
  await press('Open that episode')
  expect(await screen.findByLabelText('Your post')).toBeVisible()
  expect(backend.all('episodes')).toHaveLength(1)
})

test('an episode entered for the wrong night can be corrected', async () => {
  const { backend, open, addEpisode } = withProgram({ mine: true })
  await open(`episodes/${addEpisode({ startTime: '28:30' }).id}/edit`)
  await press(/Saturday, early at 4:30/, 'radio')
  await fill('Title', 'Dawn special')
  await press('Save')

  expect(await screen.findByLabelText('Your post')).toBeVisible()
  expect(backend.all('episodes')).toMatchObject([
    { title: 'Dawn special', startTime: '04:30', startAt: '2026-01-09T19:30:00.000Z' }
  ])
})

test('anyone can share a program or listen along, but not edit it', async () => {
  const { address, open, addEpisode } = withProgram()
  addEpisode({ title: 'Goats', startAt: minutesAgo(600) })
  const share = jest.fn(async () => {})
  await open(address, { services: { share } })

  await press('More')
  expect(screen.getByRole('menuitem', { name: 'Report program' })).toBeVisible()
  expect(screen.queryByRole('menuitem', { name: 'Edit program' })).toBeNull()
  await press('Share program', 'menuitem')
  expect(share.mock.lastCall[0].url).toContain(address)

  await press('Listen along: Goats')
  expect(await screen.findByRole('button', { name: 'Stop listening along' })).toBeVisible()
})

test('the row of an episode that is on air offers Listen along too', async () => {
  const { address, open, addEpisode } = withProgram()
  addEpisode({ title: 'Goats', startAt: minutesAgo(10) })
  await open(address)
  expect(await screen.findByText('On air')).toBeVisible()

  await press('Listen along: Goats')
  expect(await screen.findByRole('button', { name: 'Back to live' })).toBeVisible()
})

test('a show that is on air is one tap from Home', async () => {
  const { open, addEpisode } = withProgram()
  addEpisode({ startAt: minutesAgo(10) })
  await open()
  await press('On air')
  expect(await screen.findByLabelText('Your post')).toBeVisible()
})

test('Home and a program open from the device when the server does not answer', async () => {
  const { address, open, addEpisode } = withProgram()
  addEpisode({ title: 'Goats' })
  const { quit } = await open(address)
  await screen.findByText('Goats')
  await quit()

  await open(undefined, {
    services: { api: { request: () => Promise.reject(new Error('Tunnel')) } }
  })
  expect(within(await screen.findByLabelText('New')).getByText('Midnight Mailbag')).toBeVisible()
  expect(screen.getByText(/You’re offline/)).toBeVisible()
  fireEvent.press(screen.getAllByText('Midnight Mailbag')[0])
  expect(await screen.findByText('Goats')).toBeVisible()
})
