import { pageCursor } from '@dialglow/rules/posts'

// A stretch is the part of a timeline that is loaded, with no gap: `{ along, from, to }`. Posts
// stand by `seq`, or while listening along by `moment` and then `seq`. An end that reaches the
// end of the timeline is infinite, so what arrives there later falls inside.

export const LARGEST_PAGE = 200

const SEQS = 2 ** 31

export const keyOf = ({ along }, { moment, seq }) => (along ? moment * SEQS + seq : seq)

export const momentOfKey = key => Math.floor(key / SEQS)

export function holds(stretch, post) {
  if (stretch.along && post.moment === null) return false
  const key = keyOf(stretch, post)
  return stretch.from <= key && key <= stretch.to
}

// A read is the query for a page, and the bounds that its answer gives the stretch.

const fromOf = (order, { items }, more) => (more ? keyOf(order, items[0]) : -Infinity)
const toOf = (order, { items }, more) => (more ? keyOf(order, items.at(-1)) : Infinity)

const IN_ORDER = { along: false }
const ALONG = { along: true }

const readInOrder = query => ({
  query,
  bounds: page => ({
    ...IN_ORDER,
    from: fromOf(IN_ORDER, page, page.items.length > 0 && page.older),
    to: toOf(IN_ORDER, page, page.items.length > 0 && page.newer)
  })
})

export const readAround = ({ postId, time } = {}) =>
  readInOrder({ ...(postId && { aroundPost: postId }), ...(time && { around: time }) })

export const readAgainUpTo = post =>
  readInOrder({ before: pageCursor({ seq: post.seq + 1 }), limit: LARGEST_PAGE })

export const readUpToMoment = moment => ({
  query: { toMoment: moment },
  bounds: page => ({
    ...ALONG,
    from: fromOf(ALONG, page, page.next),
    to: (moment + 1) * SEQS - 1
  })
})

export const readOlder = stretch => ({
  query: stretch.along
    ? { toMoment: momentOfKey(stretch.from), limit: LARGEST_PAGE, ...stretch.earlier }
    : { before: pageCursor({ seq: stretch.from }) },
  bounds: (page, query) => ({
    from: fromOf(stretch, page, stretch.along ? page.next : page.older),
    earlier: page.next && { ...query, cursor: page.next }
  })
})

export const readNewer = stretch => ({
  query: stretch.along
    ? { fromMoment: momentOfKey(stretch.to + 1), limit: LARGEST_PAGE, ...stretch.later }
    : { after: pageCursor({ seq: stretch.to }) },
  bounds: (page, query) => ({
    to: toOf(stretch, page, stretch.along ? page.next : page.newer),
    later: page.next && { ...query, cursor: page.next }
  })
})

export const cutBefore = (stretch, post) => ({
  ...stretch,
  from: keyOf(stretch, post),
  earlier: null
})

export const cutAfter = (stretch, post) => ({ ...stretch, to: keyOf(stretch, post), later: null })
