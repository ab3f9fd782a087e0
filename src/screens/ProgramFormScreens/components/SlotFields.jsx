import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card, SwitchRow, useFormat } from '../../../ui/index.js'
import {
  AirTimeFields,
  fromAirTimeValues,
  toAirTimeValues
} from '../../components/AirTimeFields.jsx'
import { useZoneName } from '../../components/useZoneName.js'
import { WeekdaysField } from './WeekdaysField.jsx'

export const toSlotValues = slot => ({
  weekly: Boolean(slot),
  weekdays: slot?.weekdays ?? [],
  ...toAirTimeValues(slot ?? {})
})

export const fromSlotValues = ({ weekly, weekdays, startTime, ...airTime }) =>
  weekly ? { weekdays, ...fromAirTimeValues({ ...airTime, startTime: startTime ?? '' }) } : null

export function SlotFields({ form }) {
  const { t } = useTranslation()
  const format = useFormat()
  const zoneName = useZoneName()
  const { control } = form
  const { field: weekly } = useController({ control, name: 'slot.weekly' })
  const [timeZone, [firstDay]] = useWatch({ control, name: ['timeZone', 'slot.weekdays'] })

  return (
    <>
      <Card flush>
        <SwitchRow
          title={t('programForm.slot')}
          description={t('programForm.slotHint')}
          value={weekly.value}
          onValueChange={weekly.onChange}
        />
      </Card>
      {weekly.value && (
        <>
          <WeekdaysField form={form} name="slot.weekdays" label={t('programForm.slotDays')} />
          <AirTimeFields
            form={form}
            prefix="slot."
            hint={t('episodeForm.zoneTime', { zone: zoneName(timeZone) })}
            nameDay={firstDay && (offset => format.weekdayName(firstDay + offset, 'long'))}
          />
        </>
      )}
    </>
  )
}
