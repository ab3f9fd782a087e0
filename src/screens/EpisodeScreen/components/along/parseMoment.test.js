import { parseMoment } from './parseMoment.js'

test.each([
  ['12:30', 750],
  [' １２：３０ ', 750],
  ['12.30', 750],
  ['12 30', 750],
  ['12 : 30', 750],
  ['12m 30s', 750],
  ['12分30秒', 750],
  ['12m30', 750],
  ['1h05', 3900],
  ['12', 720],
  ['75:00', 4500],
  ['1:15:00', 4500],
  ['1 H 15 min', 4500],
  ['1時間15分', 4500]
])('a typed time is understood however it is spelled: %s', (typed, moment) => {
  expect(parseMoment(typed)).toBe(moment)
})

test.each(['', 'soon', '-5', '12:75', '1:75:00', '1:2:3:4', '1e3'])(
  'what is not a time is not guessed at: "%s"',
  typed => {
    expect(parseMoment(typed)).toBeNull()
  }
)
