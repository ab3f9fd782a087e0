import { pass, setUpWorld } from '../../../test/store/world.js'
import { queueDraft } from '../drafts/index.js'
import { jumpTo, loadOlder, selectTimeline } from '../timeline/index.js'
import { selectRoom } from '../timeline/selectors.js'
import {
  changeSpeed,
  pause,
  play,
  seekBy,
  seekTo,
  selectContinueListening,
  selectMoment,
  tuneIn
} from './index.js'

const world = setUpWorld()

async function listenFrom(moment, options) {
  const device = await world.startDevice(options)
  device.dispatch(tuneIn(world.episode, moment))
  await device.open({ along: true })
  const press = async (control, value) => {
    device.dispatch(control(world.episode.id, value))
    await pass()
  }
  await press(play)
  return { ...device, press }
}

test('a post appears at its moment and not before, and seeking back hides it', async () => {
  world.say('Earlier', { moment: 100 })
  world.say('The joke', { moment: 750 })
  world.say('After the show')
  const ann = await listenFrom(740)
  await pass(9999)
  expect(ann.texts()).toEqual(['Earlier'])
  await pass(1)
  expect(ann.texts()).toEqual(['Earlier', 'The joke'])
  await ann.press(seekBy, -15)
  expect(ann.texts()).toEqual(['Earlier'])

  await ann.press(jumpTo)
  expect(ann.texts()).toEqual(['Earlier', 'The joke', 'After the show'])
})

test('starting to listen along with no connection hides later posts at once', async () => {
  world.say('Opening', { moment: 0 })
  world.say('The ending', { moment: 7000 })
  const ann = await world.enterRoom()
  const revive = world.killServer()
  ann.dispatch(tuneIn(world.episode))
  ann.dispatch(jumpTo(world.episode.id, { along: true }))
  expect(ann.texts()).toEqual([])
  await pass(5000)
  revive()
  await pass()
  expect(ann.texts()).toEqual(['Opening'])
})

test('going back from listening along to the same timeline shows every post again', async () => {
  world.say('The ending', { moment: 7000 })
  const ann = await world.enterRoom()
  ann.dispatch(tuneIn(world.episode))
  const goBack = await ann.open({ along: true })
  expect(ann.texts()).toEqual([])
  goBack()
  await pass()
  expect(ann.texts()).toEqual(['The ending'])
})

test('a quote of a later post stays hidden until that post is due', async () => {
  const punchline = world.say('Punchline', { moment: 20 })
  const reply = world.say('Wait for it', { moment: 5, replyToId: punchline.id })
  const ann = await listenFrom(10)
  expect(ann.post(reply.id).replyTo).toBeNull()
  await pass(10_000)
  expect(ann.post(reply.id).replyTo.text).toBe('Punchline')
})

test('the clock follows the speed, stops on pause, and runs on while the app is closed', async () => {
  const ann = await listenFrom(0)
  await pass(10_000)
  await ann.press(changeSpeed, 1.5)
  await pass(10_000)
  await ann.press(pause)
  await pass(10_000)
  expect(ann.inRoom(selectMoment)).toBe(25)

  await ann.press(play)
  await ann.stop()
  jest.setSystemTime(Date.now() + 600_000)
  const later = await world.startDevice({ storage: ann.storage, session: null })
  expect(later.inRoom(selectMoment)).toBe(925)
  expect(later.select(selectContinueListening)).toMatchObject([{ episodeId: world.episode.id }])
  later.dispatch(seekTo(world.episode.id, 99_999))
  expect([later.inRoom(selectMoment), later.select(selectContinueListening)]).toEqual([7200, []])
})

test('behind a live show, posts wait for the needle, which never passes what has aired', async () => {
  world.episode = world.addEpisode({ minutesAgo: 10 })
  const ann = await listenFrom(570)
  world.say('Live')
  await pass(29_000)
  expect(ann.texts()).toEqual([])
  await pass(1000)
  expect(ann.texts()).toEqual(['Live'])
  await ann.press(changeSpeed, 2)
  await pass(90_000)
  expect(ann.inRoom(selectMoment)).toBe(720)
})

test('a late post written offline reaches another late listener at its moment', async () => {
  const ann = await listenFrom(750)
  const bob = await listenFrom(700, { session: world.bob })
  const revive = world.killServer()
  ann.dispatch(queueDraft({ episode: world.episode, text: 'Me too' }))
  await pass(30_000)
  revive()
  await pass(19_000)
  expect([ann.texts(), bob.texts()]).toEqual([['Me too'], []])
  await pass(1000)
  expect(bob.texts()).toEqual(['Me too'])
  expect(world.backend.all('posts')).toMatchObject([{ moment: 750, listenedLater: true }])
})

test('a crowd of posts on one second can be read past in both directions', async () => {
  world.say('Before', { moment: 1 })
  world.sayMany(450, () => ({ moment: 5 }))
  world.say('After', { moment: 9 })
  const ann = await listenFrom(2)
  await pass(7000)
  expect(ann.texts().at(-1)).toBe('After')
  await ann.press(pause)
  for (let pages = 0; pages < 4; pages++) await ann.dispatch(loadOlder(world.episode.id))
  expect([ann.texts()[0], ann.inRoom(selectTimeline).hasOlder]).toEqual(['Before', false])
})

describe('in an episode of 50,000 posts', () => {
  const COUNT = 50_000
  const momentOf = at => Math.floor((at * 7200) / COUNT)
  const firstAt = moment => Math.min(COUNT, Math.ceil((moment * COUNT) / 7200))

  // Works each page out from its query, since a table of that size would slow the test down.
  function crowdedApi() {
    const { api, feed } = world.backend
    const model = feed.show(world.ann.user, world.say(''))
    return {
      async request(call) {
        const { fromMoment, toMoment, cursor, limit = 50 } = call.query ?? {}
        if ((fromMoment ?? toMoment) === undefined) return api.request(call)
        const from = cursor ?? (fromMoment ? firstAt(fromMoment) : firstAt(toMoment + 1) - limit)
        const items = Array.from({ length: limit }, (_, step) => from + step)
          .filter(at => at >= 0 && at < COUNT)
          .map(at => ({ ...model, id: `p${at}`, text: `${at}`, seq: at + 1, moment: momentOf(at) }))
        const next = items.length === limit ? from + limit : null
        return { status: 200, body: { items, next, cursor: '1', view: 0 } }
      }
    }
  }

  test('a bounded number is held, and a minute in a tunnel goes unnoticed', async () => {
    const open = crowdedApi()
    let inTunnel = false
    const request = call => (inTunnel ? Promise.reject(new Error('No signal')) : open.request(call))
    const ann = await listenFrom(0, { api: { request } })
    const expectUpToDate = () => {
      expect(ann.texts().at(-1)).toBe(`${firstAt(ann.inRoom(selectMoment) + 1) - 1}`)
      expect(ann.inRoom(selectRoom).entries.size).toBeLessThan(1700)
    }
    await ann.press(changeSpeed, 2)
    for (inTunnel of [false, true, false]) {
      await pass(61_000)
      expectUpToDate()
    }
    for (const moment of [7000, 3000]) {
      await ann.press(seekTo, moment)
      expectUpToDate()
    }
  })
})
