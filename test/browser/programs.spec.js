import { addProgram } from '../support/programs.js'
import { expect, expectAccessible, test } from './fixtures.js'

const button = (scope, name) => scope.getByRole('button', { name })
const textbox = (page, name) => page.getByRole('textbox', { name })
const shelf = (page, name) => page.getByRole('group', { name, exact: true })
const expectTitle = (page, name) => expect(page.getByRole('heading', { level: 1 })).toHaveText(name)

async function choose(page, menu, name) {
  await button(page.getByRole('banner'), menu).click()
  await page.getByRole('menuitem', { name }).click()
}

test('a listener creates the first program, and is led back to it when creating it again', async ({
  server,
  openApp
}) => {
  const page = await openApp(await server.listener())
  const main = page.getByRole('main')
  await expect(main).toContainText('No programs yet')
  await expect(button(page, 'Request a program')).toBeVisible()

  await button(page, 'Create program').click()
  await textbox(page, 'Program name').fill('Midnight Mailbag')
  await page.getByRole('combobox', { name: 'Genre' }).selectOption('Comedy')
  await textbox(page, 'Broadcast day').fill('<b>Saturdays</b>')
  await expectAccessible(page)
  await button(page, 'Create program').click()
  await expectTitle(page, 'Midnight Mailbag')
  await expect(main).toContainText('Comedy · <b>Saturdays</b>')

  await button(page, 'Follow').click()
  await expect(main).toContainText('1 follower')
  await button(page, 'Back').click()
  await expect(button(shelf(page, 'New'), 'Midnight Mailbag')).toBeVisible()
  await expect(button(shelf(page, 'Programs I follow'), 'Midnight Mailbag')).toBeVisible()
  await expectAccessible(page)

  await choose(page, 'Add a program', 'Create program')
  await textbox(page, 'Program name').fill('  MIDNIGHT mail bag')
  await page.getByRole('combobox', { name: 'Genre' }).selectOption('Talk')
  await button(page, 'Create program').click()
  const warning = page.getByRole('dialog', { name: 'This program already exists' })
  await expect(warning).toBeVisible()
  await expectAccessible(page)
  await button(warning, 'Midnight Mailbag').click()
  await expectTitle(page, 'Midnight Mailbag')

  await page.goto('me/follows')
  await expect(button(page, 'Midnight Mailbag')).toBeVisible()
  await expectAccessible(page)
})

test('See all lists the whole of a shelf', async ({ server, openApp }) => {
  for (const name of ['Dawn Chorus', 'Extra Time', 'Harbour Lights', 'Owl Hours']) {
    await addProgram(server, { name })
  }
  const page = await openApp(await server.listener())
  await button(shelf(page, 'New'), 'See all').click()
  await expectTitle(page, 'New')
  await expect(button(page, 'Dawn Chorus')).toBeVisible()
  await expectAccessible(page)
})

test('a listener finds a program, adds a late-night episode, and gives it a weekly slot', async ({
  server,
  openApp
}) => {
  const program = await addProgram(server, { name: '夜更かし喫茶室', timeZone: 'Asia/Tokyo' })
  const page = await openApp(program.creator)
  await button(page, 'Search programs').click()
  await expect(page.getByRole('searchbox')).toBeFocused()
  await page.keyboard.insertText('茶')
  await expect(button(page, '夜更かし喫茶室')).toBeVisible()
  await expectAccessible(page)
  await button(page, '夜更かし喫茶室').click()

  await button(page, 'Add episode').click()
  await page.getByLabel('Air date').fill('2026-01-10')
  await page.getByLabel('Start time').pressSequentially('01')
  await button(page, 'Add episode').click()
  await expect(page.getByLabel('Start time')).toHaveAttribute('aria-invalid', 'true')
  await page.getByLabel('Start time').fill('01:00')
  await expect(page.getByRole('radio', { checked: true })).toContainText(
    /Saturday night, 25:00.*Sunday 11 January.* at 1:00/
  )
  await expectAccessible(page)
  await button(page, 'Add episode').click()
  await expect(textbox(page, 'Your post')).toBeVisible()
  expect(await program.episodes()).toMatchObject([
    { airDate: '2026-01-10', startAt: '2026-01-10T16:00:00.000Z' }
  ])

  await choose(page, 'More', 'Edit episode')
  await textbox(page, 'Title').fill('The goat situation')
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(page.getByRole('banner')).toContainText('The goat situation')

  await button(page, 'Back').click()
  await expect(button(page, 'Sat night, 1:00 · No posts yet')).toBeVisible()
  await expectAccessible(page)

  await choose(page, 'More', 'Edit program')
  await button(page, 'Time zone: Tokyo').click()
  await textbox(page, 'City or country').fill('glasgow')
  await expectAccessible(page)
  await button(page, 'London').click()
  await page.getByRole('switch', { name: 'Weekly slot' }).click()
  await page.getByRole('checkbox', { name: 'Tuesday' }).click()
  await page.getByLabel('Start time').fill('03:00')
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(button(page, 'Tue night, 3:00')).toBeVisible()
  expect((await program.episodes())[0]).toMatchObject({
    startTime: '27:00',
    timeZone: 'Europe/London'
  })
})
