import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import NetInfo from '@react-native-community/netinfo'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler, Linking, Platform, Share } from 'react-native'

import { fill, pickDate, press, renderApp, settle } from '../test/app/renderApp.jsx'
import { createMemoryBackend } from '../test/memory/index.js'
import { selectDraftCount } from './store/drafts/index.js'
import { userUpdated } from './store/session/index.js'

const heading = name => screen.findByRole('heading', { name })
const selectedTab = name => screen.findByRole('tab', { name, selected: true })

async function followLink(url) {
  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }))
  )
  await settle()
}

async function withEpisode() {
  const backend = createMemoryBackend()
  const listener = backend.addListener()
  const create = async (path, body) =>
    (await backend.api.request({ method: 'POST', path, body, token: listener.token })).body
  const program = await create('/programs', { name: 'Midnight Mailbag', genre: 'comedy' })
  const episode = await create(`/programs/${program.id}/episodes`, { airDate: '2020-01-04' })
  return {
    backend,
    listener,
    programPath: `programs/${program.id}`,
    path: `episodes/${episode.id}`
  }
}

async function withUnsentPost() {
  const app = await renderApp(await withEpisode())
  app.backend.refuse(/^POST .*posts$/, 403)
  await fill('Your post', 'Good night, all')
  await press('Send')
  await press('Back')
  await press('My Page', 'tab')
  return app
}

describe('My Page', () => {
  test('settings apply at once, reach the server’s mail, and outlast a restart', async () => {
    const { backend, listener, quit } = await renderApp({ path: 'me' })
    for (const [setting, value] of [
      [/Theme/, 'Dark'],
      [/Text size/, 'Largest'],
      [/Language/, '日本語']
    ]) {
      await press(setting)
      await press(value, 'radio')
    }
    expect(listener.user.language).toBe('ja')

    await quit()
    await renderApp({ backend, listener: null, path: 'me' })
    expect(await screen.findByText('テーマ')).toHaveStyle({ color: '#ECE7DF', fontSize: 21 })
  })

  test('a handle can be changed, and a failed save keeps what was typed', async () => {
    const { backend } = await renderApp({ path: 'me' })
    await press('Change handle')
    await fill('Handle', 'early_commute')
    const recover = backend.refuse(/handle/, 429, { retryAfter: 600 })
    await press('Save')
    expect(screen.getByText(/try again in 10 minutes/)).toBeVisible()
    recover()
    await press('Save')
    expect(await selectedTab('My Page')).toBeVisible()
    expect(screen.getByText('early_commute')).toBeVisible()
  })

  test('a word is muted once, however it is spelt, and can be unmuted', async () => {
    const { store } = await renderApp({ path: 'me/muted-words' })
    for (const word of ['ネタバレ', 'Goat', 'ねたばれ']) {
      await fill('Word or phrase', word)
      await press('Mute')
    }
    expect(screen.getByText('That’s already muted.')).toBeVisible()
    await press('Unmute Goat')
    expect(Object.values(store.getState().settings.mutedWords)).toEqual([['ネタバレ']])
  })

  test('a suspended listener sees why, and where to appeal', async () => {
    const backend = createMemoryBackend()
    backend.insert('options', { contactEmail: 'help@example.com' })
    const listener = backend.addListener({ status: 'suspended', suspensionReason: 'Repeated spam' })
    await renderApp({ backend, listener, path: 'me' })
    expect(await screen.findByText(/Reason: Repeated spam/)).toBeVisible()
    await press('Guidelines and appeals')
    expect(await screen.findByText('help@example.com')).toBeVisible()
  })

  test('signing out asks first while a post is unsent, and ends the session', async () => {
    const { backend, store } = await withUnsentPost()
    await press('Sign out')
    await press('Stay signed in')
    expect(selectDraftCount(store.getState())).toBe(1)

    await press('Sign out')
    await press('Sign out anyway')
    expect(await screen.findByText('Continue with email')).toBeVisible()
    expect(backend.all('sessions')).toEqual([])
  })
})

describe('the frame', () => {
  test('a crash offers a restart, which keeps unsent posts', async () => {
    const { listener, store } = await withUnsentPost()
    const log = jest.spyOn(console, 'error').mockImplementation()
    await act(async () => store.dispatch(userUpdated({ ...listener.user, createdAt: 'never' })))
    log.mockRestore()

    await press('Restart Dialglow')
    expect(await selectedTab('Home')).toBeVisible()
    expect(selectDraftCount(store.getState())).toBe(1)
  })

  test('a banner shows while the phone is offline, which only our own server is asked about', async () => {
    const { backend, setConnected } = await renderApp({ path: 'me' })
    const recover = backend.fail(/./)
    await setConnected(false)
    expect(screen.getByText(/You’re offline/)).toBeVisible()
    recover()
    await setConnected(true)
    await settle()
    expect(screen.queryByText(/You’re offline/)).toBeNull()
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://dialglow.test/health')
  })

  test('a shared link opens its place in the running app, and a mangled one a way Home', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({})
    const { programPath, ...world } = await withEpisode()
    await renderApp({ ...world, path: programPath })
    await press('More')
    await press(/Share/, 'menuitem')
    const [{ url }] = share.mock.lastCall
    expect(url).toBe(`https://dialglow.test/app/${programPath}`)

    for (const place of ['programs/%E3%81', 'meetups/..%2Fme', 'moderator']) {
      await followLink(`dialglow://${place}`)
      await press('Go to Home')
      expect(await selectedTab('Home')).toBeVisible()
    }
    expect(world.backend.calls.filter(({ path }) => path.includes('..'))).toEqual([])

    // A sheet is the stack's own modal, and goes when a link opens a screen over it.
    await followLink(`dialglow://users/${world.listener.user.id}`)
    expect(await heading(world.listener.user.handle)).toBeVisible()
    expect(screen.queryByTestId('modal')).toBeNull()
    await followLink(url)
    expect(await heading('Episodes')).toBeVisible()
    await press('Back')
    expect(await selectedTab('Home')).toBeVisible()
  })

  test('Android’s Back asks before a form is lost, and closes the question first', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    const back = () => act(async () => listen.mock.calls.findLast(([, handle]) => handle()))
    const { programPath, ...world } = await withEpisode()
    await renderApp({ ...world, path: `${programPath}/episodes/new` })
    await pickDate('Air date', '2020-01-11')

    await back()
    fireEvent(screen.getByTestId('modal'), 'requestClose')
    await settle()
    expect(screen.getByText('Sat 11 Jan 2020')).toBeVisible()
    await back()
    await press('Discard')
    expect(await selectedTab('Home')).toBeVisible()
  })

  test('on Android a menu acts at once, and a date is picked in the system’s dialog', async () => {
    await renderApp(await withEpisode())
    const dialog = jest.spyOn(DateTimePickerAndroid, 'open')
    dialog.mockImplementation(({ onValueChange }) =>
      onValueChange({}, new Date(2020, 0, 18, 23, 30))
    )
    const pressOnAndroid = async (...control) => {
      const system = jest.replaceProperty(Platform, 'OS', 'android')
      await press(...control).finally(system.restore)
    }

    await pressOnAndroid('More')
    await pressOnAndroid(/Edit|Correct/, 'menuitem')
    await pressOnAndroid('Air date')
    expect(screen.getByText('Sat 18 Jan 2020')).toBeVisible()
  })

  test('the screen is kept on only while an episode is in front', async () => {
    await renderApp({ ...(await withEpisode()), settings: { keepAwake: true } })
    await screen.findByLabelText('Your post')
    expect(activateKeepAwake).toHaveBeenCalledTimes(1)
    expect(deactivateKeepAwake).not.toHaveBeenCalled()
    await press('Back')
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
  })
})
