import { expect, expectAccessible, test } from './fixtures.js'
import { expectWellLaidOut } from './layout.js'

const press = (page, name) => page.getByRole('button', { name, exact: true }).click()
const field = (page, name) => page.getByRole('textbox', { name })
const shown = (page, text) => expect(page.getByRole('main').getByText(text)).toBeVisible()
const expectUsable = page => expectAccessible(page).then(() => expectWellLaidOut(page))

test('two listeners who find nothing and ask for it make one request with two votes', async ({
  server,
  openApp
}) => {
  const [ann, bo] = await server.listeners(2)
  const annPage = await openApp(ann, 'search')
  await annPage.getByRole('searchbox').fill('Harbour Lights')
  await press(annPage, 'Request it')
  await expect(field(annPage, 'Program name')).toHaveValue('Harbour Lights')
  await field(annPage, 'Note').fill('Fridays at two')
  await expectUsable(annPage)
  await press(annPage, 'Send request')
  await expect(annPage.getByRole('img', { name: '1 vote' })).toBeVisible()

  const boPage = await openApp(bo)
  await press(boPage, 'Request a program')
  await field(boPage, 'Program name').fill('ＨＡＲＢＯＵＲ  lights')
  await press(boPage, 'Send request')
  await expect(boPage.getByRole('img', { name: '2 votes' })).toBeVisible()
  await shown(boPage, 'Waiting')
  await expectUsable(boPage)

  expect(await server.db.rows('SELECT name, vote_count FROM program_requests')).toEqual([
    { name: 'Harbour Lights', voteCount: 2 }
  ])
})

test('an operator clears the queue, and a voter gets the link or the reason', async ({
  server,
  openApp
}) => {
  const fans = await server.listeners(4)
  await fans[0].post('/requests', { name: 'Test Card' })
  for (const [n, fan] of fans.entries()) {
    await fan.post('/requests', { name: 'Dawn Chorus', note: `<b>Wish ${n}</b>` })
  }

  const page = await openApp(await server.listener({ role: 'operator' }), 'moderator/requests')
  await shown(page, '<b>Wish 0</b>')
  await expectUsable(page)
  await press(page, 'Read all notes')
  await shown(page, '<b>Wish 3</b>')
  await expectUsable(page)
  await press(page, 'Back')

  await press(page, 'Approve: Dawn Chorus')
  await page.getByRole('combobox', { name: 'Genre' }).selectOption('music')
  await expectUsable(page)
  await press(page, 'Approve and create')

  await press(page, 'Reject: Test Card')
  await field(page, 'Reason').fill('That one is on television.')
  await expectUsable(page)
  await press(page, 'Reject and tell voters')
  await shown(page, 'No requests waiting')

  const voterPage = await openApp(fans[0], 'me/requests')
  await shown(voterPage, 'That one is on television.')
  await press(voterPage, 'Open the program')
  await expect(voterPage.getByRole('banner')).toContainText('Dawn Chorus')
})
