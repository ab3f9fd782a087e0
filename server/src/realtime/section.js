import { groupBy, isEqual } from 'es-toolkit'

import { readEpisode } from '../episodes/index.js'
import { readFeedChanges, readVoters } from '../timeline/index.js'
import { audienceKeys, eventsFor } from './batches.js'
import { paceFor } from './pace.js'
import { paced } from './paced.js'

// Sockets that follow one episode's feed together: each tick is one read, and one batch for each
// kind of event. `head` is where the feed stood before the first of them was let in.
export class Section {
  sockets = new Set()
  #hub
  #room
  #record
  // The version up to which each part has been sent.
  #sent
  #dueAt = { counts: 0, stats: 0 }
  #lastStats
  #reminder

  constructor(hub, room, name, head) {
    this.name = name
    this.#hub = hub
    this.#room = room
    this.#record = head.record
    this.#sent = { bodies: head.version, counts: head.version, dial: head.version }
    this.wake = paced(
      hub,
      () => paceFor(room.size).postsMs,
      () => this.#tick()
    )
  }

  add(socket) {
    this.sockets.add(socket)
    socket.join(this.name)
    // The newcomer needs the number listening even if it stays the same.
    this.#lastStats = undefined
  }

  remove(socket) {
    this.sockets.delete(socket)
    socket.leave(this.name)
  }

  listenersCounted() {
    if (this.#lastStats?.listeners !== this.#room.listeners) this.wake()
  }

  async #tick() {
    clearTimeout(this.#reminder)
    if (this.sockets.size === 0) return
    await this.#hub.broadcast({
      sockets: this.sockets.size,
      read: () => this.#read(),
      send: news => this.#send(news)
    })
  }

  async #read() {
    const { db } = this.#hub
    const { episodeId } = this.#room
    const now = performance.now()
    const withCounts = now >= this.#dueAt.counts
    const withStats = now >= this.#dueAt.stats && this.#room.listeners > 0

    const feed = await readFeedChanges(db, episodeId, {
      bodies: this.#sent.bodies,
      counts: withCounts ? this.#sent.counts : null,
      dial: withStats ? this.#sent.dial : null
    })
    if (feed.record !== this.#record) feed.episode = await readEpisode(db, episodeId)

    const openPolls = new Map(
      feed.changes.filter(({ poll }) => poll && !poll.closed).map(({ poll }) => [poll.id, poll])
    )
    if (openPolls.size > 0) {
      const userIds = [...this.sockets].map(socket => socket.data.userId)
      for (const voted of await readVoters(db, [...openPolls.keys()], userIds)) {
        openPolls.get(voted.pollId).voters = voted.userIds
      }
    }
    return { feed, now, withCounts, withStats }
  }

  #send({ feed, now, withCounts, withStats }) {
    // Once empty it is replaced, and its name may already be another's.
    if (this.sockets.size === 0) return

    const pace = paceFor(this.#room.size)
    this.#record = feed.record
    this.#sent.bodies = feed.version
    if (withCounts) {
      this.#sent.counts = feed.version
      this.#dueAt.counts = now + pace.countsMs
    }
    if (withStats) {
      this.#sent.dial = feed.version
      this.#dueAt.stats = now + pace.statsMs
    }

    // Those who have reported the program stay in the room, and hear nothing until it is back.
    const barred = new Set(feed.keptFrom)
    const { true: outside = [], false: present = [] } = groupBy([...this.sockets], socket =>
      barred.has(socket.data.userId)
    )
    const everyone = this.#hub.io.to(this.name).except(outside.map(socket => socket.id))
    const { episodeId } = this.#room

    if (feed.episode) everyone.emit('episode:update', { episodeId, items: [feed.episode] })
    if (!feed.shown) return
    if (withStats) this.#sendStats(everyone, feed)
    this.#sendChanges(
      everyone,
      present,
      feed.changes,
      withCounts ? String(feed.version) : undefined
    )
    this.#remindOfHeldBack(feed.version)
  }

  #sendStats(everyone, { buckets: items, startAt, version }) {
    const { episodeId, listeners } = this.#room
    if (items.length === 0 && isEqual(this.#lastStats, { listeners, startAt })) return
    this.#lastStats = { listeners, startAt }
    everyone.emit('episode:stats', { episodeId, items, listeners, startAt, version })
  }

  // Each group of sockets that may see the same things gets its own batches, encoded once.
  #sendChanges(everyone, sockets, changes, cursor) {
    const { episodeId } = this.#room
    const send = (audience, events) =>
      events.forEach(([event, items], index) => {
        const isLast = index === events.length - 1
        audience.emit(event, { episodeId, items, ...(isLast && { cursor }) })
      })

    const keys = audienceKeys(changes)
    const apart = sockets.filter(socket => keys.has(socket.data.userId))
    send(everyone.except(apart.map(socket => socket.id)), eventsFor(changes))
    for (const group of Object.values(groupBy(apart, socket => keys.get(socket.data.userId)))) {
      const audience = this.#hub.io.to(group.map(socket => socket.id))
      send(audience, eventsFor(changes, group[0].data.userId))
    }
  }

  // No further write may come to wake us for what this tick left for later.
  #remindOfHeldBack(version) {
    const statsOwed =
      this.#sent.dial < version || this.#lastStats?.listeners !== this.#room.listeners
    const dueAt = Math.min(
      this.#sent.counts < version ? this.#dueAt.counts : Infinity,
      statsOwed ? this.#dueAt.stats : Infinity
    )
    if (dueAt === Infinity) return
    this.#reminder = setTimeout(this.wake, Math.max(0, dueAt - performance.now()) + 1).unref()
  }
}
