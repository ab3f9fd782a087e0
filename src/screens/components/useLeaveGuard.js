import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext.js'
import { useConfirm } from '../../ui/index.js'

// Asks before Back, a swipe or a closed browser tab loses what was typed.
export function useLeaveGuard(unsaved) {
  const { t } = useTranslation()
  const { askBeforeExit } = useServices()
  const navigation = useNavigation()
  const confirm = useConfirm()

  useEffect(() => (unsaved ? askBeforeExit?.() : undefined), [unsaved, askBeforeExit])

  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('frame.unsaved.title'),
      message: t('frame.unsaved.message'),
      confirmLabel: t('general.discard'),
      cancelLabel: t('frame.unsaved.keep'),
      destructive: true
    })
    if (discard) navigation.dispatch(data.action)
  })
}
