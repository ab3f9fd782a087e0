import assert from 'node:assert/strict'
import { it } from 'node:test'

import fc from 'fast-check'
import { Encoder, PacketType } from 'socket.io-parser'

import { parser } from './parser.js'

it('encodes any batch as Socket.IO would', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('"items":[]', "$& $' $$"))
  const batch = fc.record({ before: text, items: fc.array(fc.record({ text })), after: text })
  fc.assert(
    fc.property(batch, data => {
      const packet = { type: PacketType.EVENT, nsp: '/', data: ['post:new', data] }
      assert.deepEqual(new parser.Encoder().encode(packet), new Encoder().encode(packet))
    }),
    { seed: 1 }
  )
})
