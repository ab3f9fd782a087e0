import { reportInput } from '@dialglow/rules/reports'

import { found, Refusal } from '../refusals.js'

const AUTHOR_FIELD = { post: 'authorId', program: 'creatorId', meetup: 'hostId', user: 'id' }

export function safetyRoutes({ route, table, all, insert, isHidden, emitter }) {
  const reader = { access: 'reader' }

  function findUser(id) {
    const user = table('users').get(id)
    return found(user?.status !== 'deleted' && user)
  }

  function raiseViews(...users) {
    for (const user of users) {
      user.view += 1
      emitter.toUser(user.id, 'account:changed', { status: user.status, view: user.view })
    }
  }

  const blocksBy = user => all('blocks').filter(({ blockerId }) => blockerId === user.id)
  const findBlock = (user, otherId) => blocksBy(user).find(({ blockedId }) => blockedId === otherId)

  route('GET /users/:id', reader, ({ user, params }) => {
    const { id, handle, createdAt } = findUser(params.id)
    return found(!isHidden(user.id, id) && { id, handle, createdAt })
  })

  route('GET /me/blocks', reader, ({ user }) => ({
    items: blocksBy(user)
      .map(block => ({ ...block, id: block.blockedId, handle: findUser(block.blockedId).handle }))
      .reverse(),
    next: null
  }))

  route('PUT /me/blocks/:userId', reader, ({ user, params }) => {
    const other = findUser(params.userId)
    if (other === user) throw new Refusal(400, 'invalid')
    if (findBlock(user, other.id)) return
    insert('blocks', { blockerId: user.id, blockedId: other.id })
    raiseViews(user, other)
  })

  route('DELETE /me/blocks/:userId', reader, ({ user, params }) => {
    const block = findBlock(user, params.userId)
    if (table('blocks').delete(block?.id)) raiseViews(user, findUser(params.userId))
  })

  route('POST /reports', { ...reader, body: reportInput }, ({ user, body }, reply) => {
    const { targetType, targetId } = body
    const authorId = found(table(`${targetType}s`).get(targetId))[AUTHOR_FIELD[targetType]]
    if (authorId === user.id && targetType !== 'program') throw new Refusal(400, 'invalid')

    const note = body.note || null
    const first = all('reports').find(
      one => one.reporterId === user.id && one.targetId === targetId
    )
    if (first) return Object.assign(first, body, { note: note ?? first.note })

    reply.status = 201
    const unreviewed = { status: 'open', reviewedAt: null, reviewerId: null }
    const report = insert('reports', {
      ...body,
      ...unreviewed,
      note,
      authorId,
      reporterId: user.id
    })
    raiseViews(user)
    return report
  })

  route('DELETE /me', { access: 'account' }, ({ user }) => {
    user.status = 'deleted'
    for (const post of all('posts')) if (post.authorId === user.id) post.status = 'deleted'
    for (const { id, blockedId } of all('blocks')) {
      if (blockedId === user.id) table('blocks').delete(id)
    }
  })
}
