import { CAPACITY } from '@dialglow/rules/meetups'
import { clamp } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton, TextField } from '../../../ui/index.js'
import { seatsIn } from '../useMeetupForm.js'

export function CapacityField({ form, going = 1 }) {
  const { t } = useTranslation()
  const seats = seatsIn(useWatch({ control: form.control, name: 'capacity' }))
  const range = { min: Math.max(CAPACITY.min, going), max: CAPACITY.max }

  const step = by =>
    form.setValue('capacity', String(clamp(Math.round(seats) + by, range.min, range.max)), {
      shouldDirty: true,
      shouldValidate: true
    })

  return (
    <TextField
      form={form}
      name="capacity"
      label={t('meetups.form.capacity')}
      hint={t('meetups.form.capacityHint', range)}
      inputMode="numeric"
      right={
        <>
          <IconButton
            icon="minus"
            label={t('meetups.form.fewer')}
            disabled={seats <= range.min}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="plus"
            label={t('meetups.form.more')}
            disabled={seats >= range.max}
            onPress={() => step(1)}
          />
        </>
      }
    />
  )
}
