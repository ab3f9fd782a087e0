import { addDays, wallClock, weekdayOf, zonedInstant } from '@dialglow/rules/clock'
import { range } from 'es-toolkit'

import { addEpisode } from '../../../server/src/episodes/writes.js'
import { noteTimelineActivity } from '../../../server/src/notifications/index.js'
import { seedPosts } from '../posts.js'
import { LISTENERS } from './people.js'
import { PROGRAMS } from './programs.js'
import { composeTalk } from './talk.js'

const MINUTE = 60_000
const USUAL_MINUTES = 120
// Long enough that a day of restarts never runs out of programs with a free air date.
const LIVE_MINUTES = 240

const audienceFor = (db, language) =>
  db.rows(
    `SELECT id FROM users WHERE handle = ANY($1) AND status = 'active'
     ORDER BY array_position($1, handle)`,
    [LISTENERS.filter(one => one.language === language).map(one => one.handle)]
  )

async function air(db, { id, language }, fields, count) {
  const people = await audienceFor(db, language)
  const episode = await db.transaction(tx => addEpisode(tx, people.at(-1).id, id, fields))
  await seedPosts(db, episode.id, composeTalk(episode, { language, count, people }))
  return episode.id
}

export async function seedPastEpisodes(db, program) {
  const { timeZone, weekdays, startTime, titles, posts } = program
  const today = wallClock(Date.now(), timeZone).date
  const hasEnded = date =>
    Date.parse(zonedInstant(date, startTime, timeZone)) < Date.now() - USUAL_MINUTES * MINUTE
  const airDates = range(1, 30)
    .map(days => addDays(today, -days))
    .filter(date => weekdays.includes(weekdayOf(date)) && hasEnded(date))

  for (const [age, title] of titles.entries()) {
    const fields = { airDate: airDates[age], title, startTime, durationMinutes: USUAL_MINUTES }
    await air(db, program, fields, age === 0 ? posts : Math.min(posts, 28 - 3 * age))
  }
}

export async function ensureOnAir(db) {
  const onAir = await db.row(
    `SELECT FROM episodes episode JOIN programs program ON program.id = program_id
     WHERE episode.status = 'visible' AND program.status = 'visible' AND post_count > 0
       AND now() BETWEEN start_at AND start_at + (duration_minutes - 10) * interval '1 minute'`
  )
  if (onAir) return

  for (const sample of PROGRAMS) {
    const { date: airDate, time: startTime } = wallClock(Date.now() - 42 * MINUTE, sample.timeZone)
    const free = await db.row(
      `SELECT id FROM programs WHERE name = $1 AND status = 'visible' AND NOT EXISTS (
         SELECT FROM episodes WHERE program_id = programs.id AND air_date = $2)`,
      [sample.name, airDate]
    )
    if (!free || (await audienceFor(db, sample.language)).length < 2) continue

    const fields = { airDate, title: '', startTime, durationMinutes: LIVE_MINUTES }
    const episodeId = await air(db, { ...sample, ...free }, fields, 240)
    return db.transaction(tx => noteTimelineActivity(tx, [{ id: episodeId, version: 0 }]))
  }
}
