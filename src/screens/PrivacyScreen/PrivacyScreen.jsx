import { useTranslation } from 'react-i18next'

import { Text } from '../../ui/index.js'
import { Article } from '../components/Article.jsx'
import { ContactCard } from '../components/ContactCard.jsx'
import { Screen } from '../components/Screen.jsx'

export function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('privacy.title')} scroll padded>
      <Text quiet>{t('privacy.intro')}</Text>
      <Article sections={t('privacy.sections', { returnObjects: true })} />
      <ContactCard />
    </Screen>
  )
}
