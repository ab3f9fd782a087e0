import { monogram } from './monogram.js'

test.each([
  ['Midnight Mailbag', 'MM'],
  ['Static & Needles', 'SN'],
  ['The Owl’s hour', 'OH'],
  ['nightcap', 'Ni'],
  ['The The', 'TT'],
  ['「夜更かし」喫茶室', '夜更'],
  ['ＦＭ　みなと', 'FM'],
  ['🎧🌙⭐', '🎧🌙']
])('the cover of %s reads %s', (name, letters) => {
  expect(monogram(name)).toBe(letters)
})
