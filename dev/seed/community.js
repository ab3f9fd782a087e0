// The sample community. Every name in it is invented.
import { keyBy } from 'es-toolkit'

import { follow } from '../../server/src/programs/follows.js'
import { createProgram } from '../../server/src/programs/index.js'
import { seedAccounts } from './accounts.js'
import { seedPastEpisodes } from './sample/episodes.js'
import { seedMeetups } from './sample/meetups.js'
import { LISTENERS, NUISANCES, OPERATOR } from './sample/people.js'
import { PROGRAMS } from './sample/programs.js'
import { seedReportedPosts, seedReports } from './sample/reports.js'
import { seedRequests } from './sample/requests.js'

export { ensureOnAir } from './sample/episodes.js'
export { SAMPLE_LOGINS } from './sample/people.js'

async function seedProgram(db, { weekly, ...sample }, fans) {
  const { weekdays, startTime } = sample
  const slot = weekly ? { weekdays, startTime, durationMinutes: 120 } : null
  const program = await db.transaction(tx => createProgram(tx, { ...sample, slot }, fans[0].id))
  for (const fan of fans) await follow(db, fan.id, program.id)
  await seedPastEpisodes(db, { ...sample, id: program.id })
  return program
}

export async function seedCommunity(db) {
  const accounts = await seedAccounts(db, [...LISTENERS, OPERATOR, ...NUISANCES])
  const people = keyBy(accounts, account => account.handle)

  const programs = {}
  for (const [rank, sample] of PROGRAMS.entries()) {
    const speakers = LISTENERS.filter(({ language }) => language === sample.language)
    const fans = speakers.slice(rank < 6 ? 0 : rank / 2, speakers.length - rank / 2)
    programs[sample.name] = await seedProgram(
      db,
      sample,
      fans.map(fan => people[fan.handle])
    )
  }

  const posts = await seedReportedPosts(db, people)
  for (const seed of [seedMeetups, seedRequests, seedReports]) {
    await db.transaction(tx => seed(tx, { people, programs, posts }))
  }
  return people
}
