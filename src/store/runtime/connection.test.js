import { pass, setUpWorld } from '../../../test/store/world.js'
import { api } from '../api/index.js'
import { selectSessionExpired, selectUser } from '../session/index.js'
import { selectOnline } from './index.js'

const world = setUpWorld()

const { getSomething } = api.injectEndpoints({
  endpoints: build => ({ getSomething: build.query({ query: () => ({ path: '/me/posts' }) }) })
}).endpoints

test('a dead server counts as offline, and what is on screen recovers by itself', async () => {
  const ann = await world.startDevice()
  const revive = world.backend.fail(/./)
  await ann.dispatch(getSomething.initiate())
  ann.network.set(true)
  await pass(600_000)
  expect(ann.select(selectOnline)).toBe(false)

  revive()
  await pass(15_000)
  expect([ann.select(selectOnline), ann.select(getSomething.select()).isSuccess]).toEqual([
    true,
    true
  ])
})

test('a device that wrongly says it has no network is put right by the server', async () => {
  const ann = await world.enterRoom()
  ann.network.set(false)
  expect(ann.select(selectOnline)).toBe(false)
  await pass(1000)
  world.say('Live again')
  expect([ann.select(selectOnline), ann.texts()]).toEqual([true, ['Live again']])
})

test('one route that never answers is tried less and less often', async () => {
  const ann = await world.startDevice()
  world.backend.fail(/GET \/me\/posts/)
  ann.dispatch(getSomething.initiate())
  await pass(60_000)
  expect(world.callsTo(/GET \/me\/posts/).length).toBeLessThan(14)
})

test('a read that a busy server turns away comes back when it was told to', async () => {
  const ann = await world.startDevice()
  const relent = world.backend.refuse(/GET \/me\/posts/, 503, { retryAfter: 4 })
  ann.dispatch(getSomething.initiate())
  await pass()
  relent()
  await pass(3999)
  expect(ann.select(getSomething.select()).isLoading).toBe(true)
  await pass(1001)
  expect(ann.select(getSomething.select()).isSuccess).toBe(true)
})

test('a suspension or an ended session that the link missed is learned on its return', async () => {
  const ann = await world.startDevice()
  world.backend.emitter.setUp(false)
  world.ann.user.status = 'suspended'
  world.backend.emitter.setUp(true)
  await pass()
  expect(ann.select(selectUser).status).toBe('suspended')

  world.backend.table('sessions').clear()
  ann.foreground.set(true)
  await pass()
  expect([ann.select(selectUser), ann.select(selectSessionExpired)]).toEqual([null, true])
})
