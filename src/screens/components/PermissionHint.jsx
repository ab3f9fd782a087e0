import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext.js'
import {
  useAskForNotifications,
  useGetPushPermissionQuery
} from '../../store/notifications/index.js'
import { Notice } from '../../ui/index.js'

// Shown once permission was denied and, with `offer`, also before it has been asked for.
export function PermissionHint({ offer, style }) {
  const { t } = useTranslation()
  const { push } = useServices()
  const { data: permission } = useGetPushPermissionQuery()
  const ask = useAskForNotifications()

  const hint = (words, act) => (
    <Notice
      icon="bell-off-outline"
      title={t('permissionHint.title')}
      message={t(`permissionHint.${words}.message`)}
      actions={[act && { label: t(`permissionHint.${words}.action`), onPress: () => act() }]}
      style={style}
    />
  )

  if (permission === 'denied')
    return hint(push.openSettings ? 'system' : 'browser', push.openSettings)
  return offer && permission === 'undecided' ? hint('offer', ask) : null
}
