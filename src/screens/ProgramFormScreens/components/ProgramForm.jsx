import { DAY_NOTE_MAX, PROGRAM_NAME_MAX, programInput } from '@dialglow/rules/programs'
import { useTranslation } from 'react-i18next'

import { deviceTimeZone } from '../../../tools/timeZones.js'
import { TextField, useSchemaForm } from '../../../ui/index.js'
import { FormScreen } from '../../components/FormScreen.jsx'
import { GenreField } from '../../components/GenreField.jsx'
import { NamesakeSheet } from '../../components/NamesakeSheet.jsx'
import { TimeZoneField } from '../../components/TimeZoneField.jsx'
import { useClash } from '../../components/useClash.js'
import { ArtworkField } from './ArtworkField.jsx'
import { fromSlotValues, SlotFields, toSlotValues } from './SlotFields.jsx'

const toValues = program => ({
  name: program.name ?? '',
  useArtwork: !program.id || Boolean(program.artworkUrl),
  genre: program.genre ?? '',
  dayNote: program.dayNote ?? '',
  timeZone: program.timeZone ?? deviceTimeZone(),
  slot: toSlotValues(program.slot)
})

const toInput = ({ slot, ...values }) => ({ ...values, slot: fromSlotValues(slot) })

export function ProgramForm({ program, onSave, anywayLabel, ...screen }) {
  const { t } = useTranslation()
  const form = useSchemaForm(programInput, toValues(program), { toInput })
  const { clash, catchClash, dismiss, leaveFor } = useClash(form)

  const save = fields => onSave(fields).catch(catchClash)
  const saveAnyway = form.submit(fields => {
    dismiss()
    return save({ ...fields, allowSimilar: true })
  })

  return (
    <FormScreen form={form} onSubmit={save} {...screen}>
      <TextField
        form={form}
        name="name"
        label={t('programForm.name')}
        hint={t('programForm.nameHint')}
        max={PROGRAM_NAME_MAX}
        autoCapitalize="words"
      />
      <ArtworkField form={form} />
      <GenreField form={form} name="genre" />
      <TextField
        form={form}
        name="dayNote"
        label={t('programForm.dayNote')}
        hint={t('programForm.dayNoteHint')}
        max={DAY_NOTE_MAX}
      />
      <TimeZoneField form={form} name="timeZone" hint={t('programForm.zoneHint')} />
      <SlotFields form={form} />
      {clash && (
        <NamesakeSheet
          clash={clash}
          anywayLabel={anywayLabel}
          onOpen={({ id }) => leaveFor('Program', { programId: id })}
          onSaveAnyway={saveAnyway}
          onDismiss={dismiss}
        />
      )}
    </FormScreen>
  )
}
