import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetServerOptionsQuery } from '../../../store/account/index.js'
import { Button, Notice, Skeleton, useErrorMessage } from '../../../ui/index.js'

const ICONS = { email: 'email-outline', phone: 'cellphone' }

// A button for each way in which this server can send a code.
export function Channels() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const errorMessage = useErrorMessage()
  const { data, error, isFetching, refetch } = useGetServerOptionsQuery()

  if (!data && error) {
    const retry = { label: t('general.retry'), loading: isFetching, onPress: () => refetch() }
    return (
      <Notice
        tone="warning"
        title={t('welcome.unreachable')}
        message={errorMessage(error)}
        actions={[retry]}
      />
    )
  }
  if (!data) return <Skeleton height={50} radius={25} />

  return data.channels.map((channel, index) => (
    <Button
      key={channel}
      large
      mode={index === 0 ? 'contained' : 'outlined'}
      icon={ICONS[channel]}
      onPress={() => navigation.navigate('SignIn', { channel })}
    >
      {t(`signIn.${channel}.continue`)}
    </Button>
  ))
}
