import { pageCursor } from '@dialglow/rules/posts'
import { partition, sortBy } from 'es-toolkit'
import { z } from 'zod'

import { Refusal, found, parse } from '../refusals.js'

// The three ways to read an episode's posts.

export function pageInOrder(posts, { before, after, around, aroundPost, limit }) {
  parse(z.guid().optional(), aroundPost)
  let anchor
  if (aroundPost) anchor = found(posts.find(post => post.id === aroundPost))
  if (around) anchor = posts.find(post => post.createdAt >= around) ?? posts.at(-1)

  let end = before ? posts.filter(post => post.seq < Number(before)).length : posts.length
  let start = Math.max(0, end - limit)
  if (after) start = posts.filter(post => post.seq <= Number(after)).length
  if (anchor) start = Math.max(0, posts.indexOf(anchor) - Math.floor(limit / 2))
  if (after || anchor) end = start + limit

  const items = posts.slice(start, end)
  return {
    items,
    older: items.length > 0 && start > 0 ? pageCursor(items[0]) : null,
    newer: items.length > 0 && end < posts.length ? pageCursor(items.at(-1)) : null,
    anchorId: anchor?.id ?? null
  }
}

export function pageByMoment(posts, { fromMoment, toMoment = Infinity, cursor, limit }) {
  const within = ({ moment }) =>
    moment !== null && moment >= (fromMoment ?? 0) && moment <= toMoment
  const ordered = sortBy(posts.filter(within), ['moment', 'seq'])
  const backwards = fromMoment === undefined
  if (backwards) ordered.reverse()
  const rest = ordered.slice(ordered.findIndex(post => post.id === cursor) + 1)
  const items = rest.slice(0, limit)
  const next = rest.length > limit ? items.at(-1).id : null
  return { items: backwards ? items.reverse() : items, next }
}

export function changesSince(posts, { since, limit }, { version, sees }) {
  if (!(Number(since) <= version)) throw new Refusal(400, 'invalid')
  const changed = sortBy(posts, ['version']).filter(post => post.version > Number(since))
  const [items, removed] = partition(changed.slice(0, limit), sees)
  const more = changed.length > limit
  const cursor = String(more ? changed[limit - 1].version : version)
  return { items, removedIds: removed.map(post => post.id), cursor, more }
}
