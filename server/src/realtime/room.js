import { SECTION_SIZE } from './pace.js'
import { Section } from './section.js'

// This process's listeners of one episode.
export class Room {
  // How many listen on all processes, once that is known.
  listeners
  #hub
  #sections = []
  #seats = new Map()

  constructor(hub, episodeId) {
    this.#hub = hub
    this.episodeId = episodeId
  }

  get size() {
    return this.#seats.size
  }

  // Someone with two devices is one listener.
  countPeople() {
    return new Set([...this.#seats.keys()].map(socket => socket.data.userId)).size
  }

  seat(socket, head) {
    if (this.#seats.has(socket)) return
    let place = this.#sections.findIndex(section => section.sockets.size < SECTION_SIZE)
    if (place < 0) place = this.#sections.length
    // An empty section has stopped reading, so it starts afresh.
    if (!this.#sections[place]?.sockets.size) {
      this.#sections[place] = new Section(this.#hub, this, head)
    }
    this.#sections[place].add(socket)
    this.#seats.set(socket, this.#sections[place])
  }

  unseat(socket) {
    this.#seats.get(socket)?.remove(socket)
    this.#seats.delete(socket)
  }

  wake() {
    for (const section of this.#sections) section.wake()
  }

  setListeners(count) {
    this.listeners = count
    for (const section of this.#sections) section.listenersCounted()
  }
}
