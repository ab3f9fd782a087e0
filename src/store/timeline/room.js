import { laterCursor } from '@dialglow/rules/posts'
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy'

import { bodyOf, mergeChange, postChange, versionOf } from './changes.js'
import { cutAfter, cutBefore, holds, keyOf } from './stretch.js'

// The most posts on show. The top is cut 50 at a time, not on every batch.
export const MOST_SHOWN = 200
const SHOWN_AFTER_CUT = 150
const KEPT_ABOVE_PLACE = 60
// Listening along also holds posts that aren't due yet: over two minutes of the busiest room.
export const MOST_ALONG = 3400

export const newRoom = ({ visit, at }) => ({
  visit,
  watchers: 1,
  status: 'loading',
  error: null,

  // What is known of each post. `list` has the bodies of those in the stretch, in order.
  entries: new Map(),
  list: [],
  stretch: { along: Boolean(at?.along), from: 0, to: -1 },
  playhead: -1,

  // Every change up to `cursor` is in `entries`. `liveOn` is the link that carries on from there.
  cursor: null,
  view: null,
  liveOn: null,
  reload: { at },
  recheck: null,
  nudges: 0,

  paging: null,
  pagingError: null,
  target: null,
  placeId: null,
  unseen: 0,

  stats: null
})

export const shownCount = ({ list, stretch, playhead }) =>
  stretch.along ? sortedIndexBy(list, { moment: playhead + 1 }, post => post.moment) : list.length

export const isAtEnd = ({ stretch }) => stretch.along || stretch.to === Infinity

export const isFollowing = room => room.placeId === null && isAtEnd(room)

const heardUpTo = room => Number(room.cursor ?? -1)

export function applyChanges(room, changes, cursor) {
  const countsUnseen = room.cursor !== null && !room.stretch.along && !isFollowing(room)
  const entries = new Map(room.entries)
  let { list, unseen } = room

  for (const change of changes) {
    const held = entries.get(change.id)
    // Old news of a post that isn't held: it has been removed since, or lies outside the stretch.
    if (!held && change.version <= heardUpTo(room)) continue
    const entry = mergeChange(held, change)
    entries.set(change.id, entry)
    list = swapped(list, room.stretch, bodyOf(held), bodyOf(entry))
    if (countsUnseen && !held?.body && bodyOf(entry)?.seq > heardUpTo(room)) unseen += 1
  }

  const next = { ...room, entries, list, unseen, cursor: laterCursor(room.cursor, cursor) }
  return sweep(list === room.list ? next : trim(next))
}

export function extend(room, page, bounds) {
  const entries = withPosts(room.entries, page.items)
  const next = relist({ ...room, entries, stretch: { ...room.stretch, ...bounds } })
  // The reader is at the end that grew, so the other end gives way.
  const start = 'from' in bounds ? 0 : shownCount(next) - MOST_SHOWN
  return sweep(next.stretch.along && 'to' in bounds ? trim(next) : cut(next, start))
}

export function replace(room, page, stretch) {
  // What was heard while the page was on its way still counts, unless it was for another view.
  const sameView = page.view === room.view
  const newer = only(room.entries, entry => sameView && versionOf(entry) > Number(page.cursor))
  const next = relist({
    ...room,
    entries: withPosts(newer, page.items),
    stretch,
    view: page.view,
    cursor: sameView ? laterCursor(room.cursor, page.cursor) : page.cursor,
    liveOn: sameView ? room.liveOn : null
  })
  return sweep(trim(next))
}

export function movePlayhead(room, playhead) {
  const next = { ...room, playhead }
  if (!isFollowing(room)) {
    next.unseen = Math.max(0, room.unseen + shownCount(next) - shownCount(room))
  }
  return sweep(trim(next))
}

function withPosts(entries, posts) {
  const merged = posts.map(post => [post.id, mergeChange(entries.get(post.id), postChange(post))])
  return new Map([...entries, ...merged])
}

const only = (entries, test) => new Map([...entries].filter(([, entry]) => test(entry)))

function relist(room) {
  const { entries, stretch } = room
  const list = [...entries.values()]
    .map(bodyOf)
    .filter(post => post && holds(stretch, post))
    .sort((a, b) => keyOf(stretch, a) - keyOf(stretch, b))
  return { ...room, list }
}

// The list with a post's old body taken out and its new one put in. Either may be missing.
function swapped(list, stretch, before, after) {
  const [leaves, enters] = [before, after].map(post => post && holds(stretch, post))
  if (before === after || !(leaves || enters)) return list
  const next = list.slice()
  const placeOf = post => sortedIndexBy(next, post, one => keyOf(stretch, one))
  if (leaves) next.splice(placeOf(before), 1)
  if (enters) next.splice(placeOf(after), 0, after)
  return next
}

// Drops the oldest posts, but none near the reader's place: there the newest give way instead.
function trim(room) {
  const shown = shownCount(room)
  if (shown <= MOST_SHOWN) return cut(room, 0)
  const place = room.placeId ? room.list.findIndex(post => post.id === room.placeId) : shown
  return cut(room, Math.min(shown - SHOWN_AFTER_CUT, place - KEPT_ABOVE_PLACE))
}

function cut(room, first) {
  const start = Math.max(0, first)
  const end = start + (room.stretch.along ? MOST_ALONG : MOST_SHOWN)
  if (start === 0 && end >= room.list.length) return room
  const list = room.list.slice(start, end)
  let { stretch } = room
  if (start > 0) stretch = cutBefore(stretch, list[0])
  if (end < room.list.length) stretch = cutAfter(stretch, list.at(-1))
  return { ...room, list, stretch }
}

// A change outside the stretch is kept only while its post may yet arrive in an older state: by
// a page that is on its way, or by the feed before the cursor has passed it.
function sweep(room) {
  const { entries, list, paging, stretch } = room
  if (paging || entries.size === list.length) return room
  const matters = entry =>
    (bodyOf(entry) && holds(stretch, bodyOf(entry))) || versionOf(entry) > heardUpTo(room)
  return { ...room, entries: only(entries, matters) }
}
