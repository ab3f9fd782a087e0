import { wallClock } from '@dialglow/rules/clock'
import { seatsLeft } from '@dialglow/rules/meetups'
import { isEqual } from 'es-toolkit'
import { useTranslation } from 'react-i18next'

import { deviceTimeZone } from '../../tools/timeZones.js'
import { useFormat } from '../../ui/index.js'
import { useZoneName } from '../components/useZoneName.js'

export function useMeetupWording() {
  const { t } = useTranslation()
  const format = useFormat()
  const zoneName = useZoneName()

  return {
    // A time is the one where the meetup is, and says so if the device's clock would differ.
    time({ startsAt, timeZone }) {
      const time = format.time(startsAt, timeZone)
      return isEqual(wallClock(startsAt, timeZone), wallClock(startsAt, deviceTimeZone()))
        ? time
        : t('meetups.zonedTime', { time, zone: zoneName(timeZone), context: timeZone })
    },
    seats: meetup =>
      seatsLeft(meetup) > 0
        ? t('meetups.seatsLeft', { count: seatsLeft(meetup) })
        : t('meetups.full')
  }
}
