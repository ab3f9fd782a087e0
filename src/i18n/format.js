import { TZDate } from '@date-fns/tz'
import { engineZone } from '@dialglow/rules/zones'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { ja } from 'date-fns/locale/ja'
import { parseISO } from 'date-fns/parseISO'
import { memoize } from 'es-toolkit'

const CONVENTIONS = {
  en: {
    locale: enGB,
    day: 'EEE d MMM',
    longDay: 'EEEE d MMMM',
    monthDay: 'd MMM',
    monthAndYear: 'MMM y',
    withYear: day => `${day} y`,
    withTime: day => `${day}, H:mm`,
    units: [
      [1e6, 'M'],
      [1e3, 'K']
    ]
  },
  ja: {
    locale: ja,
    day: 'M月d日(EEE)',
    longDay: 'M月d日 EEEE',
    monthDay: 'M月d日',
    monthAndYear: 'y年M月',
    withYear: day => `y年${day}`,
    withTime: day => `${day} H:mm`,
    units: [
      [1e8, '億'],
      [1e4, '万']
    ]
  }
}

const MINUTE = 60_000
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR
const SPANS = [
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE]
]

const numberFormat = memoize(language => new Intl.NumberFormat(language))
const twoDigits = number => String(number).padStart(2, '0')

// A day without a time, such as an air date, reads the same in every zone.
function toDate(value, zone) {
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return parseISO(value)
  return zone ? new TZDate(new Date(value), engineZone(zone)) : new Date(value)
}

function moment(seconds) {
  const whole = Math.floor(Math.abs(seconds))
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60]
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes
  return `${seconds <= -1 ? '−' : ''}${lead}:${twoDigits(whole % 60)}`
}

export function createFormat(language, t) {
  const { locale, units, withTime, withYear, ...patterns } = CONVENTIONS[language]
  const write = pattern => (value, zone) => format(toDate(value, zone), pattern, { locale })
  const dated = (pattern, value, zone) =>
    toDate(value, zone).getFullYear() === new Date().getFullYear() ? pattern : withYear(pattern)
  const writeDay = pattern => (value, zone) => write(dated(pattern, value, zone))(value, zone)

  const day = writeDay(patterns.day)
  const count = number => numberFormat(language).format(number)

  return {
    language,
    locale: locale.code,
    day,
    longDay: writeDay(patterns.longDay),
    month: write('MMM'),
    monthDay: write(patterns.monthDay),
    monthAndYear: write(patterns.monthAndYear),
    weekday: write('EEE'),
    time: write('H:mm'),
    dateTime: (value, zone) => write(withTime(dated(patterns.day, value, zone)))(value, zone),
    weekdayName: (weekday, length = 'short') =>
      locale.localize.day(weekday % 7, { width: length === 'long' ? 'wide' : 'abbreviated' }),
    moment,
    count,

    // Hermes has no Intl.RelativeTimeFormat.
    relative(value, now = Date.now()) {
      const ahead = toDate(value) - toDate(now)
      const distance = Math.abs(ahead)
      if (distance >= 7 * DAY) return day(value)
      const [unit, length] = SPANS.find(([, span]) => distance >= span) ?? []
      if (!unit) return t('time.now')
      return t(`time.${ahead > 0 ? 'ahead' : 'ago'}.${unit}`, {
        count: Math.floor(distance / length)
      })
    },

    // Nor has it compact notation on iOS.
    compact(number) {
      const [size, sign] = units.find(([unit]) => number >= unit) ?? []
      if (!size) return String(number)
      const tenths = Math.floor((number * 10) / size)
      return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${sign}`
    }
  }
}
