import { addDays, dateField, weekdayOf } from '@dialglow/rules/clock'
import { EPISODE_TITLE_MAX, episodeInput, latestAirDate } from '@dialglow/rules/episodes'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useServerNow } from '../../../store/runtime/index.js'
import { Button, DateField, TextField, useFormat, useSchemaForm } from '../../../ui/index.js'
import {
  AirTimeFields,
  fromAirTimeValues,
  toAirTimeValues
} from '../../components/AirTimeFields.jsx'
import { ClashSheet } from '../../components/ClashSheet.jsx'
import { FormScreen } from '../../components/FormScreen.jsx'
import { useClash } from '../../components/useClash.js'
import { useZoneName } from '../../components/useZoneName.js'

const toValues = episode => ({
  airDate: episode.airDate,
  title: episode.title ?? '',
  ...toAirTimeValues(episode)
})

const toInput = ({ airDate, title, ...airTime }) => ({
  airDate: airDate ?? '',
  title,
  ...fromAirTimeValues(airTime)
})

export function EpisodeForm({ episode, onSave, ...screen }) {
  const { t } = useTranslation()
  const format = useFormat()
  const zoneName = useZoneName()
  const now = useServerNow(60_000)
  const form = useSchemaForm(episodeInput, toValues(episode), { toInput })
  const { clash, catchClash, dismiss, leaveFor } = useClash(form)
  const airDate = dateField.safeParse(useWatch({ control: form.control, name: 'airDate' })).data

  function nameDay(offset) {
    const date = addDays(airDate, offset)
    return offset > 0 ? format.longDay(date) : format.weekdayName(weekdayOf(date), 'long')
  }

  return (
    <FormScreen
      form={form}
      subtitle={episode.programName}
      onSubmit={fields => onSave(fields).catch(catchClash)}
      {...screen}
    >
      <DateField
        form={form}
        name="airDate"
        label={t('episodeForm.airDate')}
        hint={airDate && format.longDay(airDate)}
        max={latestAirDate(episode.timeZone, now)}
      />
      <TextField
        form={form}
        name="title"
        label={t('episodeForm.title')}
        hint={t('general.optional')}
        max={EPISODE_TITLE_MAX}
      />
      <AirTimeFields
        form={form}
        clearable
        hint={t('episodeForm.startTimeHint', { zone: zoneName(episode.timeZone) })}
        nameDay={airDate && nameDay}
      />
      {clash && (
        <ClashSheet
          title={t('episodeForm.duplicate')}
          message={t('episodeForm.duplicateMessage')}
          onDismiss={dismiss}
        >
          <Button onPress={() => leaveFor('Episode', { episodeId: clash.existing.id })}>
            {t('episodeForm.open')}
          </Button>
        </ClashSheet>
      )}
    </FormScreen>
  )
}
