import { LinkingContext } from '@react-navigation/native'
import { isNil, omitBy } from 'es-toolkit'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext.js'
import { useToast } from '../../ui/index.js'

// Shares a screen's web address, which also works for someone who doesn't have the app.
export function useShareLink() {
  const { t } = useTranslation()
  const { api, share } = useServices()
  const { getPathFromState } = useContext(LinkingContext).options
  const toast = useToast()

  return async ({ title, screen, params }) => {
    const route = { name: screen, params: omitBy(params ?? {}, isNil) }
    const url = api.baseUrl + getPathFromState({ routes: [route] })
    try {
      if ((await share({ title, url })) === 'copied') toast(t('frame.linkCopied'))
    } catch {
      toast(t('frame.shareFailed', { url }))
    }
  }
}
