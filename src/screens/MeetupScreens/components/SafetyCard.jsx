import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Card, ListRow, Sheet } from '../../../ui/index.js'
import { SafetyGuidelines } from './SafetyGuidelines.jsx'

export function SafetyCard() {
  const { t } = useTranslation()
  const [reading, setReading] = useState(false)
  const title = t('meetupSafety.title')

  return (
    <Card flush>
      <ListRow
        icon="shield-check-outline"
        title={title}
        description={t('meetupSafety.summary')}
        chevron
        onPress={() => setReading(true)}
      />
      <Sheet visible={reading} title={title} onDismiss={() => setReading(false)}>
        <SafetyGuidelines />
        <Button mode="text" large onPress={() => setReading(false)}>
          {t('meetupSafety.understood')}
        </Button>
      </Sheet>
    </Card>
  )
}
