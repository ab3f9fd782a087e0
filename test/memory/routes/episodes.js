import {
  DEFAULT_DURATION_MINUTES,
  episodeChanges,
  episodeInput,
  latestAirDate,
  startOf,
  tooFarAhead
} from '@dialglow/rules/episodes'
import { currentBroadcast } from '@dialglow/rules/slots'
import { orderBy } from 'es-toolkit'
import { z } from 'zod'

import { found, parse, Refusal } from '../refusals.js'

const BLANK = {
  title: null,
  startTime: null,
  startAt: null,
  durationMinutes: DEFAULT_DURATION_MINUTES,
  postCount: 0,
  status: 'visible',
  createdBy: null
}

export function episodeRoutes({ route, table, all, insert, emitter }, getProgram) {
  const episodesOf = programId =>
    orderBy(all('episodes'), ['airDate'], ['desc'])
      .map(record => ({ ...BLANK, ...record }))
      .filter(episode => episode.programId === programId && episode.status === 'visible')

  function getEpisode(user, id) {
    const program = getProgram(user, table('episodes').get(id)?.programId)
    const episode = found(episodesOf(program.id).find(one => one.id === id))
    const canEdit = program.canEdit || episode.createdBy === user.id
    return { ...episode, programName: program.name, timeZone: program.timeZone, canEdit }
  }

  function save(user, record) {
    const { id, programId, airDate, title } = record
    const { timeZone } = getProgram(user, programId)
    const isNear = date => date <= latestAirDate(timeZone, Date.now())
    parse(z.object({ airDate: z.string().refine(isNear, tooFarAhead) }), record)

    const taken = episodesOf(programId).find(other => other.airDate === airDate && other.id !== id)
    if (taken) {
      throw new Refusal(409, 'duplicate_episode', {
        beside: { existing: getEpisode(user, taken.id) }
      })
    }
    const startAt = startOf(record, timeZone)
    return getEpisode(
      user,
      insert('episodes', { ...BLANK, ...record, title: title || null, startAt }).id
    )
  }

  route('GET /programs/:id/episodes', { access: 'reader' }, ({ user, params }) => ({
    items: episodesOf(getProgram(user, params.id).id).map(({ id }) => getEpisode(user, id)),
    next: null
  }))

  route(
    'POST /programs/:id/episodes',
    { access: 'writer', body: episodeInput, status: 201 },
    ({ user, params, body }) => save(user, { ...body, programId: params.id, createdBy: user.id })
  )

  route('GET /episodes/:id', { access: 'reader' }, ({ user, params }) =>
    getEpisode(user, params.id)
  )

  route(
    'PATCH /episodes/:id',
    { access: 'writer', body: episodeChanges },
    ({ user, params, body }) => {
      if (!getEpisode(user, params.id).canEdit) throw new Refusal(403, 'forbidden')
      const { canEdit, ...episode } = save(user, { ...table('episodes').get(params.id), ...body })
      emitter.toRoom(episode.id, 'episode:update', { items: [episode] })
      return { ...episode, canEdit }
    }
  )

  function openSlot({ id: programId, slot, timeZone }) {
    const broadcast = currentBroadcast(slot, timeZone, Date.now())
    if (episodesOf(programId).some(({ airDate }) => airDate === broadcast.airDate)) return
    insert('episodes', { ...BLANK, ...broadcast, programId })
  }

  return { episodesOf, openSlot }
}
