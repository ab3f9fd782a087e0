import { isEqual } from 'es-toolkit'

import { readEpisode } from '../episodes/index.js'
import { readVoters } from '../timeline/index.js'
import { groupsFor } from './batches.js'
import { COUNTS_GRACE_MS, paceFor } from './pace.js'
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

  constructor(hub, room, head) {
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
    // The newcomer needs the number listening even if it stays the same.
    this.#lastStats = undefined
  }

  remove(socket) {
    this.sockets.delete(socket)
  }

  listenersCounted() {
    if (this.#lastStats?.listeners !== this.#room.listeners) this.wake()
  }

  async #tick() {
    clearTimeout(this.#reminder)
    if (this.sockets.size === 0) return
    const lateAt = performance.now() + paceFor(this.#room.size).postsMs / 4
    await this.#hub.airtime.broadcast(this.sockets, async () =>
      this.#address(await this.#read(lateAt))
    )
  }

  async #read(lateAt) {
    const { db, readFeed } = this.#hub
    const { episodeId } = this.#room
    const now = performance.now()
    const withCounts = now >= this.#dueAt.counts + (now > lateAt ? COUNTS_GRACE_MS : 0)
    const withStats = now >= this.#dueAt.stats && this.#room.listeners > 0

    const feed = await readFeed({
      episodeId,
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

  // Moves on past what was read, and gives the events for each group of sockets.
  #address({ feed, now, withCounts, withStats }) {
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

    const { episodeId } = this.#room
    const forAll = feed.episode ? [['episode:update', { episodeId, items: [feed.episode] }]] : []
    if (feed.shown) {
      if (withStats) forAll.push(...this.#statsEvents(feed))
      this.#remindOfHeldBack(feed.version)
    }

    // Those who have reported the program stay in the room, and hear nothing until it is back.
    const barred = new Set(feed.keptFrom)
    const present = [...this.sockets].filter(socket => !barred.has(socket.data.userId))
    const changes = feed.shown ? feed.changes : []
    const cursor = withCounts ? String(feed.version) : undefined
    return groupsFor(present, { episodeId, changes, cursor })
      .map(({ sockets, events }) => ({ sockets, events: [...forAll, ...events] }))
      .filter(({ events }) => events.length > 0)
  }

  #statsEvents({ buckets: items, startAt, version }) {
    const { episodeId, listeners } = this.#room
    if (items.length === 0 && isEqual(this.#lastStats, { listeners, startAt })) return []
    this.#lastStats = { listeners, startAt }
    return [['episode:stats', { episodeId, items, listeners, startAt, version }]]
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
