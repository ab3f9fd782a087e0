// Turns what a room read from the feed into the events that each of its listeners gets.
import { groupBy } from 'es-toolkit'

const EVENTS = ['post:new', 'post:update', 'post:removed', 'reaction:update', 'poll:update']

// An author is told that an operator removed their post.
const toldOfRemoval = ({ body }) => (body?.post?.status === 'removed' ? body.post.authorId : null)

// The users to whom a change does not look as it does to everyone else, one list for each reason.
const singledOut = change => [
  change.keptFrom,
  change.body?.quoteKeptFrom ?? [],
  change.poll?.voters ?? [],
  toldOfRemoval(change) ? [toldOfRemoval(change)] : []
]

// Maps users to a key that is equal for those who get the same events. Most are not in it.
function audienceKeys(changes) {
  const keys = new Map()
  changes.flatMap(singledOut).forEach((userIds, reason) => {
    for (const userId of userIds) keys.set(userId, `${keys.get(userId) ?? ''} ${reason}`)
  })
  return keys
}

// Gives `[event, items]` for each event that has any.
function itemsFor(changes, userId) {
  const items = Object.fromEntries(EVENTS.map(event => [event, []]))

  for (const change of changes) {
    const { postId, version, shown, keptFrom, body, reactionCounts, poll } = change
    if (keptFrom.includes(userId)) continue

    if (!shown) {
      if (toldOfRemoval(change) === userId) items['post:update'].push(body.post)
      else if (body) items['post:removed'].push({ postId, version })
      continue
    }
    if (body) {
      const post = body.quoteKeptFrom?.includes(userId)
        ? { ...body.post, replyTo: null }
        : body.post
      items[body.isNew ? 'post:new' : 'post:update'].push(post)
    }
    if (reactionCounts) items['reaction:update'].push({ postId, version, reactionCounts })
    if (poll && (poll.closed || poll.voters?.includes(userId))) {
      items['poll:update'].push({ postId, version, closed: poll.closed, counts: poll.counts })
    }
  }
  return Object.entries(items).filter(([, each]) => each.length > 0)
}

// Sockets that may see the same things share their batches. Only the last has the cursor.
export function groupsFor(sockets, { episodeId, changes, cursor }) {
  const keys = audienceKeys(changes)
  const groups = groupBy(sockets, socket => keys.get(socket.data.userId) ?? 'the rest')
  return Object.values(groups).map(group => ({
    sockets: group,
    events: itemsFor(changes, group[0].data.userId).map(([event, items], index, { length }) => [
      event,
      { episodeId, items, ...(index === length - 1 && { cursor }) }
    ])
  }))
}
