// What listeners do before a test's own story starts, all through the API.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'

import { wallClock } from '@dialglow/rules/clock'

const MINUTE = 60_000

export async function ok(request) {
  const { status, body } = await request
  assert.ok(status < 300, `Answered ${status}: ${JSON.stringify(body)}`)
  return body
}

export const itemsOf = async request => (await ok(request)).items

export const programFields = () => ({ name: randomUUID(), genre: 'talk', allowSimilar: true })

export const meetupFields = () => ({
  title: 'Breakfast after the show',
  startsAt: new Date(Date.now() + 3 * 24 * 60 * MINUTE).toISOString(),
  area: 'Leeds',
  capacity: 6,
  description: 'Toast and talk.',
  safetyAccepted: true
})

export const addProgram = (creator, fields) =>
  ok(creator.post('/programs', { ...programFields(), ...fields }))

// An episode that went on air half an hour ago, of a program of its own.
export async function openRoom(creator, fields) {
  const { id } = await addProgram(creator, fields)
  const { date, time } = wallClock(Date.now() - 30 * MINUTE, 'UTC')
  return ok(creator.post(`/programs/${id}/episodes`, { airDate: date, startTime: time }))
}

export const say = (author, episode, text, fields) =>
  ok(author.post(`/episodes/${episode.id}/posts`, { text, ...fields }))

export const ask = (author, episode, text, options = ['Yes', 'No']) =>
  say(author, episode, text, { poll: { options, duration: 'open' } })

export const hostMeetup = (host, programId, fields) =>
  ok(host.post(`/programs/${programId}/meetups`, { ...meetupFields(), ...fields }))

export const report = (reporter, targetType, { id }, fields) =>
  ok(reporter.post('/reports', { targetType, targetId: id, reason: 'spam', ...fields }))

export const decide = (operator, { id }, decision, body) =>
  operator.post(`/moderation/reports/${id}/${decision}`, body)

export const timelineOf = async (viewer, episode) =>
  (await itemsOf(viewer.get(`/episodes/${episode.id}/posts`))).map(post =>
    post.status === 'removed' ? '(removed)' : post.text
  )
