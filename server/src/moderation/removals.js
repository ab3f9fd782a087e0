import { setEpisodeStatus } from '../episodes/index.js'
import { notFound } from '../http/errors.js'
import { cancelMeetupsOf, removeMeetup, restoreMeetup } from '../meetups/index.js'
import { setProgramStatus } from '../programs/index.js'
import { readTarget } from '../reports/targets.js'
import { removePosts, restorePosts } from '../timeline/index.js'
import { logAction } from './log.js'

// A removal is { targetType, targetId, authorId }. One that takes down posts, the reported one or
// a user's recent ones, lists them in `postIds`. These are the others.
const KINDS = {
  meetup: { remove: removeMeetup, restore: restoreMeetup },
  episode: {
    remove: (tx, id) => setEpisodeStatus(tx, id, 'removed'),
    restore: (tx, id) => setEpisodeStatus(tx, id, 'visible')
  },
  program: {
    async remove(tx, id) {
      await cancelMeetupsOf(tx, id)
      await setProgramStatus(tx, id, 'removed')
    },
    restore: (tx, id) => setProgramStatus(tx, id, 'visible')
  }
}

export async function recentPostIds(db, authorId) {
  const recent = await db.rows(
    `SELECT id FROM posts
     WHERE author_id = $1 AND status = 'visible' AND created_at > now() - interval '1 day'`,
    [authorId]
  )
  return recent.map(post => post.id)
}

// Each removal is logged, and so restored, by itself.
export async function remove(tx, operatorId, removals) {
  // All posts go in one call, which locks their episodes in order.
  const postIds = removals.flatMap(removal => removal.postIds ?? [])
  if (postIds.length > 0) await removePosts(tx, postIds)

  for (const removal of removals) {
    if (!removal.postIds) await KINDS[removal.targetType].remove(tx, removal.targetId)
    await logAction(tx, { ...removal, operatorId, action: 'remove' })
  }
}

export async function restore(tx, operatorId, actionId) {
  const removal = await tx.row(
    `SELECT * FROM moderation_actions WHERE id = $1 AND action = 'remove' FOR UPDATE`,
    [actionId]
  )
  if (!removal) throw notFound()
  if (removal.restoredAt) return

  if (removal.postIds) await restorePosts(tx, removal.postIds)
  else await KINDS[removal.targetType].restore(tx, removal.targetId)
  await tx.query('UPDATE moderation_actions SET restored_at = now() WHERE id = $1', [actionId])
  await logAction(tx, { ...removal, operatorId, action: 'restore' })
}

export async function removeEpisode(tx, operatorId, targetId) {
  if (!(await KINDS.episode.remove(tx, targetId))) throw notFound()
  const { authorId } = await readTarget(tx, 'episode', targetId)
  await logAction(tx, { operatorId, action: 'remove', targetType: 'episode', targetId, authorId })
}
