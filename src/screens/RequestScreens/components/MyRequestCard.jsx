import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, Tag, Text } from '../../../ui/index.js'
import { RequestCard } from './RequestCard.jsx'

const TAGS = {
  open: { tone: 'selected', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' }
}

export function MyRequestCard({ request }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { status, programId, reason } = request

  return (
    <RequestCard
      inList
      request={request}
      tag={<Tag label={t(`myRequests.status.${status}`)} {...TAGS[status]} />}
    >
      {programId && (
        <Button mode="tonal" onPress={() => navigation.navigate('Program', { programId })}>
          {t('myRequests.open')}
        </Button>
      )}
      {status !== 'open' && !programId && (
        <Text variant="bodyMedium" quiet>
          {reason ?? t(`myRequests.unexplained.${status}`)}
        </Text>
      )}
    </RequestCard>
  )
}
