import { useTranslation } from 'react-i18next'

import { useCreateProgramMutation } from '../../store/programs/index.js'
import { ProgramForm } from './components/ProgramForm.jsx'

export function CreateProgramScreen({ navigation, route }) {
  const { t } = useTranslation()
  const [createProgram] = useCreateProgramMutation()

  async function create(fields) {
    const { id } = await createProgram(fields).unwrap()
    navigation.replace('Program', { programId: id })
  }

  return (
    <ProgramForm
      title={t('programForm.create')}
      submitLabel={t('programForm.create')}
      anywayLabel={t('programForm.createAnyway')}
      program={{ name: route.params?.name }}
      onSave={create}
    />
  )
}
