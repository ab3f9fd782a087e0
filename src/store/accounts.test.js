import { setUpWorld } from '../../test/store/world.js'
import { selectMoment, tuneIn } from './listening/index.js'
import { deleteAccount } from './safety/index.js'
import { signedIn, signedOut } from './session/index.js'
import { selectMutedWords, selectSettings, setMutedWords } from './settings/index.js'

const world = setUpWorld()

async function annsDevice() {
  const device = await world.startDevice()
  device.dispatch(tuneIn(world.episode, 750))
  device.dispatch(setMutedWords(['goat']))
  return {
    ...device,
    signIn: ({ token, user }) => device.dispatch(signedIn({ token, user: { ...user } })),
    kept: () => [device.inRoom(selectMoment), device.select(selectMutedWords)]
  }
}

test('places and muted words outlast an expired session, and no other account gets them', async () => {
  const { dispatch, signIn, kept } = await annsDevice()
  dispatch(signedOut({ expired: true }))
  signIn(world.ann)
  expect(kept()).toEqual([750, ['goat']])

  dispatch(signedOut({ expired: true }))
  signIn(world.bob)
  expect(kept()).toEqual([0, []])
})

test('deleting an account takes its muted words off the device', async () => {
  const device = await annsDevice()
  await device.dispatch(deleteAccount())
  expect(device.select(selectSettings).mutedWords).toEqual({})
})
