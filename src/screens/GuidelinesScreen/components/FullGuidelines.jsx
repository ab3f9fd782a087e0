import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Card, ListRow, Text } from '../../../ui/index.js'
import { Article } from '../../components/Article.jsx'
import { ContactCard } from '../../components/ContactCard.jsx'
import { GuidelinesSummary } from './GuidelinesSummary.jsx'

export function FullGuidelines() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <Text quiet>{t('guidelines.intro')}</Text>
      <Card>
        <GuidelinesSummary />
      </Card>
      <Article sections={t('guidelines.sections', { returnObjects: true })} />
      <Card flush>
        <ListRow
          icon="database-lock-outline"
          title={t('privacy.title')}
          chevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <ContactCard />
    </>
  )
}
