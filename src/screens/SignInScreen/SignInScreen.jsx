import { useTranslation } from 'react-i18next'

import { useGetServerOptionsQuery } from '../../store/account/index.js'
import { Skeleton } from '../../ui/index.js'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { AddressForm } from './components/AddressForm.jsx'

export function SignInScreen({ route }) {
  const { t } = useTranslation()
  const options = useGetServerOptionsQuery()

  if (!options.data) {
    return (
      <Screen title={t('signIn.title')} padded>
        <QueryView query={options} skeleton={<Skeleton height={52} radius={12} />} />
      </Screen>
    )
  }

  const { channels, smsRegions } = options.data
  const channel = channels.includes(route.params.channel) ? route.params.channel : channels[0]
  return <AddressForm key={channel} channel={channel} regions={smsRegions} />
}
