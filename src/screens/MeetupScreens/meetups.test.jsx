import notifee, { AuthorizationStatus } from '@notifee/react-native'
import { screen } from '@testing-library/react-native'

import { fill, pickDate, press, renderApp } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'
import { VENUE, hostMeetup, hoursFromNow } from '../../../test/support/meetups.js'

function community() {
  const backend = createMemoryBackend()
  const program = backend.insert('programs', {
    name: 'Midnight Mailbag',
    genre: 'talk',
    timeZone: 'UTC'
  })
  const [host, ann, ben] = ['kim', 'ann', 'ben'].map(handle => {
    const { token, user } = backend.addListener({ handle })
    const post = (path, body) => backend.api.request({ method: 'POST', path, body, token })
    return { token, user, post }
  })
  return { backend, program, host, ann, ben }
}

test('planning a meetup says all that is wrong at once, and keeps what was typed', async () => {
  const { backend, program, host } = community()
  await renderApp({ backend, listener: host, path: `programs/${program.id}/meetups/new` })
  await fill('Title', 'Toast and letters')
  await fill('Area', '渋谷区神南２－２－１')
  await fill('Capacity', '51')
  await pickDate('Date', hoursFromNow(-48).slice(0, 10))
  await press('Create meetup')
  for (const problem of [/street address/, /24 hours from now/, /from 2 to 50/, /^Confirm the/]) {
    expect(screen.getByText(problem)).toBeOnTheScreen()
  }

  await fill('Area', '渋谷')
  await press('One seat fewer')
  await pickDate('Date', hoursFromNow(96).slice(0, 10))
  await press(/read the safety guidelines/, 'checkbox')
  const endRefusal = backend.refuse(/^POST/, 429)
  await press('Create meetup')
  endRefusal()
  await press('Create meetup')
  expect(await screen.findByText('1 of 50 going')).toBeOnTheScreen()
  expect(backend.all('meetups')).toMatchObject([{ title: 'Toast and letters', area: '渋谷' }])
})

test('the venue shows only while you are going, and only the first join asks about notifications', async () => {
  const { DENIED, NOT_DETERMINED } = AuthorizationStatus
  notifee.getNotificationSettings.mockImplementation(async () => ({
    authorizationStatus: notifee.requestPermission.mock.lastCall ? DENIED : NOT_DETERMINED
  }))
  const { backend, program, host, ann } = community()
  const { id } = await hostMeetup(host, program.id)
  await renderApp({ backend, listener: ann, path: `meetups/${id}` })
  expect(notifee.requestPermission).not.toHaveBeenCalled()

  await press('Join')
  expect(await screen.findByText(VENUE)).toBeOnTheScreen()
  await press('Leave')
  await press('Give up my seat')
  expect(screen.queryByText(VENUE)).toBeNull()
  await press('Join')
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
})

test('losing the last seat to someone else says so, and the button turns to Full', async () => {
  const { backend, program, host, ann, ben } = community()
  const { id, path } = await hostMeetup(host, program.id, { capacity: 2 })
  await renderApp({ backend, listener: ann, path: `meetups/${id}` })
  await screen.findByText('1 seat left')
  await ben.post(`${path}/join`)
  await press('Join')
  expect(screen.getByText('Someone just took the last seat.')).toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled()
})

test('a seat at a meetup that you reported can be given up from My meetups', async () => {
  const { backend, program, host, ann } = community()
  const { id } = await hostMeetup(host, program.id, { guests: [ann] })
  backend.insert('reports', { reporterId: ann.user.id, targetId: id })
  await renderApp({ backend, listener: ann, path: 'me/meetups' })
  await press('Leave')
  await press('Give up my seat')
  expect(screen.queryByText(/you still have a seat/)).toBeNull()
  expect(backend.all('attendances').map(({ status }) => status)).toEqual(['going', 'left'])
})
