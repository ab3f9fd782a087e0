import { codeIn } from '../support/codes.js'
import { addEpisode } from '../support/timeline.js'
import { expect, expectAccessible, test } from './fixtures.js'
import { expectWellLaidOut } from './layout.js'

const button = (page, name) => page.getByRole('button', { name })
const title = page => page.getByRole('heading', { level: 1 })

async function expectFinished(page, heading) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible()
  await expectAccessible(page)
  await expectWellLaidOut(page)
}

test('a link shows a guest nothing, and opens once they have an account', async ({
  server,
  openApp
}) => {
  const episode = await addEpisode(server.db)
  await episode.post(await server.listener(), 'He kept the goat')
  const page = await openApp(null, `episodes/${episode.id}`)
  await expectFinished(page, 'Dialglow')
  await expect(page.getByText('He kept the goat')).toHaveCount(0)

  await button(page, 'Continue with email').click()
  await expectFinished(page, 'What’s your email?')
  await page.keyboard.type('ann@example.com\n')
  await expect(page).toHaveURL('sign-in/code')

  await page.reload()
  await expectFinished(page, 'Check your mail')
  await page.keyboard.type(codeIn(server.outbox.at(-1).text))

  await expectFinished(page, '1. Be kind')
  await button(page, 'I agree to the guidelines').click()
  await expectFinished(page, 'What shall we call you?')
  await page.keyboard.type('nightbaker\n')

  await expect(page.getByText('He kept the goat')).toBeVisible()
  await expect(page).toHaveURL(`episodes/${episode.id}`)
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await expect(page).toHaveURL('./')

  await page.getByRole('tab', { name: 'My Page' }).click()
  await button(page, 'Sign out').click()
  await expect(page).toHaveURL('welcome')
  await page.goBack()
  await button(page, 'Continue with phone').click()
  await expectFinished(page, 'What’s your number?')
})

test('every screen has an address, and Back, Forward and reload keep to it', async ({
  server,
  openApp
}) => {
  const page = await openApp(await server.listener(), 'no/such/place')
  await expectFinished(page, 'Nothing on this frequency')
  await button(page, 'Go to Home').click()
  await page.getByRole('tab', { name: 'My Page' }).click()
  await button(page, 'Guidelines').click()
  await button(page, 'What we store').click()
  await expect(page).toHaveURL('privacy')

  await page.reload()
  await expect(page).toHaveTitle('What we store · Dialglow')
  for (const previous of ['Guidelines', 'My Page', 'Dialglow']) {
    await page.goBack()
    await expect(title(page)).toHaveText(previous)
  }
  await page.goForward()
  await expect(title(page)).toHaveText('My Page')

  await page.getByRole('tab', { name: 'Home' }).click()
  await button(page, 'Request a program').click()
  await page.getByRole('textbox').first().fill('Last Train Home')
  await page.goBack()
  await expectFinished(page, 'Discard your changes?')
  await button(page, 'Keep editing').click()
  await expect(page).toHaveURL('requests/new')
  await page.goBack()
  await button(page, 'Discard').click()
  await expect(page).toHaveURL('./')
})

test('the frame works by keyboard alone', async ({ server, openApp }) => {
  const { programId } = await addEpisode(server.db)
  const page = await openApp(await server.listener(), `programs/${programId}`, {
    viewport: { width: 1280, height: 800 },
    permissions: ['clipboard-read', 'clipboard-write']
  })
  const focused = page.locator(':focus')
  const press = key => page.keyboard.press(key)

  // Whatever is passed on the way must be on show: nothing in a hidden tab or a covered screen.
  async function tabTo(control) {
    await expect(control).toBeVisible()
    for (let stops = 0; stops < 40 && (await control.and(focused).count()) === 0; stops++) {
      await press('Tab')
      expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0)
    }
    await expect(control).toBeFocused()
    await expect(control).toHaveCSS('outline-style', 'solid')
  }

  const more = button(page.getByRole('banner'), 'More')
  await tabTo(more)
  await press('Enter')
  await expect(page.getByRole('menuitem').first()).toBeFocused()
  await expectAccessible(page)
  await press('Escape')
  await expect(more).toBeFocused()
  await press('Space')
  await tabTo(page.getByRole('menuitem', { name: 'Share' }))
  await press('Space')
  await expect(page.getByRole('alert')).toHaveText('Link copied')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url())
  await expect(page.getByRole('menu')).toBeHidden()

  await tabTo(button(page, 'Back'))
  await press('Enter')
  await tabTo(page.getByRole('tab', { name: 'My Page' }))
  await press('Space')
  await tabTo(page.getByRole('switch'))
  await press('Space')
  await expect(page.getByRole('switch')).toBeChecked()

  await tabTo(button(page, 'Muted words'))
  await press('Enter')
  await tabTo(button(page, 'Back'))
  await press('Enter')
  await expect(button(page, 'Muted words')).toBeFocused()
})

test('My Page holds at 320 pt, dark, in Japanese, with the largest text and the longest handle', async ({
  server,
  openApp
}) => {
  const listener = await server.listener({ handle: 'W'.repeat(20) })
  const page = await openApp(listener, 'me', {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
    locale: 'ja-JP',
    reducedMotion: 'reduce'
  })
  await button(page, '文字サイズ').click()
  await expectFinished(page, '文字サイズ')
  await page.getByRole('radio', { name: '特大' }).click()
  await expectFinished(page, 'マイページ')
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja')

  for (const name of ['名前を変更', 'ガイドライン', '保存している情報', 'アカウントを削除']) {
    await button(page, name).click()
    await expectFinished(page, name)
    await button(page, '戻る').click()
  }
  await button(page, 'ミュートワード').click()
  await page.getByRole('textbox').fill('W'.repeat(40))
  await button(page, '追加').click()
  await expect(button(page, 'ミュートを解除')).toBeVisible()
  await expectFinished(page, 'ミュートワード')
})
