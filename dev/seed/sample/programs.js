const london = { language: 'en', timeZone: 'Europe/London' }
const tokyo = { language: 'ja', timeZone: 'Asia/Tokyo' }

const NIGHTLY = [1, 2, 3, 4, 5, 6, 7]
const WORKDAYS = [1, 2, 3, 4, 5]

// `titles` are the past episodes, newest first, and `posts` is how much was said in the newest.
// Only those marked `weekly` have a slot: the rest are free to go on air when the dev server starts.
export const PROGRAMS = [
  {
    ...london,
    name: 'Midnight Mailbag',
    genre: 'comedy',
    dayNote: 'Nightly from 1:00',
    weekdays: NIGHTLY,
    startTime: '25:00',
    posts: 360,
    titles: [
      'The goat situation',
      'Resolutions already broken',
      'Leftovers special',
      '',
      'Worst gifts, ranked'
    ]
  },
  {
    ...tokyo,
    name: '夜更かし喫茶室',
    genre: 'talk',
    dayNote: '金曜 25:00',
    weekdays: [5],
    startTime: '25:00',
    weekly: true,
    posts: 140,
    titles: ['忘れられない夜食', '言えなかったありがとう', '初めての一人暮らし']
  },
  {
    ...london,
    name: 'Static & Needles',
    genre: 'music',
    dayNote: 'Weekdays',
    weekdays: WORKDAYS,
    startTime: '22:00',
    weekly: true,
    posts: 40,
    titles: ['B-sides only', 'Found in a loft']
  },
  {
    ...london,
    name: 'Last Train Home',
    genre: 'talk',
    dayNote: 'Thursdays at 23:00',
    weekdays: [4],
    startTime: '23:00',
    posts: 34,
    titles: ['Letters never sent', '']
  },
  {
    ...london,
    name: 'Floodlight Phone-In',
    genre: 'sports',
    dayNote: 'Match nights',
    weekdays: [3, 6],
    startTime: '22:00',
    posts: 24,
    titles: ['That penalty']
  },
  {
    ...tokyo,
    name: '真夜中の朗読室',
    genre: 'drama',
    dayNote: '日曜 24:00',
    weekdays: [7],
    startTime: '24:00',
    weekly: true,
    posts: 22,
    titles: ['灯台守の手紙 後編', '灯台守の手紙 前編']
  },
  {
    ...tokyo,
    name: '声優ふたりの放課後電波',
    genre: 'anime',
    dayNote: '火曜 23:30',
    weekdays: [2],
    startTime: '23:30',
    posts: 20,
    titles: ['最終回の裏話']
  },
  {
    ...london,
    name: 'The Small Hours Briefing',
    genre: 'news',
    dayNote: 'Every morning at 5:00',
    weekdays: NIGHTLY,
    startTime: '05:00',
    posts: 12,
    titles: ['']
  },
  {
    ...tokyo,
    name: 'みずたま兄弟のとなりの笑い声',
    genre: 'comedy',
    dayNote: '水曜 27:00',
    weekdays: [3],
    startTime: '27:00',
    posts: 16,
    titles: ['兄、鍵をなくす']
  },
  {
    ...london,
    name: 'Bookmark Hour',
    genre: 'culture',
    dayNote: 'Sunday evenings',
    weekdays: [7],
    startTime: '20:00',
    posts: 8,
    titles: ['Books we pretended to finish']
  },
  {
    ...tokyo,
    name: '潮風レコード便',
    genre: 'music',
    dayNote: '土曜 22:00',
    weekdays: [6],
    startTime: '22:00',
    posts: 6,
    titles: ['冬の港で聴く曲']
  },
  {
    ...london,
    name: 'Allotment After Dark',
    genre: 'other',
    dayNote: 'Mondays',
    weekdays: [1],
    startTime: '21:00',
    posts: 0,
    titles: []
  }
]
