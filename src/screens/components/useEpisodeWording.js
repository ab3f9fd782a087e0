import { isLateNight, toClockTime, weekdayOf } from '@dialglow/rules/clock'
import { useTranslation } from 'react-i18next'

import { useFormat } from '../../ui/index.js'

const NAMED_DAYS = { 1234567: 'daily', 12345: 'weekdays', 67: 'weekends' }

const unpadded = time => time.replace(/^0/, '')

// Says when something airs the way listeners do: "Sat night, 1:00", or 土曜 25:00.
export function useEpisodeWording() {
  const { t } = useTranslation()
  const format = useFormat()

  const times = startTime => ({
    time: unpadded(toClockTime(startTime)),
    listed: unpadded(startTime)
  })

  function schedule({ weekdays, startTime }) {
    const named = NAMED_DAYS[weekdays.join('')]
    const names = weekdays.map(weekday => format.weekdayName(weekday, 'short'))
    const days = t(`airing.${named ?? 'days'}`, { names: names.join(t('airing.comma')) })
    if (!startTime) return days
    return t(isLateNight(startTime) ? 'airing.night' : 'airing.day', { days, ...times(startTime) })
  }

  return {
    times,
    schedule,
    title: episode => episode.title || format.longDay(episode.airDate),
    airing: ({ airDate, startTime }) => schedule({ weekdays: [weekdayOf(airDate)], startTime })
  }
}
