import { createFormat } from './format.js'
import { i18n } from './index.js'

const NOW = Date.parse('2027-01-09T16:30:00Z')
const MINUTE = 60_000
const [en, ja] = ['en', 'ja'].map(language => createFormat(language, i18n.getFixedT(language)))

beforeAll(() => jest.useFakeTimers({ now: NOW }))
afterAll(() => jest.useRealTimers())

test.each([
  ['day', ['2027-01-09', 'Pacific/Honolulu'], 'Sat 9 Jan', '1月9日(土)'],
  ['day', [NOW, 'Asia/Tokyo'], 'Sun 10 Jan', '1月10日(日)'],
  ['longDay', ['2026-12-19'], 'Saturday 19 December 2026', '2026年12月19日 土曜日'],
  ['dateTime', ['2027-07-03T18:00:00Z', 'Europe/London'], 'Sat 3 Jul, 19:00', '7月3日(土) 19:00'],
  ['weekdayName', [7, 'long'], 'Sunday', '日曜日'],
  ['relative', [NOW + 20_000], 'Just now', 'たった今'],
  ['relative', [NOW - 4 * MINUTE], '4 min ago', '4分前'],
  ['relative', [NOW + 52 * MINUTE], 'in 52 min', '52分後'],
  ['relative', [NOW - 1500 * MINUTE], '1 day ago', '1日前'],
  ['count', [1204], '1,204', '1,204'],
  ['compact', [1299], '1.2K', '1299'],
  ['compact', [999_999], '999K', '99万'],
  ['moment', [1684.9], '28:04', '28:04'],
  ['moment', [3605], '1:00:05', '1:00:05'],
  ['moment', [-300], '−5:00', '−5:00']
])('%s of %j reads as %s, and in Japanese as %s', (kind, values, english, japanese) => {
  expect([en[kind](...values), ja[kind](...values)]).toEqual([english, japanese])
})
