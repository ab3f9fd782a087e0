import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../ui/index.js'

export function NothingHere() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon="radio-off"
      title={t('frame.missing.title')}
      message={t('frame.missing.message')}
      actions={[{ label: t('frame.goHome'), onPress: () => navigation.navigate('Home') }]}
    />
  )
}
