import { VENUE, hostMeetup, hoursFromNow } from '../support/meetups.js'
import { addEpisode, react } from '../support/timeline.js'
import { expect, expectAccessible, test } from './fixtures.js'
import { expectWellLaidOut } from './layout.js'
import { button, rowOf } from './room.js'

const main = page => page.getByRole('main')
const field = (page, name) => main(page).getByLabel(name, { exact: true })
const tab = page => page.getByRole('tab', { name: /^Notifications/ })
const expectUsable = page => expectAccessible(page).then(() => expectWellLaidOut(page))

async function choose(page, menu, action) {
  await button(page, menu).click()
  await page.getByRole('menuitem', { name: action }).click()
  await button(page.getByRole('dialog'), action).click()
}

test('a meetup for two takes one guest, who sees the venue, and the next sees Full', async ({
  server,
  openApp
}) => {
  const [host, second, third] = await server.listeners(3)
  const { programId } = await addEpisode(server.db)
  const listPath = `programs/${programId}/meetups`

  const page = await openApp(host, listPath, { timezoneId: 'Asia/Tokyo' })
  await button(page, 'Plan a meetup').click()
  await field(page, 'Title').fill('<b>Goat</b> talk')
  await field(page, 'Date').fill(hoursFromNow(96).slice(0, 10))
  await field(page, 'Area').fill('14 Call Lane, Leeds')
  await field(page, 'Venue (optional)').fill(`${VENUE} https://maps.example/goat`)
  await field(page, 'Capacity').fill('２人')
  await button(page, 'Create meetup').click()
  await expect(main(page)).toContainText('That looks like a street address')
  await expect(main(page)).toContainText('Confirm the safety guidelines')
  await expectUsable(page)
  await field(page, 'Area').fill('Leeds')
  await button(page, 'Create meetup').click()
  await expect(main(page).getByText('Confirm the safety guidelines')).toBeInViewport({ ratio: 0.9 })
  await page.getByRole('checkbox').click()
  await button(page, 'Create meetup').click()
  await expect(main(page)).toContainText('1 of 2 going')

  const guest = await openApp(second, listPath)
  await expect(main(guest)).toContainText('14:00 Tokyo time')
  await expectUsable(guest)
  await guest.getByRole('button', { name: '<b>Goat</b> talk' }).click()
  await expect(main(guest)).toContainText('Shown only to people who are going')
  await button(guest, 'Join').click()
  await expect(main(guest)).toContainText(VENUE)
  await expect(guest.getByRole('link')).toHaveAttribute('href', 'https://maps.example/goat')

  const late = await openApp(third, guest.url().split('/app/')[1])
  await expect(button(late, 'Full')).toBeDisabled()
  await expect(main(late)).not.toContainText(VENUE)
  await expectUsable(late)
})

test('a host moves a meetup, removes someone and cancels, and a guest sees it live', async ({
  server,
  openApp
}) => {
  const [host, ann, pest] = await server.listeners(['host_kim', 'ann', 'pest'])
  const { programId } = await addEpisode(server.db)
  const meetup = await hostMeetup(host, programId, { guests: [ann, pest] })
  const guest = await openApp(ann, `meetups/${meetup.id}`)
  await expect(main(guest)).toContainText(VENUE)

  const page = await openApp(host, 'me/meetups')
  await expect(main(page)).toContainText('You’re hosting')
  await expectUsable(page)
  await page.getByRole('button', { name: meetup.title }).click()
  await button(page, 'Edit meetup').click()
  await field(page, 'Venue (optional)').fill('The bandstand')
  await expectUsable(page)
  await button(page, 'Save').click()
  await expect(main(guest)).toContainText('The bandstand')

  await page.getByRole('button', { name: '3 of 4 going' }).click()
  await expect(main(page)).toContainText('pest')
  await expectUsable(page)
  await choose(page, 'Options for pest', 'Remove')
  await expect(main(page)).toContainText('Removed by you')

  await button(page, 'Back').click()
  await choose(page, 'More', 'Cancel meetup')
  await expect(main(guest)).toContainText('This meetup won’t take place')
})

test('notifications arrive live, are grouped, open their post and can be switched off', async ({
  server,
  openApp
}) => {
  const [ann, ...fans] = await server.listeners(['ann', 'ben', 'cal', 'dee'])
  const episode = await addEpisode(server.db)
  const post = await episode.post(ann, 'He kept the goat')
  const page = await openApp(ann, 'notifications')
  await expect(main(page)).toContainText('All quiet for now')

  for (const fan of fans) await react(fan, post)
  const reply = await episode.post(fans[0], 'Of course he did', { replyToId: post.id })
  await expect(main(page)).toContainText('dee and 2 others reacted to your post')
  await expect(tab(page)).toHaveAccessibleName(/2 unread/)
  await expectUsable(page)

  await page.getByRole('button', { name: 'ben replied to you' }).click()
  await expect(rowOf(page, reply.text)).toBeVisible()
  await button(page, 'Back').click()
  await expect(tab(page)).toHaveAccessibleName(/1 unread/)
  await button(page, 'Mark all as read').click()
  await expect(tab(page)).toHaveAccessibleName('Notifications')

  await button(page, 'Notification settings').click()
  await page.getByRole('switch', { name: 'Reactions' }).press('Space')
  await expect
    .poll(async () => (await ann.get('/me/notification-settings')).body.reactions)
    .toBe(false)
  await expectUsable(page)
})
