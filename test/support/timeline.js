import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'

// An episode of a new program. `startedAgo` is a PostgreSQL interval, or null for no start time.
export async function addEpisode(db, { startedAgo = '10 minutes' } = {}) {
  const episode = await db.row(
    `WITH program AS (
       INSERT INTO programs (name, name_normalized, name_loose, genre)
       VALUES ($1, $1, $1, 'talk') RETURNING id)
     INSERT INTO episodes (program_id, air_date, start_at)
     SELECT id, current_date, date_trunc('second', now()) - $2::interval FROM program
     RETURNING id, program_id, start_at`,
    [randomUUID(), startedAgo]
  )
  const path = `/episodes/${episode.id}`

  async function bodyOf(request, expected) {
    const { status, body } = await request
    assert.equal(status, expected, JSON.stringify(body))
    return body
  }

  return {
    ...episode,
    path,
    post: (author, text, rest) => bodyOf(author.post(`${path}/posts`, { text, ...rest }), 201),
    read: (viewer, query) => bodyOf(viewer.get(`${path}/posts?${new URLSearchParams(query)}`), 200),
    heatmap: viewer => bodyOf(viewer.get(`${path}/heatmap`), 200),
    highlights: async viewer => (await bodyOf(viewer.get(`${path}/highlights`), 200)).items
  }
}

export const react = (listener, post, emojiKey = 'laugh') =>
  listener.put(`/posts/${post.id}/reactions/${emojiKey}`)

export const unreact = (listener, post, emojiKey = 'laugh') =>
  listener.delete(`/posts/${post.id}/reactions/${emojiKey}`)

export const vote = (listener, post, optionIndex) =>
  listener.post(`/polls/${post.poll.id}/vote`, { optionIndex })

export const textsOf = ({ items }) => items.map(post => post.text)

// A new episode, and three listeners who have not met.
export async function openShow(server, options) {
  const [ann, bob, cy] = await server.listeners(3)
  return { show: await addEpisode(server.db, options), ann, bob, cy }
}

export const withPoll = (duration = 'open') => ({
  poll: { options: ['Tea', 'Coffee', 'Milk'], duration }
})
