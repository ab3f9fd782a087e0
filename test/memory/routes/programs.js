import { endOf, isOnAir } from '@dialglow/rules/clock'
import { forgivesTypo, likeness, matchWithTypo } from '@dialglow/rules/likeness'
import { nameKey, searchKey } from '@dialglow/rules/names'
import { programChanges, programInput } from '@dialglow/rules/programs'
import { maxBy, orderBy } from 'es-toolkit'

import { found, Refusal } from '../refusals.js'
import { episodeRoutes } from './episodes.js'

// Tests may insert a program with no more than a name.
const BLANK = {
  genre: 'other',
  dayNote: '',
  timeZone: 'UTC',
  slot: null,
  artworkUrl: null,
  creatorId: null,
  status: 'visible',
  score7d: 0,
  lastPostAt: null
}

const descending = (programs, ...keys) => orderBy(programs, keys, ['desc'])

function search(programs, text) {
  const key = searchKey(text)
  const where = matches => programs.filter(({ name }) => key && matches(searchKey(name)))
  const holders = where(name => name.includes(key))
  return descending(
    holders.length === 0 && forgivesTypo(key) ? where(matchWithTypo(key)) : holders,
    ({ name }) => searchKey(name) === key,
    ({ name }) => searchKey(name).startsWith(key),
    'score7d'
  )
}

export function programRoutes(backend) {
  const { route, table, all, insert, isHidden } = backend

  function present(user, record) {
    const follows = all('follows').filter(({ programId }) => programId === record.id)
    return {
      ...BLANK,
      ...record,
      nameNormalized: nameKey(record.name),
      followerCount: follows.length,
      following: follows.some(({ userId }) => userId === user.id),
      canEdit: record.creatorId === user.id || user.role === 'operator'
    }
  }

  const standing = () => all('programs').filter(({ status }) => status !== 'removed')
  const seenBy = user =>
    standing()
      .filter(({ id }) => !isHidden(user.id, id))
      .map(record => present(user, record))
      .reverse()
  const getProgram = (user, id) => found(seenBy(user).find(program => program.id === id))
  const { episodesOf, openSlot } = episodeRoutes(backend, getProgram)

  const sections = {
    popular: programs => descending(programs, 'score7d', 'followerCount'),
    recent: programs =>
      descending(
        programs.filter(one => one.lastPostAt),
        'lastPostAt'
      ),
    new: programs => programs,
    onair: programs =>
      programs.flatMap(program => {
        const live = episodesOf(program.id).find(episode => isOnAir(episode, Date.now()))
        return live ? { ...program, episodeId: live.id, listeners: 0, endsAt: endOf(live) } : []
      })
  }

  function checkName(user, { id, name, allowSimilar }) {
    const others = seenBy(user).filter(other => other.id !== id)
    const isNamesake = other => other.id !== id && nameKey(other.name) === nameKey(name)
    if (standing().some(isNamesake)) {
      throw new Refusal(409, 'duplicate_program', { beside: { existing: others.find(isNamesake) } })
    }
    const alike = other => likeness(searchKey(name), searchKey(other.name))
    const existing = maxBy(others.filter(alike), alike)
    if (existing && !allowSimilar)
      throw new Refusal(409, 'similar_program', { beside: { existing } })
  }

  function save(user, record, { allowSimilar, useArtwork, ...fields }) {
    if (fields.name && fields.name !== record.name) {
      checkName(user, { id: record.id, name: fields.name, allowSimilar })
    }
    const program = present(user, insert('programs', { ...record, ...fields }))
    if (fields.slot) openSlot(program)
    return program
  }

  route('GET /programs', { access: 'reader' }, ({ user, query: { q, section = 'popular' } }) => ({
    items: q === undefined ? sections[section](seenBy(user)) : search(seenBy(user), q),
    next: null
  }))

  route('POST /programs', { access: 'writer', body: programInput, status: 201 }, ({ user, body }) =>
    save(user, { creatorId: user.id, status: 'visible' }, body)
  )

  route('GET /programs/:id', { access: 'reader' }, ({ user, params }) =>
    getProgram(user, params.id)
  )

  route(
    'PATCH /programs/:id',
    { access: 'writer', body: programChanges },
    ({ user, params, body }) => {
      if (!getProgram(user, params.id).canEdit) throw new Refusal(403, 'forbidden')
      return save(user, table('programs').get(params.id), body)
    }
  )

  for (const method of ['PUT', 'DELETE']) {
    route(`${method} /programs/:id/follow`, { access: 'writer' }, ({ user, params }) => {
      const programId = getProgram(user, params.id).id
      const id = `${user.id} ${programId}`
      if (method === 'PUT') insert('follows', { id, userId: user.id, programId })
      else table('follows').delete(id)
      return getProgram(user, programId)
    })
  }

  route('GET /me/follows', { access: 'reader' }, ({ user }) => ({
    items: seenBy(user).filter(program => program.following),
    next: null
  }))
}
