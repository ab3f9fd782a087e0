import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createPhoneServices } from '../../platform/phone/services.js'
import { App } from '../../src/App.jsx'
import { createStore } from '../../src/store/index.js'
import { selectStarted } from '../../src/store/runtime/index.js'
import { signedIn } from '../../src/store/session/index.js'
import { settingsChanged } from '../../src/store/settings/index.js'
import { createMemoryBackend } from '../memory/index.js'

configure({ asyncUtilTimeout: 15_000 })

const running = new Set()

afterEach(async () => {
  for (const quit of running) await quit()
  await AsyncStorage.clear()
  jest.clearAllMocks()
})

const restored = store =>
  new Promise(resolve => store.subscribe(() => selectStarted(store.getState()) && resolve()))

// Starts the whole app with the phone's own parts, on the in-memory API.
//   listener   { token, user } from backend.addListener(), or null to sign nobody in
//   path       the link that opens the app, such as 'programs/ID'
//   settings   such as { language: 'ja' }
//   services   parts to hand in instead of the phone's
// The device's storage lasts for the test, so `quit()` and another call make a restart.
export async function renderApp({
  backend = createMemoryBackend(),
  listener = backend.addListener(),
  path,
  settings,
  services: replacements
} = {}) {
  const phone = createPhoneServices()
  const services = {
    ...phone,
    api: { ...phone.api, ...backend.api },
    link: backend.emitter.createLink(),
    ...replacements
  }
  const { store, stop } = createStore(services)
  await restored(store)
  if (listener) store.dispatch(signedIn({ token: listener.token, user: { ...listener.user } }))
  if (settings) store.dispatch(settingsChanged(settings))

  Linking.getInitialURL.mockResolvedValue(path ? `dialglow://${path}` : null)
  const { unmount } = render(<App services={services} store={store} />)

  async function quit() {
    running.delete(quit)
    unmount()
    await stop()
  }
  running.add(quit)
  await settle()

  const setConnected = isConnected =>
    act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }))

  return { backend, listener, services, store, quit, setConnected }
}

// The in-memory API answers without timers, so one turn of the event loop sees a tap through.
export const settle = () => act(() => new Promise(resolve => setTimeout(resolve)))

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
  await settle()
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await settle()
}

export async function pick(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value)
  await settle()
}

// Opens a date or time field and turns its wheel to 'YYYY-MM-DD' or 'HH:mm'.
export async function pickDate(label, value) {
  const date = new Date(value.includes(':') ? `2001-01-15T${value}` : `${value}T12:00`)
  await press(label)
  fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, date)
  await press(label)
}
