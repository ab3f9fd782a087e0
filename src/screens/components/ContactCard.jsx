import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useGetServerOptionsQuery } from '../../store/account/index.js'
import { Card, ListRow, useToast } from '../../ui/index.js'

// The operators' address, if this server has one.
export function ContactCard() {
  const { t } = useTranslation()
  const toast = useToast()
  const address = useGetServerOptionsQuery().data?.contactEmail
  if (!address) return null

  const write = () =>
    Linking.openURL(`mailto:${address}`).catch(() => toast(t('contact.noMailApp', { address })))

  return (
    <Card flush>
      <ListRow
        role="link"
        icon="email-outline"
        title={t('contact.title')}
        description={address}
        onPress={write}
      />
    </Card>
  )
}
