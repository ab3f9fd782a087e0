import { PROGRAM_NAME_MAX } from '@dialglow/rules/programs'
import { REQUEST_NOTE_MAX, requestInput } from '@dialglow/rules/requests'
import { useTranslation } from 'react-i18next'

import { useRequestProgramMutation } from '../../store/requests/index.js'
import { Text, TextField, useSchemaForm, useToast } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { useClash } from '../components/useClash.js'
import { NamesakeSheet } from '../components/NamesakeSheet.jsx'

export function RequestProgramScreen({ navigation, route }) {
  const { t } = useTranslation()
  const toast = useToast()
  const form = useSchemaForm(requestInput, { name: route.params?.name ?? '', note: '' })
  const [requestProgram] = useRequestProgramMutation()
  const { clash, catchClash, dismiss, leaveFor } = useClash(form)

  function showSent({ voteCount: count }) {
    toast(count > 1 ? t('requestForm.voteAdded', { count }) : t('requestForm.sent'))
    navigation.popTo('MyRequests')
  }

  return (
    <FormScreen
      title={t('requestForm.title')}
      form={form}
      onSubmit={values => requestProgram(values).unwrap().then(showSent, catchClash)}
      submitLabel={t('requestForm.send')}
    >
      <Text quiet>{t('requestForm.intro')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('requestForm.name')}
        max={PROGRAM_NAME_MAX}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="note"
        label={t('requestForm.note')}
        hint={t('requestForm.noteHint')}
        max={REQUEST_NOTE_MAX}
        multiline
      />
      {clash && (
        <NamesakeSheet
          clash={clash}
          onOpen={program => leaveFor('Program', { programId: program.id })}
          onDismiss={dismiss}
        />
      )}
    </FormScreen>
  )
}
