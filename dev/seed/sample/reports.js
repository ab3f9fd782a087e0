import { randomUUID } from 'node:crypto'

import { block } from '../../../server/src/blocks/blocks.js'
import { review } from '../../../server/src/moderation/review.js'
import { fileReport } from '../../../server/src/reports/fileReport.js'
import { seedPosts } from '../posts.js'
import { OPERATOR } from './people.js'

const CASES = [
  {
    author: 'deals_4_you',
    text: 'Cheap headphones!!! Message me now!!!',
    reason: 'spam',
    reporters: ['ward_seven'],
    decision: { removeContent: true, suspensionReason: 'Advertising in several timelines.' }
  },
  {
    author: 'heckler_99',
    text: 'Only idiots would stay up for this.',
    reason: 'harassment',
    note: 'They say this every week.',
    reporters: ['quiet_carriage', 'thesis_due'],
    hoursAgo: 26
  },
  {
    author: 'dial_twiddler',
    text: 'I have a spare aerial, free to a good home.',
    reason: 'spam',
    reporters: ['gritter_one'],
    hoursAgo: 2
  }
]

export async function seedReports(tx, { people, posts }) {
  for (const [index, { reason, note, reporters, decision, hoursAgo = 0 }] of CASES.entries()) {
    const targetId = posts[index].id
    for (const reporter of reporters) {
      const ownNote = reporter === reporters[0] ? note : undefined
      await fileReport(tx, people[reporter].id, {
        targetType: 'post',
        targetId,
        reason,
        note: ownNote
      })
    }
    const { id } = await tx.row(
      `UPDATE reports SET created_at = now() - $2 * interval '1 hour', alerted_at = now()
       WHERE target_id = $1 RETURNING id`,
      [targetId, hoursAgo]
    )
    if (decision) await review(tx, people[OPERATOR.handle].id, id, decision)
  }
  await block(tx, people.nightbaker.id, people.heckler_99.id)
}

export async function seedReportedPosts(db, people) {
  const latest = await db.row(
    `SELECT episode_id, max(created_at) created_at FROM posts WHERE author_id IN (
       SELECT id FROM users WHERE language = 'en')
     GROUP BY episode_id HAVING max(created_at) < now() - interval '2 days' ORDER BY 2 DESC`
  )
  const posts = CASES.map(({ author, text }) => ({
    id: randomUUID(),
    authorId: people[author].id,
    text,
    createdAt: latest.createdAt
  }))
  await seedPosts(db, latest.episodeId, posts)
  return posts
}
