import { isEqual } from 'es-toolkit'

// Whatever is heard of a post, by any path, becomes a change: `{ id, version, parts }`. An entry
// keeps the newest `{ version, value }` of each part, so order and repeats don't matter.

// Unknown counts and votes are left out, so they never replace known ones. No poll reopens.
const pollParts = poll => ({
  closed: poll?.closed || undefined,
  counts: poll?.counts ?? undefined,
  myVote: poll?.myVote ?? undefined
})

export const postChange = ({ version, reactionCounts, myReactions, poll, ...rest }) => ({
  id: rest.id,
  version,
  parts: {
    body: {
      ...rest,
      poll: poll && { id: poll.id, options: poll.options, closesAt: poll.closesAt }
    },
    reactionCounts,
    myReactions,
    ...pollParts(poll)
  }
})

export const removal = ({ postId, version }) => ({ id: postId, version, parts: { body: null } })

export const reactionChange = ({ postId, version, reactionCounts, myReactions }) => ({
  id: postId,
  version,
  parts: { reactionCounts, myReactions }
})

export const pollChange = poll => ({
  id: poll.postId,
  version: poll.version,
  parts: pollParts(poll)
})

export const CHANGE_OF_EVENT = {
  'post:new': postChange,
  'post:update': postChange,
  'post:removed': removal,
  'reaction:update': reactionChange,
  'poll:update': pollChange
}

export const changesSince = ({ items, removedIds, cursor }) => [
  ...items.map(postChange),
  ...removedIds.map(postId => removal({ postId, version: Number(cursor) }))
]

// Gives back the same entry when the change brings nothing new.
export function mergeChange(entry = {}, { version, parts }) {
  let merged = entry
  for (const [name, value] of Object.entries(parts)) {
    const held = entry[name]
    if (value === undefined || held?.version > version) continue
    const same = isEqual(held?.value, value)
    if (same && held.version === version) continue
    merged = { ...merged, [name]: { version, value: same ? held.value : value } }
  }
  return merged
}

export const versionOf = entry => Math.max(...Object.values(entry).map(part => part.version))

export const bodyOf = entry => entry?.body?.value ?? undefined

// The entry as the API's Post, or nothing if it is removed or only heard of.
export function postOf(entry) {
  const body = bodyOf(entry)
  if (!body) return undefined
  return {
    ...body,
    version: versionOf(entry),
    reactionCounts: entry.reactionCounts.value,
    myReactions: entry.myReactions?.value ?? [],
    poll: body.poll && {
      ...body.poll,
      postId: body.id,
      closed: entry.closed?.value ?? false,
      counts: entry.counts?.value ?? null,
      myVote: entry.myVote?.value ?? null
    }
  }
}
