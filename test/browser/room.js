import { recountEpisode } from '../../server/src/timeline/index.js'
import { addEpisode } from '../support/timeline.js'

// An episode in which `author` posted "Post N" every `gap` seconds from the start, N from 0.
export async function addTalkativeEpisode(server, author, { startedAgo, count, gap }) {
  const episode = await addEpisode(server.db, { startedAgo })
  await server.db.query(
    `INSERT INTO posts (episode_id, program_id, author_id, seq, version, text, moment, created_at)
     SELECT id, program_id, $2, n + 1, n + 1, 'Post ' || n, floor(n * $4::float),
            start_at + make_interval(secs => n * $4::float)
     FROM episodes, generate_series(0, $3::integer - 1) n WHERE id = $1`,
    [episode.id, author.id, count, gap]
  )
  await recountEpisode(server.db, episode.id)
  return episode
}

// Each listener reacted to "Post N" as it appeared.
export async function addReactions(server, episode, { number, listeners, emojiKey = 'laugh' }) {
  await server.db.query(
    `INSERT INTO reactions (post_id, user_id, emoji_key, created_at)
     SELECT id, unnest($3::uuid[]), $4, created_at FROM posts WHERE episode_id = $1 AND seq = $2`,
    [episode.id, number + 1, listeners.map(({ id }) => id), emojiKey]
  )
  await recountEpisode(server.db, episode.id)
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

export const composerOf = page => page.getByRole('textbox', { name: 'Your post' })

export const rowOf = (page, text) =>
  page.getByTestId('post').filter({ has: page.getByText(text, { exact: true }) })

export async function say(page, text) {
  await composerOf(page).fill(text)
  await composerOf(page).press('Enter')
}

export async function chooseForPost(page, text, item) {
  await button(rowOf(page, text), /^More for/).click()
  await page.getByRole('menuitem', { name: item }).click()
}
