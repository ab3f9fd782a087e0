import fc from 'fast-check'

import { splitLinks } from './splitLinks.js'

const linksIn = text => splitLinks(text).flatMap(piece => (piece.isLink ? [piece.text] : []))

test.each([
  ['The playlist is at https://example.com/songs.', ['https://example.com/songs']],
  ['(http://example.org) or HTTPS://EXAMPLE.COM', ['http://example.org', 'HTTPS://EXAMPLE.COM']],
  ['https://example.com/Goat_(song)', ['https://example.com/Goat_(song)']],
  ['曲はhttps://example.com/aです。すごい', ['https://example.com/a']]
])('a web address can be tapped without the words around it: %s', (text, links) => {
  expect(linksIn(text)).toEqual(links)
})

test.each([
  'javascript:alert(1)',
  'tel:0312345678 or mailto:host@example.com',
  'file:///notes ftp://example.com dialglow://episodes/1',
  'www.example.com',
  'https://example.com@example.org/',
  'https://'
])('nothing else can be tapped: %s', text => {
  expect(linksIn(text)).toEqual([])
})

test('every character of a post is shown, in order', () => {
  const parts = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl()))
  fc.assert(
    fc.property(parts, written => {
      const text = written.join('')
      expect(splitLinks(text).reduce((shown, piece) => shown + piece.text, '')).toBe(text)
    }),
    { seed: 1 }
  )
})
