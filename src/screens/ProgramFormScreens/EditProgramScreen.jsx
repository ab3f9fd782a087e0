import { useTranslation } from 'react-i18next'

import { useCorrectProgramMutation, useGetProgramQuery } from '../../store/programs/index.js'
import { WhenLoaded } from '../components/WhenLoaded.jsx'
import { ProgramForm } from './components/ProgramForm.jsx'

export function EditProgramScreen({ navigation, route }) {
  const { programId } = route.params
  const { t } = useTranslation()
  const [correctProgram] = useCorrectProgramMutation()
  const title = t('program.edit')

  async function correct(fields) {
    await correctProgram({ id: programId, ...fields }).unwrap()
    navigation.popTo('Program', { programId })
  }

  return (
    <WhenLoaded title={title} query={useGetProgramQuery(programId)}>
      {program => (
        <ProgramForm
          title={title}
          anywayLabel={t('programForm.saveAnyway')}
          program={program}
          onSave={correct}
        />
      )}
    </WhenLoaded>
  )
}
