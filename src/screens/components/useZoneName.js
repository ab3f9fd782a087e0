import { useTranslation } from 'react-i18next'

import { cityOf } from '../../tools/timeZones.js'

// Names a zone by its city, in the listener's language where the strings have it.
export function useZoneName() {
  const { t } = useTranslation()
  return timeZone => t(`timeZone.cities.${timeZone}`, { defaultValue: cityOf(timeZone) })
}
