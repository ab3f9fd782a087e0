// One room by the community's rules, in the plainest form. It shares no code with server or app.

const EMOJI_KEYS = ['laugh', 'heart', 'wow', 'cry', 'clap']

export function createModel() {
  const posts = []
  const blocks = new Set()
  const reports = new Set()

  const isHidden = (viewer, post) =>
    blocks.has(`${viewer} ${post.author}`) ||
    blocks.has(`${post.author} ${viewer}`) ||
    reports.has(`${viewer} ${post.author}`) ||
    reports.has(`${viewer} ${post.id}`)

  const canSee = (viewer, post) => post.status === 'visible' && !isHidden(viewer, post)

  function shownTo(viewer, { id, status, text, parent, reactions, votes }) {
    if (status === 'removed') return { id, status }
    const tally = option => [...votes.values()].filter(vote => vote === option).length
    return {
      id,
      status,
      text,
      quote: parent && canSee(viewer, parent) ? parent.text : null,
      reactionCounts: Object.fromEntries(EMOJI_KEYS.map(key => [key, reactions[key].size])),
      myReactions: EMOJI_KEYS.filter(key => reactions[key].has(viewer)),
      myVote: votes.get(viewer) ?? null,
      results: votes.has(viewer) ? [tally(0), tally(1)] : null
    }
  }

  return {
    posts,
    blocks,
    canSee,

    post(fields) {
      const reactions = Object.fromEntries(EMOJI_KEYS.map(key => [key, new Set()]))
      posts.push({ ...fields, status: 'visible', reactions, votes: new Map() })
    },
    toggle: (user, post, key) => post.reactions[key].delete(user) || post.reactions[key].add(user),
    block: (user, other) => blocks.add(`${user} ${other}`),
    unblock: (user, other) => blocks.delete(`${user} ${other}`),
    report: (user, targetId) => reports.add(`${user} ${targetId}`),

    // Gives the posts that changed.
    move(from, to, among) {
      const moved = among.filter(post => post.status === from)
      for (const post of moved) post.status = to
      return moved
    },

    leave(user) {
      for (const post of posts) {
        if (post.author === user) post.status = 'deleted'
        for (const key of EMOJI_KEYS) post.reactions[key].delete(user)
        post.votes.delete(user)
      }
      for (const pair of blocks) if (pair.includes(user)) blocks.delete(pair)
    },

    timelineOf: viewer =>
      posts
        .filter(
          post => canSee(viewer, post) || (post.status === 'removed' && post.author === viewer)
        )
        .map(post => shownTo(viewer, post))
  }
}
