import { addEpisode } from '../support/timeline.js'
import { expect, expectAccessible, test } from './fixtures.js'
import { expectWellLaidOut } from './layout.js'
import {
  addReactions,
  addTalkativeEpisode,
  button,
  chooseForPost,
  composerOf,
  rowOf,
  say
} from './room.js'

const topOf = async row => (await row.boundingBox()).y

test('a post reaches a second device on another server, in its own episode only, and takes reactions', async ({
  server,
  secondServer,
  openApp
}) => {
  const [ann, ben] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  const { body: other } = await ann.post(`/programs/${episode.programId}/episodes`, {
    airDate: '2020-01-04'
  })
  const anns = await openApp(ann, `episodes/${episode.id}`)
  const bens = await openApp(ben, `episodes/${episode.id}`, { url: secondServer.url })
  await expect(bens.getByRole('banner')).toContainText(/On air.*2 listening/i)
  await expect(anns.getByText('It’s quiet in here')).toBeVisible()

  const text = '<img src=x onerror=alert(1)> <b>goat</b> &amp; {{time}}'
  await say(anns, text)
  await expect(rowOf(bens, text)).toBeVisible()

  await button(bens, 'Laugh, 0').click()
  await expect(button(bens, 'Laugh, 1')).toHaveAttribute('aria-pressed', 'true')
  await expect(button(anns, 'Laugh, 1')).toHaveAttribute('aria-pressed', 'false')
  await button(bens, 'Laugh, 1').click()
  await expect(button(bens, 'Laugh, 0')).toBeVisible()
  await expect(button(anns, 'Laugh, 0')).toBeVisible()

  await test.step('Enter sends nothing while an input method is composing', async () => {
    const keyboard = await anns.context().newCDPSession(anns)
    const composition = { text: 'やぎ', selectionStart: 2, selectionEnd: 2 }
    await keyboard.send('Input.imeSetComposition', composition)
    await keyboard.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' })
    await keyboard.send('Input.insertText', { text: '山羊' })
    await composerOf(anns).press('Enter')
    await expect(rowOf(bens, '山羊')).toBeVisible()
    await expect(bens.getByTestId('post')).toHaveCount(2)
  })

  await bens.goto(`episodes/${other.id}`)
  await expect(bens.getByText('It’s quiet in here')).toBeVisible()
})

test('the busiest bucket is the darkest, and it and the highlights lead to posts that were not loaded', async ({
  server,
  openApp
}) => {
  const listeners = await server.listeners(6)
  const [ann] = listeners
  const talk = { startedAgo: '3 hours', count: 600, gap: 10 }
  const episode = await addTalkativeEpisode(server, ann, talk)
  await addReactions(server, episode, { number: 35, listeners: listeners.slice(0, 3) })
  await addReactions(server, episode, { number: 130, listeners })
  const page = await openApp(ann, `episodes/${episode.id}`, { colorScheme: 'dark' })
  await expect(rowOf(page, 'Post 599')).toBeInViewport()

  await expect(page.getByTestId('heat 4')).toHaveAttribute('fill', 'rgb(74, 29, 0)')
  await expect(page.getByTestId('heat 1')).toHaveAttribute('fill', 'rgb(222, 127, 18)')
  const peak = button(page, /, 6 reactions$/)
  await expect(peak).toHaveText('😂')
  await peak.click()
  await expect(rowOf(page, 'Post 120')).toBeInViewport()

  const bucket = await peak.boundingBox()
  const needle = await page.getByTestId('needle').boundingBox()
  expect(bucket.width).toBeGreaterThanOrEqual(24)
  expect(needle.x + needle.width).toBeGreaterThan(bucket.x)
  expect(needle.x).toBeLessThan(bucket.x + bucket.width)

  await button(page, 'More').click()
  await page.getByRole('menuitem', { name: 'Highlights' }).click()
  await expect(button(page, /^1 20:00 – 25:00 6 reactions/)).toContainText('Post 130')
  await expectAccessible(page)
  await button(page, /^2 5:00 – 10:00/).click()
  await expect(rowOf(page, 'Post 35')).toBeInViewport()

  await button(page, 'Latest').click()
  await expect(rowOf(page, 'Post 599')).toBeInViewport()
  await expectAccessible(page)
})

test('what you are reading stays put while older and newer posts arrive', async ({
  server,
  openApp
}) => {
  const [ann, ben] = await server.listeners(2)
  const talk = { startedAgo: '1 hour', count: 400, gap: 5 }
  const episode = await addTalkativeEpisode(server, ann, talk)
  const page = await openApp(ann, `episodes/${episode.id}`)
  const timeline = page.getByTestId('timeline')
  await expect(rowOf(page, 'Post 399')).toBeInViewport()
  await episode.post(ben, 'At the bottom, the list follows')
  await expect(rowOf(page, 'At the bottom, the list follows')).toBeInViewport({ ratio: 0.99 })

  const asked = []
  await page.route(/before=/, route => asked.push(route))
  // By the fourth page, the newest posts give way as the older ones come in.
  for (const oldest of [350, 300, 250, 200]) {
    await expect(async () => {
      await timeline.evaluate(list => list.scroll({ top: 0 }))
      await expect(rowOf(page, `Post ${oldest}`)).toBeInViewport({ timeout: 500 })
    }).toPass({ timeout: 20_000 })
    await expect.poll(() => asked.length).toBe(1)
    const top = await topOf(rowOf(page, `Post ${oldest}`))

    await episode.post(ben, `While you read ${oldest}`)
    await expect(button(page, `${(400 - oldest) / 50} new`)).toBeVisible()
    await asked.pop().continue()
    await expect(rowOf(page, `Post ${oldest - 1}`)).toBeInViewport()
    const shift = async () => Math.abs((await topOf(rowOf(page, `Post ${oldest}`))) - top)
    await expect.poll(shift).toBeLessThan(2)
  }

  await button(page, '4 new').click()
  const last = rowOf(page, 'While you read 200')
  await expect(last).toBeInViewport({ ratio: 0.99 })

  await test.step('the keyboard goes through the posts in their order, and out', async () => {
    await button(rowOf(page, 'While you read 250'), 'Applause, 0').focus()
    await page.keyboard.press('Tab')
    await expect(button(last, ben.handle)).toBeFocused()
    await button(page, 'Latest').press('Shift+Tab')
    await page.keyboard.press('Enter')
    await expect(button(last, 'Applause, 1')).toBeFocused()
    await page.keyboard.press('Tab')
    await expect(button(page, 'Add a poll')).toBeFocused()
  })
})

test('a poll shows its results after one vote, refuses a second, and takes a reply', async ({
  server,
  openApp
}) => {
  const [ann, ben] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  // Short enough that even the dial's buckets are a thumb wide on a small phone.
  await server.db.query('UPDATE episodes SET duration_minutes = 25')
  const page = await openApp(ann, `episodes/${episode.id}`, {
    viewport: { width: 320, height: 640 }
  })

  await button(page, 'Add a poll').click()
  await button(page, 'Add option').click()
  await expect(page.getByRole('textbox', { name: 'Option 3' })).toBeFocused()
  await page.getByRole('textbox', { name: 'Option 1' }).click()
  for (const [index, option] of ['Keep it', 'Return it', 'Get another'].entries()) {
    await expect(page.getByRole('textbox', { name: `Option ${index + 1}` })).toBeFocused()
    await page.keyboard.insertText(option)
    await page.keyboard.press('Enter')
  }
  await expect(composerOf(page)).toBeFocused()
  await page.getByRole('radio', { name: 'Until I close it' }).click()
  await expectAccessible(page)
  await say(page, 'What about the goat?')

  await expect(page.getByText('Vote to see results · open')).toBeVisible()
  await button(page, 'Vote for Keep it').click()
  await expect(button(page, 'Keep it, 100%, your vote')).toBeVisible()
  await button(page, 'Return it, 0%').click()
  await expect(page.getByRole('alert')).toContainText('You’ve already voted')

  const [{ poll }] = (await episode.read(ann)).items
  expect(poll.counts).toEqual([1, 0, 0])
  await ben.post(`/polls/${poll.id}/vote`, { optionIndex: 2 })
  await expect(button(page, 'Get another, 50%')).toBeVisible()

  await chooseForPost(page, 'What about the goat?', 'Reply')
  await expect(composerOf(page)).toBeFocused()
  await say(page, 'A tie! https://example.com/goats javascript:alert(1)')
  await expect(button(page, `In reply to ${ann.handle}: What about the goat?`)).toBeVisible()
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://example.com/goats')
  await expectAccessible(page)
  await expectWellLaidOut(page)

  await chooseForPost(page, 'What about the goat?', 'Delete')
  await button(page.getByRole('dialog'), 'Delete').click()
  await expect(page.getByText('What about the goat?')).toHaveCount(0)

  await page.goto('me/posts')
  await expect(button(page, /A tie!/)).toBeVisible()
  await expectAccessible(page)
})
