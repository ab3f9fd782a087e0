import { seatsLeft } from '@dialglow/rules/meetups'
import { useTranslation } from 'react-i18next'

import { useZonedTime } from '../components/useZonedTime.js'

export function useMeetupWording() {
  const { t } = useTranslation()
  const zoned = useZonedTime()

  return {
    time: ({ startsAt, timeZone }) => zoned.time(startsAt, timeZone),
    seats: meetup =>
      seatsLeft(meetup) > 0
        ? t('meetups.seatsLeft', { count: seatsLeft(meetup) })
        : t('meetups.full')
  }
}
