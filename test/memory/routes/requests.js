import { nameKey } from '@dialglow/rules/names'
import { approvalInput, rejectionInput, requestInput } from '@dialglow/rules/requests'

import { found, Refusal } from '../refusals.js'

const listOf = items => ({ items, next: null })

export function requestRoutes({ api, route, table, all, insert, isHidden }) {
  const votesFor = request => all('request_votes').filter(vote => vote.requestId === request.id)
  const counted = request => ({ ...request, voteCount: votesFor(request).length })
  const requestOf = id => found(table('program_requests').get(id))
  const asVoted = ({ requestId, note = null }) => ({ ...counted(requestOf(requestId)), note })

  const notesOf = request =>
    votesFor(request)
      .filter(vote => vote.note)
      .map(({ userId, note }) => ({
        id: userId,
        handle: table('users').get(userId).handle,
        text: note
      }))

  function asQueued(request) {
    const notes = notesOf(request)
    const note = notes[0]?.text ?? null
    return { ...counted(request), note, notes: notes.slice(0, 3), moreNotes: notes.length > 3 }
  }

  route('POST /requests', { access: 'writer', body: requestInput }, ({ user, body }, reply) => {
    const nameNormalized = nameKey(body.name)
    const named = name => all(name).filter(one => nameKey(one.name) === nameNormalized)
    const program = named('programs').find(one => one.status !== 'removed')
    if (program) {
      const existing = isHidden(user.id, program.id) ? undefined : program
      throw new Refusal(409, 'duplicate_program', { beside: { existing } })
    }
    const fresh = { name: body.name, nameNormalized, status: 'open', programId: null, reason: null }
    const request =
      named('program_requests').find(one => one.status === 'open') ??
      insert('program_requests', fresh)
    if (votesFor(request).length === 0) reply.status = 201
    const vote =
      votesFor(request).find(one => one.userId === user.id) ??
      insert('request_votes', { requestId: request.id, userId: user.id })
    if (body.note) vote.note = body.note
    return asVoted(vote)
  })

  route('GET /me/requests', { access: 'reader' }, ({ user }) =>
    listOf(
      all('request_votes')
        .filter(vote => vote.userId === user.id)
        .map(asVoted)
        .reverse()
    )
  )

  const access = 'operator'
  route('GET /moderation/requests', { access }, () => {
    const open = all('program_requests').filter(request => request.status === 'open')
    return listOf(open.map(asQueued).sort((a, b) => b.voteCount - a.voteCount))
  })
  route('GET /moderation/requests/:id', { access }, ({ params }) => asQueued(requestOf(params.id)))
  route('GET /moderation/requests/:id/notes', { access }, ({ params }) =>
    listOf(notesOf(requestOf(params.id)))
  )

  const decision = (verb, body, outcome) =>
    route(`POST /moderation/requests/:id/${verb}`, { access, body }, async call => {
      const request = requestOf(call.params.id)
      if (request.status !== 'open') throw new Refusal(409, 'request_settled')
      return asQueued(Object.assign(request, await outcome(call, request)))
    })

  decision('reject', rejectionInput, ({ body }) => ({
    status: 'rejected',
    reason: body.reason || null
  }))
  decision('approve', approvalInput, async ({ token, body }, { name }) => {
    const call = { method: 'POST', path: '/programs', token }
    const created = await api.request({ ...call, body: { ...body, name, allowSimilar: true } })
    return { status: 'approved', programId: created.body.id }
  })

  route('GET /artwork', { access: 'reader' }, ({ query }) => {
    const image = all('artwork').find(one => one.nameNormalized === nameKey(query.name))
    return { artworkUrl: image ? `/artwork/${image.id}` : null }
  })
}
