import { REPORT_NOTE_MAX, REPORT_REASONS, reportInput } from '@dialglow/rules/reports'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { blockUser, sendReport } from '../../store/safety/index.js'
import {
  CheckField,
  Notice,
  RadioField,
  Text,
  TextField,
  useSchemaForm,
  useToast
} from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { ReportSubject } from './components/ReportSubject.jsx'

const OWN_SCREEN_PARAM = { program: 'programId', meetup: 'meetupId' }

// A reported program or meetup is hidden now, so its own screens close with this one.
function leave(navigation, { targetType, targetId }) {
  const { routes } = navigation.getState()
  const first = routes.findIndex(
    ({ params }) => params?.[OWN_SCREEN_PARAM[targetType]] === targetId
  )
  navigation.pop(first > 0 ? routes.length - first : 1)
}

export function ReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const toast = useToast()
  const [alsoBlock, setAlsoBlock] = useState(false)
  const form = useSchemaForm(reportInput, { targetType, targetId, reason: '', note: '' })

  async function submit(values) {
    const sent = await dispatch(sendReport(values))
    const { error } = sent.data && alsoBlock ? await dispatch(blockUser(sent.data.authorId)) : sent
    if (error) throw error
    toast(t('report.sent'))
    leave(navigation, values)
  }

  return (
    <FormScreen
      title={t(`report.titles.${targetType}`)}
      form={form}
      onSubmit={submit}
      submitLabel={t('report.send')}
      whileSuspended
    >
      <ReportSubject {...route.params} />
      <Text quiet>{t('report.intro', { context: targetType })}</Text>
      <RadioField
        form={form}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map(reason => ({
          value: reason,
          label: t(`report.reasons.${reason}.label`),
          description: t(`report.reasons.${reason}.description`)
        }))}
      />
      {form.watch('reason') === 'danger' && (
        <Notice tone="warning" icon="phone-alert-outline" message={t('report.emergency')} />
      )}
      <TextField
        form={form}
        name="note"
        label={t('report.note')}
        hint={t('report.noteHint')}
        max={REPORT_NOTE_MAX}
        multiline
      />
      {targetType !== 'program' && (
        <CheckField
          label={t('report.alsoBlock', { context: targetType })}
          value={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
    </FormScreen>
  )
}
