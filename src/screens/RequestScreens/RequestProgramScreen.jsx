import { nameKey } from '@dialglow/rules/names'
import { PROGRAM_NAME_MAX } from '@dialglow/rules/programs'
import { REQUEST_NOTE_MAX, requestInput } from '@dialglow/rules/requests'
import { useTranslation } from 'react-i18next'

import { useRequestProgramMutation } from '../../store/requests/index.js'
import { Notice, Text, TextField, useSchemaForm, useToast } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'

const isDuplicate = error => error?.code === 'duplicate_program'

export function RequestProgramScreen({ navigation, route }) {
  const { t } = useTranslation()
  const toast = useToast()
  const form = useSchemaForm(requestInput, { name: route.params?.name ?? '', note: '' })
  const [requestProgram, attempt] = useRequestProgramMutation()

  const name = form.watch('name')
  const exists = isDuplicate(attempt.error) && nameKey(attempt.originalArgs.name) === nameKey(name)
  const program = attempt.error?.existing

  async function send(values) {
    const { data, error } = await requestProgram(values)
    if (isDuplicate(error)) return
    if (error) throw error
    const count = data.voteCount
    toast(count > 1 ? t('requestForm.voteAdded', { count }) : t('requestForm.sent'))
    navigation.popTo('MyRequests')
  }

  return (
    <FormScreen
      title={t('requestForm.title')}
      form={form}
      onSubmit={send}
      submitLabel={t('requestForm.send')}
    >
      <Text quiet>{t('requestForm.intro')}</Text>
      <TextField form={form} name="name" label={t('requestForm.name')} max={PROGRAM_NAME_MAX} />
      {exists && (
        <Notice
          tone="warning"
          title={t('programForm.duplicate')}
          message={!program && t('programForm.duplicateReported')}
          actions={[
            program && {
              label: t('requestForm.open', { name: program.name }),
              onPress: () => navigation.navigate('Program', { programId: program.id })
            }
          ]}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={t('requestForm.note')}
        hint={t('requestForm.noteHint')}
        max={REQUEST_NOTE_MAX}
        multiline
      />
    </FormScreen>
  )
}
