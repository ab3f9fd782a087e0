import stored from '../../test/fixtures/device-1.json'
import { createMemoryStorage } from '../../test/store/device.js'
import { pass, setUpWorld } from '../../test/store/world.js'
import { selectDrafts, selectTyping } from './drafts/index.js'
import { selectContinueListening, selectMoment } from './listening/index.js'
import { latestVersion, migrations } from './migrations.js'
import { selectToken, selectUser } from './session/index.js'
import { selectMutedWords, selectSettings } from './settings/index.js'

// The fixture is what the first release left on a device. Never edit it: add a migration.

const world = setUpWorld()

async function openStoredDevice() {
  world.killServer()
  const device = await world.startDevice({ storage: createMemoryStorage(stored), session: null })
  world.episode = device.select(selectContinueListening)[0].episode
  return device
}

test('everything that the first release stored opens in this one', async () => {
  const device = await openStoredDevice()
  await device.open()

  expect(device.select(selectToken)).toBe('sample-token')
  expect(device.select(selectUser).handle).toBe('night_owl')
  expect(device.select(selectSettings)).toMatchObject({
    theme: 'dark',
    language: 'ja',
    textSize: 'large',
    keepAwake: true
  })
  expect(device.select(selectMutedWords)).toEqual(['spoiler'])
  expect([world.episode.programName, device.inRoom(selectMoment)]).toEqual(['Night Owls', 750])
  expect(device.inRoom(selectTyping)).toEqual({ text: 'Half a thought' })

  const [reply, question] = device.select(selectDrafts)
  expect(reply).toMatchObject({ text: 'Same here 😂', moment: 750, listenedLater: true })
  expect(question.poll).toEqual({ options: ['Yes', 'Barely'], duration: '1h' })
  expect(device.post(reply.replyToId)).toMatchObject({ text: '今夜も最高', myReactions: ['heart'] })
})

test('a new migration reaches what is already stored, once', async () => {
  const steps = {
    settings: old => ({ ...old, textSize: `${old.textSize}r` }),
    draft: old => ({ ...old, text: `${old.text}!` })
  }
  for (const [name, step] of Object.entries(steps)) {
    jest.replaceProperty(migrations, name, { ...migrations[name], [latestVersion(name) + 1]: step })
  }
  const first = await openStoredDevice()
  await pass(1000)
  await first.stop()
  const second = await world.startDevice({ storage: first.storage, session: null })

  expect(second.select(selectSettings).textSize).toBe('larger')
  expect(second.select(selectDrafts)[1].text).toBe('Still awake?!')
})
