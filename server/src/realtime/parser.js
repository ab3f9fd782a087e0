// Socket.IO's own parser, except that an item becomes JSON once, however many batches hold it.
import { memoize } from 'es-toolkit'
import { Decoder, Encoder } from 'socket.io-parser'

const jsonOf = memoize(item => JSON.stringify(item), { cache: new WeakMap() })

class BatchEncoder extends Encoder {
  encode(packet) {
    const items = packet.data?.[1]?.items
    if (!items) return super.encode(packet)
    const [event, batch] = packet.data
    const [empty] = super.encode({ ...packet, data: [event, { ...batch, items: [] }] })
    return [empty.replace('"items":[]', () => `"items":[${items.map(jsonOf)}]`)]
  }
}

export const parser = { Decoder, Encoder: BatchEncoder }
