import { useTranslation } from 'react-i18next'

import { NothingHere } from '../components/NothingHere.jsx'
import { Screen } from '../components/Screen.jsx'

export function NotFoundScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('frame.missing.header')} scroll>
      <NothingHere />
    </Screen>
  )
}
