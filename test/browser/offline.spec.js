import { range } from 'es-toolkit'

import { codeIn } from '../support/codes.js'
import { addEpisode, textsOf } from '../support/timeline.js'
import { expect, expectAccessible, test } from './fixtures.js'
import { button, chooseForPost, composerOf, rowOf, say } from './room.js'

const isApi = url => !url.pathname.startsWith('/app/')

const drafts = page => page.getByTestId('draft')
const draftOf = (page, text) => drafts(page).filter({ hasText: text })
const banner = page => page.getByText('You’re offline').filter({ visible: true })

// Lets a test cut the API and the socket while the page itself still loads, as an installed app's
// code does.
function createLine() {
  const sockets = new Set()
  const line = {
    http: true,
    socket: true,
    async prepare(page) {
      await page.route(isApi, route => (line.http ? route.fallback() : route.abort()))
      await page.routeWebSocket(/socket\.io/, socket => {
        if (!line.socket) return socket.close()
        sockets.add(socket)
        socket.connectToServer()
      })
    },
    async cut() {
      line.http = line.socket = false
      await Promise.all([...sockets].map(socket => socket.close()))
    },
    mend: () => (line.http = line.socket = true)
  }
  return line
}

async function queue(page, text) {
  await say(page, text)
  await expect(draftOf(page, text)).toContainText('Waiting to send')
}

test('in airplane mode a post is queued and other taps refused, and it sends on reconnect', async ({
  server,
  openApp
}) => {
  const [ann, bob] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  await episode.post(bob, 'Before the tunnel')
  const page = await openApp(ann, `episodes/${episode.id}`)
  const laugh = button(rowOf(page, 'Before the tunnel'), /^Laugh/)
  await expect(laugh).toBeVisible()

  await page.context().setOffline(true)
  await expect(banner(page)).toBeVisible()
  await queue(page, 'From the tunnel')
  await laugh.click()
  await expect(page.getByText('That needs a connection')).toBeVisible()
  await expect(laugh).toHaveAttribute('aria-pressed', 'false')
  await expectAccessible(page)
  await episode.post(bob, 'Meanwhile')

  await page.context().setOffline(false)
  await expect(page.getByTestId('post')).toHaveCount(3)
  await expect(rowOf(page, 'From the tunnel')).toBeVisible()
  await expect(drafts(page).or(banner(page))).toHaveCount(0)
  const { items } = await episode.read(bob)
  expect(items.map(post => [post.text, post.reactionCounts.laugh])).toEqual([
    ['Before the tunnel', 0],
    ['Meanwhile', 0],
    ['From the tunnel', 0]
  ])
})

test('drafts in two episodes outlive a reload with no server, and go out from Home', async ({
  server,
  openApp
}) => {
  const [ann, bob] = await server.listeners(2)
  const [first, second] = [await addEpisode(server.db), await addEpisode(server.db)]
  await first.post(bob, 'In the first')
  await second.post(bob, 'In the second')
  await server.db.query(`UPDATE programs SET name = 'Night Owls' WHERE id = $1`, [first.programId])
  const line = createLine()
  const page = await openApp(ann, '', { prepare: line.prepare })
  const visit = async (episode, text) => {
    await page.goto(`episodes/${episode.id}`)
    await expect(rowOf(page, text)).toBeVisible()
  }
  await expect(page.getByText('Night Owls').first()).toBeVisible()
  await visit(second, 'In the second')
  await visit(first, 'In the first')

  await line.cut()
  await expect(banner(page)).toBeVisible()
  await queue(page, 'One')
  await visit(second, 'In the second')
  await queue(page, 'Two')
  await visit(first, 'In the first')
  await queue(page, 'Three')
  await composerOf(page).fill('Half a thought')

  await page.reload()
  await expect(drafts(page)).toHaveCount(2)
  await expect(composerOf(page)).toHaveValue('Half a thought')
  await page.goto('')
  await expect(banner(page)).toBeVisible()
  await expect(page.getByText('Night Owls').first()).toBeVisible()

  line.mend()
  const sent = () =>
    server.db.rows('SELECT episode_id, text FROM posts WHERE author_id = $1 ORDER BY created_at', [
      ann.id
    ])
  await expect.poll(sent).toEqual([
    { episodeId: first.id, text: 'One' },
    { episodeId: second.id, text: 'Two' },
    { episodeId: first.id, text: 'Three' }
  ])
  await expect(banner(page)).toHaveCount(0)
})

test('with sockets blocked the room is polled, and a post whose answer is lost is made once', async ({
  server,
  openApp
}) => {
  const [ann, bob] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  const line = Object.assign(createLine(), { socket: false })
  const answers = []
  const page = await openApp(ann, `episodes/${episode.id}`, {
    async prepare(page) {
      await page.clock.install()
      await line.prepare(page)
      await page.route('**/posts', async route => {
        if (route.request().method() !== 'POST') return route.fallback()
        const response = await route.fetch()
        await (answers.push(response.status()) === 1 ? route.abort() : route.fulfill({ response }))
      })
    }
  })

  await button(page, 'Write the first post').click()
  await say(page, 'Only once')
  await expect.poll(() => answers).toEqual([201, 200])
  await expect(rowOf(page, 'Only once')).toHaveCount(1)
  await expect(drafts(page).or(banner(page))).toHaveCount(0)

  for (const text of ['First poll', 'Second poll']) {
    await episode.post(bob, text)
    await page.clock.fastForward(20_000)
    await expect(rowOf(page, text)).toBeVisible({ timeout: 40_000 })
  }
  expect(textsOf(await episode.read(bob))).toEqual(['Only once', 'First poll', 'Second poll'])
})

test('fifteen drafts wait out the limit of ten a minute, and all arrive in order', async ({
  server,
  openApp
}) => {
  const ann = await server.listener()
  const episode = await addEpisode(server.db)
  const prepare = page => page.clock.install()
  const page = await openApp(ann, `episodes/${episode.id}`, { prepare })
  await button(page, 'Write the first post').click()
  const texts = range(15).map(at => `Draft ${at}.`)

  await page.context().setOffline(true)
  for (const text of texts) await queue(page, text)
  await page.context().setOffline(false)
  await expect(draftOf(page, 'Draft 14.')).toContainText('will go by itself')
  expect(textsOf(await episode.read(ann))).toEqual(texts.slice(0, 10))

  await server.ageLimits('1 minute')
  await page.clock.fastForward(62_000)
  await expect(rowOf(page, 'Draft 14.')).toBeVisible()
  expect(textsOf(await episode.read(ann))).toEqual(texts)
})

test('a refused draft keeps its text and says why, and holds up no other', async ({
  server,
  openApp
}) => {
  const [ann, bob] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  const parent = await episode.post(bob, 'Soon gone')
  const page = await openApp(ann, `episodes/${episode.id}`)
  const setStatus = (table, { id }, status) =>
    server.db.query(`UPDATE ${table} SET status = $2 WHERE id = $1`, [id, status])
  async function whileOffline(texts, meanwhile) {
    await page.context().setOffline(true)
    await expect(banner(page)).toBeVisible()
    for (const text of texts) await queue(page, text)
    await meanwhile()
    await page.context().setOffline(false)
  }

  await chooseForPost(page, 'Soon gone', 'Reply')
  await whileOffline(['My reply', 'My next'], () => bob.delete(`/posts/${parent.id}`))
  await expect(draftOf(page, 'My reply')).toContainText('The post you replied to is gone')
  await expect(rowOf(page, 'My next')).toBeVisible()
  await button(drafts(page), 'Edit').click()
  await expect(composerOf(page)).toHaveValue('My reply')
  await composerOf(page).press('Enter')
  await expect(rowOf(page, 'My reply')).toBeVisible()

  await whileOffline(['While suspended'], () => setStatus('users', ann, 'suspended'))
  await expect(draftOf(page, 'While suspended')).toContainText('Not sent')
  await whileOffline([], () => setStatus('users', ann, 'active'))
  await button(drafts(page), 'Retry').click()
  await expect(rowOf(page, 'While suspended')).toBeVisible()

  await whileOffline(['To nowhere'], () => setStatus('episodes', episode, 'removed'))
  await expect(page.getByText('This episode isn’t here')).toBeVisible()
  await button(draftOf(page, 'To nowhere'), 'Discard').click()
  await button(page.getByRole('dialog'), 'Discard').click()
  await expect(drafts(page)).toHaveCount(0)
})

test('a draft waits through an ended session, and goes out after signing in again', async ({
  server,
  openApp
}) => {
  const [ann, bob] = await server.listeners(2)
  const episode = await addEpisode(server.db)
  const page = await openApp(ann, `episodes/${episode.id}`)
  await button(page, 'Write the first post').click()
  await page.context().setOffline(true)
  await queue(page, 'Still here')
  await ann.delete('/auth/session')
  await page.context().setOffline(false)

  await expect(page.getByText('You’ve been signed out')).toBeVisible()
  await button(page, 'Continue with email').click()
  await page.getByRole('textbox', { name: 'Email address' }).fill(ann.email)
  await button(page, 'Send code').click()
  await expect.poll(() => server.outbox).toHaveLength(1)
  await page.getByRole('textbox', { name: '8-digit code' }).fill(codeIn(server.outbox[0].text))
  await expect.poll(async () => textsOf(await episode.read(bob))).toEqual(['Still here'])
})

test('a post sent while the room loads is in sight, and so is text whose room has gone', async ({
  server,
  openApp
}) => {
  const [ann, operator] = await server.listeners([{}, { role: 'operator' }])
  const episode = await addEpisode(server.db)
  let answer
  const held = new Promise(resolve => (answer = resolve))
  const page = await openApp(ann, `episodes/${episode.id}`, {
    prepare: page => page.route(/\/posts(\?|$)/, route => held.then(() => route.continue()))
  })
  await say(page, 'Anyone there?')
  await expect(draftOf(page, 'Anyone there?')).toBeInViewport()
  await expect(page.getByRole('progressbar').last()).toBeVisible()

  answer()
  await expect(rowOf(page, 'Anyone there?')).toBeVisible()
  await composerOf(page).fill('Half a thought')
  await operator.post(`/moderation/episodes/${episode.id}/remove`)
  await expect(page.getByText('You were writing this')).toBeVisible()
  await expect(page.getByText('Half a thought')).toBeVisible()
})

test('two windows keep each other’s settings, text and drafts, and sign out together', async ({
  server,
  openApp
}) => {
  const ann = await server.listener()
  const episode = await addEpisode(server.db)
  const first = await openApp(ann, `episodes/${episode.id}`)
  const second = await first.context().newPage()
  await second.goto(first.url())

  await composerOf(second).fill('Ha')
  await composerOf(first).fill('A long thought')
  await say(second, 'Ha!')
  await expect(rowOf(first, 'Ha!')).toBeVisible()
  await first.reload()
  await expect(composerOf(first)).toHaveValue('A long thought')

  await episode.post(await server.listener(), 'The winner is')
  await expect(rowOf(second, 'The winner is')).toBeVisible()
  await first.goto('me/muted-words')
  await first.getByRole('textbox').fill('winner')
  await button(first, 'Mute').click()
  await expect(rowOf(second, 'The winner is')).not.toBeAttached()

  await first.goto('me')
  await first.context().setOffline(true)
  await queue(second, 'Not sent yet')
  await button(first, /^Sign out/).click()
  await button(first.getByRole('dialog'), /sign out/i).click()
  await expect(button(second, 'Read the full guidelines')).toBeVisible()
})
