import { expect, expectAccessible, test } from './fixtures.js'
import { addReactions, addTalkativeEpisode, button, rowOf, say } from './room.js'

// "Post 25" is about 12:30.
const LAST_NIGHT = { startedAgo: '9 hours', count: 200, gap: 30 }

// The page's clock stands still until `listenFor` moves it on. Timers still run.
async function listenAlong(openApp, listener, path) {
  let now = Date.now()
  const page = await openApp(listener, path, { prepare: page => page.clock.setFixedTime(now) })
  return { page, listenFor: seconds => page.clock.setFixedTime((now += seconds * 1000)) }
}

const expectPlace = (page, time) =>
  expect(page.getByText(`What comes after ${time} stays hidden`)).toBeVisible()

test('posts appear at their moment of the show, and not a second before', async ({
  server,
  openApp
}) => {
  const ann = await server.listener()
  const episode = await addTalkativeEpisode(server, ann, LAST_NIGHT)
  await addReactions(server, episode, { number: 40, listeners: [ann] })
  const { page, listenFor } = await listenAlong(openApp, ann, `episodes/${episode.id}`)
  await expect(button(page, /, 1 reaction$/)).toBeAttached()

  await button(page, 'Listen along').click()
  await button(page, '0:00. Type a time').click()
  await page.getByRole('textbox', { name: 'Time into the show' }).fill('１２：２０')
  await button(page, 'Go there').click()
  await button(page, 'Play').click()

  await listenFor(9)
  await expectPlace(page, '12:29')
  await expect(rowOf(page, 'Post 24')).toBeInViewport()
  expect(await page.content()).not.toContain('Post 25')
  await expect(button(page, /, 1 reaction$/)).not.toBeAttached()
  await expectAccessible(page)

  await listenFor(1)
  await expect(rowOf(page, 'Post 25')).toBeInViewport()

  await button(page, 'Back 15 seconds').click()
  await expectPlace(page, '12:15')
  await expect(rowOf(page, 'Post 25')).not.toBeAttached()

  await button(page, 'Speed, 1×').click()
  await listenFor(60)
  await expectPlace(page, '13:30')
  await expect(rowOf(page, 'Post 27')).toBeInViewport()

  await test.step('dragging the needle by two buckets goes ten minutes on', async () => {
    const bucket = await button(page, '0:00, 0 reactions').boundingBox()
    const needle = page.getByRole('slider', { name: 'Place in the show' })
    await needle.hover()
    const { x, y, width, height } = await needle.boundingBox()
    await page.mouse.down()
    await page.mouse.move(x + width / 2 + 2 * bucket.width, y + height / 2, { steps: 13 })
    await page.mouse.up()
    await expect(needle).toHaveAttribute('aria-valuetext', /^2[23]:/)
    await expect(rowOf(page, 'Post 44')).toBeInViewport()
  })

  await button(page, 'Back').click()
  await expect(page.getByRole('heading', { name: 'Continue listening' })).toBeVisible()
  await button(page, /from 2[23]:/).click()
  await expect(rowOf(page, 'Post 44')).toBeInViewport()
})

test('a late post, written in a tunnel, reaches the next late listener at its moment', async ({
  server,
  openApp
}) => {
  const [ann, ben] = await server.listeners(2)
  const episode = await addTalkativeEpisode(server, ann, LAST_NIGHT)
  const path = `episodes/${episode.id}?along=true&moment=600`
  const anns = await listenAlong(openApp, ann, path)
  const bens = await listenAlong(openApp, ben, path)
  await expect(rowOf(anns.page, 'Post 20')).toBeVisible()
  await button(anns.page, 'Play').click()
  await button(bens.page, 'Play').click()

  await anns.page.context().setOffline(true)
  await anns.listenFor(12)
  await say(anns.page, 'Laughing on the 7:15')
  await expect(anns.page.getByTestId('draft')).toContainText('Waiting to send')
  await anns.listenFor(60)
  await anns.page.context().setOffline(false)
  await expect(rowOf(anns.page, 'Laughing on the 7:15')).toContainText('10:12 · listened later')

  // Once this later post has reached Ben, so has Ann's.
  await episode.post(ann, 'Just before', { moment: 611 })
  await bens.listenFor(11)
  await expect(rowOf(bens.page, 'Just before')).toBeVisible()
  expect(await bens.page.content()).not.toContain('Laughing on the 7:15')
  await bens.listenFor(1)
  await expect(rowOf(bens.page, 'Laughing on the 7:15')).toContainText('10:12 · listened later')

  await bens.page.reload()
  await expectPlace(bens.page, '10:12')
})

test('a shared moment is where listening along begins, and offline it says what it lacks', async ({
  server,
  openApp
}) => {
  const ann = await server.listener()
  const episode = await addTalkativeEpisode(server, ann, { ...LAST_NIGHT, count: 2000, gap: 3 })
  const { page, listenFor } = await listenAlong(openApp, ann, `episodes/${episode.id}?moment=720`)
  await button(page, 'Listen along').click()
  await expectPlace(page, '12:00')
  await expect(rowOf(page, 'Post 240')).toBeInViewport()

  await button(page, 'Play').click()
  await page.context().setOffline(true)
  await listenFor(3000)
  await expect(page.getByText('This part isn’t on your device')).toBeVisible()
  await page.context().setOffline(false)
  await expect(rowOf(page, 'Post 1240')).toBeInViewport()
})

test('stepping out of a live room starts just behind it, each time', async ({
  server,
  openApp
}) => {
  const ann = await server.listener()
  const episode = await addTalkativeEpisode(server, ann, {
    startedAgo: '20 minutes',
    count: 30,
    gap: 30
  })
  const page = await openApp(ann, `episodes/${episode.id}`)
  await button(page, 'Listen along').click()
  await button(page, 'Back to live').click()
  await button(page, 'Listen along').click()
  await expect(button(page, 'Pause')).toBeVisible()
})
