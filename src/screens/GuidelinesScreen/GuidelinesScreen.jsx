import { useTranslation } from 'react-i18next'

import { Screen } from '../components/Screen.jsx'
import { FullGuidelines } from './components/FullGuidelines.jsx'

export function GuidelinesScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('guidelines.title')} scroll padded>
      <FullGuidelines />
    </Screen>
  )
}
