import { isMuted } from './mutedWords.js'

test.each([
  ['SPOILER ahead', 'spoiler'],
  ['ｓｐｏｉｌｅｒ', ' Spoiler '],
  ['ネタバレ注意', 'ねたばれ'],
  ['At the café', 'cafe'],
  ['#NoSpoilers', 'spoiler'],
  ['s p o i l e r', 'spoiler'],
  ['今夜のNight Owls', 'nightowls'],
  ['Goal ⚽️', '⚽']
])('"%s" is muted by "%s"', (text, word) => {
  expect(isMuted(text, ['other', word])).toBe(true)
})

test.each([[''], [' '], ['!!!'], ['⚽'], ['spoiler'], ['ash w'], ['tash']])(
  '"%s" mutes no unrelated post',
  word => {
    expect(isMuted('What a show 😂', [word])).toBe(false)
  }
)
