import { z } from 'zod'

import { batchedReads } from '../db/batchedReads.js'
import { ApiError, notFound, unavailable } from '../http/errors.js'
import { idSchema } from '../http/schemas.js'
import { readFeedHeads } from '../timeline/index.js'
import { countListeners } from './presence.js'
import { Room } from './room.js'

const ROOMS_PER_SOCKET = 8

const messageSchema = z.object({ episodeId: idSchema })

const tooManyRooms = () =>
  new ApiError(429, 'too_many_rooms', `A socket can be in ${ROOMS_PER_SOCKET} episodes at once.`)

// Lets sockets in and out of episodes' rooms.
export function openRooms(hub) {
  const rooms = new Map()
  const recount = countListeners(hub, rooms)
  // After a restart thousands join in the same second.
  const readHead = batchedReads(asked => readFeedHeads(hub.db, asked))

  function leave(socket, episodeId) {
    if (!socket.data.episodeIds.delete(episodeId)) return
    rooms.get(episodeId)?.unseat(socket)
    if (rooms.get(episodeId)?.size === 0) rooms.delete(episodeId)
    recount()
  }

  async function join(socket, episodeId) {
    const { episodeIds, userId } = socket.data
    if (!episodeIds.has(episodeId) && episodeIds.size >= ROOMS_PER_SOCKET) throw tooManyRooms()
    episodeIds.add(episodeId)
    try {
      const head = await readHead({ episodeId, userId })
      if (!head) throw notFound()
      // It may have left again while we were reading.
      if (!episodeIds.has(episodeId)) return
      if (!rooms.has(episodeId)) rooms.set(episodeId, new Room(hub, episodeId))
      rooms.get(episodeId).seat(socket, head)
      recount()
    } catch (error) {
      leave(socket, episodeId)
      throw error
    }
  }

  async function answer(action, socket, message) {
    try {
      const { data } = messageSchema.safeParse(message)
      if (!data) throw notFound()
      await action(socket, data.episodeId)
      return {}
    } catch (error) {
      if (error instanceof ApiError) return error.toJSON()
      hub.log.warn(`A socket could not join: ${error.message}`)
      return unavailable('unavailable', 'Try again shortly.').toJSON()
    }
  }

  const handler =
    (action, socket) =>
    async (...args) => {
      const reply = await answer(action, socket, args[0])
      if (typeof args.at(-1) === 'function') args.at(-1)(reply)
    }

  hub.io.on('connection', socket => {
    socket.data.episodeIds = new Set()
    socket.on('episode:join', handler(join, socket))
    socket.on('episode:leave', handler(leave, socket))
    socket.on('disconnect', () => socket.data.episodeIds.forEach(id => leave(socket, id)))
  })

  return {
    wake: episodeId => rooms.get(episodeId)?.wake(),
    wakeAll: () => rooms.forEach(room => room.wake())
  }
}
