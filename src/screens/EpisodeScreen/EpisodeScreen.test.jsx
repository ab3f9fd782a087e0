import { activateKeepAwake } from '@sayem314/react-native-keep-awake'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Linking, Share } from 'react-native'

import { fill, press, renderApp } from '../../../test/app/renderApp.jsx'
import { createMemoryBackend } from '../../../test/memory/index.js'

let backend, ann, ben, episode

beforeEach(async () => {
  backend = createMemoryBackend()
  ann = backend.addListener({ handle: 'ann' })
  ben = backend.addListener({ handle: 'ben' })
  const { body: program } = await backend.api.request({
    method: 'POST',
    path: '/programs',
    token: ben.token,
    body: { name: 'Midnight Mailbag', genre: 'comedy' }
  })
  episode = backend.insert('episodes', {
    programId: program.id,
    airDate: '2027-01-09',
    startAt: new Date(Date.now() - 30 * 60_000).toISOString(),
    durationMinutes: 60
  })
})

const open = (query = '') =>
  renderApp({ backend, listener: ann, path: `episodes/${episode.id}${query}` })
const post = ({ user }, text, rest) => backend.feed.addPost(user, episode, { text, ...rest })
const atMoment = moment => ({
  createdAt: new Date(Date.parse(episode.startAt) + moment * 1000).toISOString()
})
const sentTexts = () => backend.all('posts').map(({ text }) => text)

async function say(text) {
  await fill('Your post', text)
  await press('Send')
}

test('a post shows before the server answers, sent by the keyboard’s own key', async () => {
  await open()
  const answer = backend.delay(/^POST .*posts$/)
  await fill('Your post', 'He kept the goat')
  const field = screen.getByLabelText('Your post')
  fireEvent(field, 'keyPress', { nativeEvent: { key: 'Enter' } })
  expect(field).toHaveDisplayValue('He kept the goat')
  fireEvent(field, 'submitEditing')
  expect(await screen.findByTestId('draft')).toHaveTextContent(/Sending….*He kept the goat/)
  expect(field).toHaveDisplayValue('')

  await act(async () => answer())
  expect(await screen.findByTestId('post')).toHaveTextContent(/He kept the goat/)
  expect(screen.queryByTestId('draft')).toBeNull()
})

test('near the limit characters are counted as they are seen, and one too many is kept back', async () => {
  await open()
  await say('👨‍👩‍👧'.repeat(281))
  expect(screen.getByText('281/280')).toBeOnTheScreen()
  expect(screen.getByText('Use at most 280 characters.')).toBeOnTheScreen()
  await say(' \u200B ')
  expect(sentTexts()).toEqual([])

  await say('👨‍👩‍👧'.repeat(280))
  expect(sentTexts()).toHaveLength(1)
})

test('a reaction shows at once, and is put back with the reason if it is refused', async () => {
  post(ben, 'Wait for it')
  await open()
  const answer = backend.delay(/reactions/)
  backend.refuse(/reactions/, 429)
  await press('Laugh, 0')
  expect(screen.getByLabelText('Laugh, 1')).toBeSelected()

  await act(async () => answer())
  expect(await screen.findByText(/That’s the limit for now/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Laugh, 0')).not.toBeSelected()
})

test('a reaction redraws one row, and typing redraws none', async () => {
  const [, second] = ['One', 'Two', 'Three'].map(text => post(ben, text))
  await open()
  await screen.findByText('One')
  const rowsRedrawnBy = async change => {
    const before = screen.getAllByTestId('post').map(row => row.props)
    await change()
    const redrawn = screen.getAllByTestId('post').filter(row => !before.includes(row.props))
    return redrawn.map(row => row.props.id)
  }

  const bensTap = () => act(async () => backend.feed.react(ben.user, second, 'clap'))
  expect(await rowsRedrawnBy(bensTap)).toEqual([second.id])
  expect(await rowsRedrawnBy(() => press('Applause, 1'))).toEqual([second.id])
  expect(await rowsRedrawnBy(() => fill('Your post', 'Ha'))).toEqual([])
})

test('a reply quotes its parent, and outlives it', async () => {
  post(ann, 'Forty loaves in')
  await open()
  await press('More for ann’s post')
  await press('Reply', 'menuitem')
  expect(screen.getByText('Replying to ann')).toBeOnTheScreen()
  await say('Fifty now')
  await press('In reply to ann: Forty loaves in')

  const parent = screen
    .getAllByTestId('post')
    .find(row => within(row).queryByText('Forty loaves in'))
  fireEvent.press(within(parent).getByLabelText('More for ann’s post'))
  await press('Delete', 'menuitem')
  await press('Delete')
  expect(screen.getByTestId('post')).toHaveTextContent(/Fifty now/)
})

test('an author closes their poll, and then everyone’s votes show', async () => {
  const { poll } = post(ann, 'Settle it', { poll: { options: ['Tea', 'Cocoa'], duration: 'open' } })
  poll.votes[ben.user.id] = 1
  await open()
  await press('Close poll')
  await press('End voting')
  await press('Cocoa, 100%')
  expect(screen.getByText('1 vote · closed')).toBeOnTheScreen()
  expect(screen.getByText('This poll has closed.')).toBeOnTheScreen()
})

test('two taps make someone vanish, and what you were typing stays', async () => {
  post(ben, 'Buy followers')
  await open()
  await fill('Your post', 'As I was saying')
  await press('More for ben’s post')
  await press('Block ben', 'menuitem')
  expect(await screen.findByText('It’s quiet in here')).toBeOnTheScreen()
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('As I was saying')
})

test('an author sees a removal and the reason for a suspension at once', async () => {
  const { id } = post(ann, 'Something unkind')
  await open()
  await act(async () => {
    backend.feed.removePost(id)
    Object.assign(ann.user, { status: 'suspended', suspensionReason: 'Insulting a caller' })
    backend.emitter.toUser(ann.user.id, 'account:changed', ann.user)
  })
  expect(await screen.findByText('Insulting a caller')).toBeOnTheScreen()
  expect(screen.getByText('This post was removed')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Your post')).toBeNull()
})

test('a refused post keeps its text to edit and retry, and is found in My posts', async () => {
  const { quit } = await open()
  const relent = backend.refuse(/^POST .*posts$/, 403, { code: 'forbidden' })
  await say('What was that sogn?')
  await press('Edit')
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('What was that sogn?')
  await say('What was that song?')
  await quit()

  await renderApp({ backend, listener: ann, path: 'me/posts' })
  await press('Open episode')
  relent()
  await press('Retry')
  expect(sentTexts()).toEqual(['What was that song?'])
})

test('a timeline that fails to load says so, and Retry brings it', async () => {
  post(ben, 'Still here')
  const recover = backend.refuse(/^GET .*posts$/, 500)
  await open()
  const retry = await screen.findByText('Retry')
  recover()
  fireEvent.press(retry)
  expect(await screen.findByText('Still here')).toBeOnTheScreen()
})

test('behind a show that is on air, later posts stay hidden until Back to live', async () => {
  post(ben, 'Here comes the letter', atMoment(590))
  post(ben, 'It was the goat', atMoment(700))
  await open('?along=true&moment=600')
  expect(await screen.findByText('Here comes the letter')).toBeOnTheScreen()
  expect(screen.queryByText('It was the goat')).toBeNull()

  await press('10:00. Type a time')
  await fill('Time into the show', '45:00')
  await press('Go there')
  expect(screen.getByText(/You can go as far as 3\d:/)).toBeOnTheScreen()
  await fill('Time into the show', '1:00')
  await press('Go there')
  expect(await screen.findByText('Listen with the room')).toBeOnTheScreen()

  await press('Back to live')
  expect(await screen.findByText('It was the goat')).toBeOnTheScreen()
})

test('a late post leads to its moment, which can be shared, and its link opens', async () => {
  post(ben, 'The song: https://example.com/song', { moment: 750 })
  await open()
  await press('Listened later. Go to 12:30')
  expect(backend.calls.map(call => call.query.around)).toContain(atMoment(750).createdAt)

  Linking.openURL.mockResolvedValue()
  await press('https://example.com/song', 'link')
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/song')

  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  await press('More for ben’s post')
  await press('Share this moment (12:30)', 'menuitem')
  expect(JSON.stringify(share.mock.lastCall)).toContain(`/episodes/${episode.id}?moment=750`)
})

test('the menu keeps the screen on, and lets only an operator remove the episode', async () => {
  const { quit } = await open()
  await press('More')
  expect(screen.queryByText(/(Edit|Remove) episode/)).toBeNull()
  await press('Keep the screen on', 'menuitem')
  expect(activateKeepAwake).toHaveBeenCalled()
  await quit()

  ann.user.role = 'operator'
  await open()
  await press('More')
  expect(screen.getAllByText(/(Edit|Remove) episode/)).toHaveLength(2)
})

test('offline, Listen along says that it needs a connection and leaves the posts in place', async () => {
  post(ben, 'Still readable')
  const { setConnected } = await open()
  backend.fail(/./)
  await setConnected(false)
  await press('Listen along')
  expect(await screen.findByText(/That needs a connection/)).toBeOnTheScreen()
  expect(await screen.findByText('Still readable')).toBeOnTheScreen()
})

test('a link to a post that has gone opens its room and says so', async () => {
  const { id } = post(ben, 'Oops')
  backend.feed.deletePost(id)
  post(ben, 'Never mind')
  await open(`?postId=${id}`)
  expect(await screen.findByText('That post isn’t here any more.')).toBeOnTheScreen()
  expect(screen.getByText('Never mind')).toBeOnTheScreen()
})
