import { ask, hostMeetup, ok, openRoom, report, say } from '../safety/scenes.js'
import { expect, expectAccessible, test } from './fixtures.js'
import { expectWellLaidOut } from './layout.js'
import { button, chooseForPost, composerOf, rowOf } from './room.js'

const shown = (page, text) => page.getByRole('main').getByText(text)
const confirm = (page, label) => button(page.getByRole('dialog'), label).click()

async function expectUsable(page) {
  await expectAccessible(page)
  await expectWellLaidOut(page)
}

test('a reported post is hidden at once, turns overdue, and can be removed and restored', async ({
  server,
  openApp
}) => {
  const [ann, ben, operator] = await server.listeners(['ann', 'ben', { role: 'operator' }])
  const episode = await openRoom(ann)
  await say(ben, episode, 'Nice show')
  await say(ben, episode, 'Buy my hats')
  const annsPage = await openApp(ann, `episodes/${episode.id}`)
  const bensPage = await openApp(ben, `episodes/${episode.id}`)

  await chooseForPost(annsPage, 'Buy my hats', 'Report post')
  await expect(annsPage.getByRole('main')).toContainText(/Buy my hats.*What’s wrong\?/)
  await annsPage.getByRole('radio', { name: /Spam/ }).click()
  await annsPage.getByRole('textbox', { name: /Note/ }).fill('Every <b>night</b>')
  await expectUsable(annsPage)
  await button(annsPage, 'Send report').click()
  await expect(rowOf(annsPage, 'Buy my hats')).toHaveCount(0)
  await expect(rowOf(annsPage, 'Nice show')).toBeVisible()
  await expect(rowOf(bensPage, 'Buy my hats')).toBeVisible()

  const page = await openApp(operator, 'me')
  await button(page, /Moderator mode.*1 report/).click()
  await expect(shown(page, 'Buy my hats')).toBeVisible()
  await expect(shown(page, 'Overdue')).toHaveCount(0)
  await server.db.query(`UPDATE reports SET created_at = now() - interval '24:01'`)
  await page.reload()
  await expect(shown(page, 'Overdue')).toBeVisible()
  await expectUsable(page)

  await button(page, /Buy my hats/).click()
  await expect(shown(page, 'Nice show')).toBeVisible()
  await expect(shown(page, 'Every <b>night</b>')).toBeVisible()
  await expectUsable(page)
  await button(page, 'Remove content').click()
  await confirm(page, 'Remove')
  await expect(shown(page, 'All clear')).toBeVisible()
  await expect(shown(bensPage, 'This post was removed')).toBeVisible()
  await expect(shown(annsPage, 'This post was removed')).toHaveCount(0)

  await button(page, 'Log').click()
  await expect(shown(page, 'Removed a post')).toBeVisible()
  await expectUsable(page)
  await button(page, 'Restore').click()
  await confirm(page, 'Restore')
  await expect(shown(page, 'Restored a post')).toBeVisible()
  await expect(rowOf(bensPage, 'Buy my hats')).toBeVisible()

  await annsPage.goto('notifications')
  await expect(shown(annsPage, 'We reviewed your report')).toBeVisible()
})

test('two taps make two people vanish for each other, from their devices too', async ({
  server,
  openApp
}) => {
  const [ann, ben, cat] = await server.listeners(['ann_awake', 'ben_baking', 'cat_calling'])
  const episode = await openRoom(cat)
  const sides = []
  for (const one of [ann, ben]) {
    const post = await say(one, episode, `From ${one.handle}`)
    await say(cat, episode, 'So true', { replyToId: post.id })
  }
  for (const [one, other] of [
    [ann, ben],
    [ben, ann]
  ]) {
    const page = await openApp(one, `episodes/${episode.id}`)
    const stored = () => page.evaluate(() => JSON.stringify(localStorage))
    await expect.poll(stored).toContain(`From ${other.handle}`)
    sides.push({ page, stored, other })
  }
  const [{ page: annsPage }, { page: bensPage }] = sides

  await button(rowOf(annsPage, 'From ben_baking').first(), /^ben_baking/)
    .first()
    .click()
  await expect(annsPage.getByRole('heading', { name: 'ben_baking' })).toBeVisible()
  // The dial behind this sheet has buckets narrower than other controls, by design.
  await expectAccessible(annsPage)
  await button(annsPage, /^Block/).click()
  await expect(annsPage.getByText('You blocked ben_baking.')).toBeVisible()

  for (const one of [ann, ben, cat]) await say(one, episode, `Later, ${one.handle}`)
  for (const { page, stored, other } of sides) {
    await expect(rowOf(page, 'Later, cat_calling')).toBeVisible()
    await expect(rowOf(page, 'So true')).toHaveCount(2)
    await expect(shown(page, other.handle)).toHaveCount(0)
    await expect.poll(stored).not.toContain(other.handle)
  }

  await annsPage.goto('me')
  await button(annsPage, 'Blocked users').click()
  await expect(shown(annsPage, 'ben_baking')).toBeVisible()
  await expectUsable(annsPage)
  await button(annsPage, 'Unblock ben_baking').click()
  await confirm(annsPage, 'Unblock')
  await expect(shown(annsPage, 'You haven’t blocked anyone')).toBeVisible()
  await expect(rowOf(bensPage, 'Later, ann_awake')).toBeVisible()
})

test('a suspension, its lifting and an episode’s removal all reach an open timeline', async ({
  server,
  openApp
}) => {
  const [ann, ben, operator] = await server.listeners(['ann', 'ben', { role: 'operator' }])
  const episode = await openRoom(ann)
  const { id } = await report(ann, 'post', await say(ben, episode, 'Something cruel'))
  const bensPage = await openApp(ben, `episodes/${episode.id}`)
  await expect(composerOf(bensPage)).toBeVisible()

  const page = await openApp(operator, `moderator/reports/${id}`, { colorScheme: 'dark' })
  await button(page, 'Suspend user').click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('Insulting other listeners')
  await page.getByRole('checkbox', { name: 'Remove the reported post too' }).click()
  await expectUsable(page)
  await button(page, 'Suspend').click()

  await expect(shown(bensPage, 'Insulting other listeners')).toBeVisible()
  await expect(shown(bensPage, 'This post was removed')).toBeVisible()
  await expect(composerOf(bensPage)).toHaveCount(0)
  await say(operator, episode, 'The show goes on')
  await expect(rowOf(bensPage, 'The show goes on')).toBeVisible()

  await button(page, 'Suspended').click()
  await expect(shown(page, 'Insulting other listeners')).toBeVisible()
  await expectUsable(page)
  await button(page, 'Lift the suspension of ben').click()
  await confirm(page, 'Lift')
  await expect(composerOf(bensPage)).toBeVisible()

  await page.goto(`episodes/${episode.id}`)
  await expect(rowOf(page, 'The show goes on')).toBeVisible()
  await button(page.getByRole('banner'), 'More').click()
  await page.getByRole('menuitem', { name: 'Remove episode' }).click()
  await confirm(page, 'Remove')
  await expect(shown(bensPage, 'It may have been removed')).toBeVisible()
})

test('deleting an account signs out, takes its posts away and tells its guests', async ({
  server,
  openApp
}) => {
  const [ann, ben] = await server.listeners(['Night_Owl', 'ben'])
  const episode = await openRoom(ben, { name: 'Last Train Home' })
  await say(ann, episode, 'Goodbye, all')
  const { poll } = await ask(ben, episode, 'Tea?')
  await ok(ann.post(`/polls/${poll.id}/vote`, { optionIndex: 0 }))
  await ok(ben.post(`/polls/${poll.id}/vote`, { optionIndex: 1 }))
  await ok(ben.post(`/meetups/${(await hostMeetup(ann, episode.programId)).id}/join`))
  const bensPage = await openApp(ben, `episodes/${episode.id}`)
  await expect(rowOf(bensPage, 'Goodbye, all')).toBeVisible()

  const page = await openApp(ann, 'me')
  await button(page, 'Delete account').click()
  await page.getByRole('textbox', { name: /your handle/ }).fill('Night_Owl')
  await expectUsable(page)
  await button(page, 'Delete my account').click()

  await expect(button(page, 'Continue with email')).toBeVisible()
  await expect(page.getByText('Your account is deleted.')).toBeVisible()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ann.id)

  await expect(rowOf(bensPage, 'Goodbye, all')).toHaveCount(0)
  await expect(rowOf(bensPage, 'Tea?')).toContainText('100%')
  await bensPage.goto('notifications')
  await expect(shown(bensPage, /Last Train Home meetup on .+ is cancelled/)).toBeVisible()
})
