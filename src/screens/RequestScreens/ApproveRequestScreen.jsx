import { DAY_NOTE_MAX } from '@dialglow/rules/programs'
import { approvalInput } from '@dialglow/rules/requests'
import { useTranslation } from 'react-i18next'

import { useApproveRequestMutation } from '../../store/requests/index.js'
import { deviceTimeZone } from '../../tools/timeZones.js'
import { TextField, useSchemaForm } from '../../ui/index.js'
import { GenreField } from '../components/GenreField.jsx'
import { TimeZoneField } from '../components/TimeZoneField.jsx'
import { DecisionForm } from './components/DecisionForm.jsx'

export function ApproveRequestScreen({ route }) {
  const { t } = useTranslation()
  const form = useSchemaForm(approvalInput, { genre: '', dayNote: '', timeZone: deviceTimeZone() })
  const [approve] = useApproveRequestMutation()

  return (
    <DecisionForm verb="approve" requestId={route.params.requestId} form={form} decide={approve}>
      <GenreField form={form} name="genre" />
      <TextField
        form={form}
        name="dayNote"
        label={t('programForm.dayNote')}
        hint={t('programForm.dayNoteHint')}
        max={DAY_NOTE_MAX}
      />
      <TimeZoneField form={form} name="timeZone" />
    </DecisionForm>
  )
}
