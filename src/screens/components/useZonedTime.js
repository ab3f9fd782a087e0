import { wallClock } from '@dialglow/rules/clock'
import { isEqual } from 'es-toolkit'
import { useTranslation } from 'react-i18next'

import { deviceTimeZone } from '../../tools/timeZones.js'
import { useFormat } from '../../ui/index.js'
import { useZoneName } from './useZoneName.js'

// Words an instant by the clocks of a place, and names the place if the device's clock would differ.
export function useZonedTime() {
  const { t } = useTranslation()
  const format = useFormat()
  const zoneName = useZoneName()

  const zoned = write => (instant, timeZone) => {
    const time = write(instant, timeZone)
    return isEqual(wallClock(instant, timeZone), wallClock(instant, deviceTimeZone()))
      ? time
      : t('meetups.zonedTime', { time, zone: zoneName(timeZone), context: timeZone })
  }

  return { time: zoned(format.time), dateTime: zoned(format.dateTime) }
}
