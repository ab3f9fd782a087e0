import { isSmallHours, toClockTime, toLateNight } from '@dialglow/rules/clock'
import { DEFAULT_DURATION_MINUTES } from '@dialglow/rules/episodes'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField, RadioField, TextField } from '../../ui/index.js'
import { useEpisodeWording } from './useEpisodeWording.js'

// A picker stops at 23:59, so the form holds 25:00 as 01:00 with `lateNight`.
export const toAirTimeValues = ({ startTime, durationMinutes = DEFAULT_DURATION_MINUTES }) => ({
  startTime: startTime ? toClockTime(startTime) : null,
  lateNight: !startTime || !isSmallHours(startTime),
  durationMinutes: String(durationMinutes)
})

export const fromAirTimeValues = ({ startTime, lateNight, durationMinutes }) => ({
  startTime: startTime && lateNight && isSmallHours(startTime) ? toLateNight(startTime) : startTime,
  durationMinutes: Number(durationMinutes.normalize('NFKC')) || 0
})

// `nameDay(offset)` names the chosen day, or the one before or after it.
export function AirTimeFields({ form, prefix = '', nameDay, ...timeField }) {
  const { t } = useTranslation()
  const { times } = useEpisodeWording()
  const startTime = useWatch({ control: form.control, name: `${prefix}startTime` })

  const reading = (value, key) => {
    const days = { dayBefore: nameDay(-1), day: nameDay(0), nextDay: nameDay(1) }
    const words = { ...days, ...times(toLateNight(startTime)) }
    return { value, label: t(key, words), description: t(`${key}Means`, words) }
  }

  return (
    <>
      <DateField
        form={form}
        name={`${prefix}startTime`}
        mode="time"
        label={t('episodeForm.startTime')}
        {...timeField}
      />
      {nameDay && startTime && isSmallHours(startTime) ? (
        <RadioField
          form={form}
          name={`${prefix}lateNight`}
          label={t('episodeForm.whichNight')}
          options={[
            reading(true, 'episodeForm.lateNight'),
            reading(false, 'episodeForm.earlyMorning')
          ]}
        />
      ) : null}
      <TextField
        form={form}
        name={`${prefix}durationMinutes`}
        label={t('episodeForm.length')}
        inputMode="numeric"
      />
    </>
  )
}
