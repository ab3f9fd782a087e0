import { useContext } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../services/ServicesContext.js'
import { MenuPanel } from './MenuPanel.jsx'
import { OverlayStateContext } from './OverlayContext.js'
import { Toast } from './Toast.jsx'

// The app has one outlet and each sheet another. Only the topmost draws, because iOS shows a modal
// over another only if it is inside it.
export function OverlayOutlet({ sheetId }) {
  const { t } = useTranslation()
  const { ConfirmDialog } = useServices()
  const { menu, question, message, topSheetId } = useContext(OverlayStateContext)
  if (sheetId !== topSheetId) return null

  return (
    <>
      {message && <Toast key={message.serial} {...message} />}
      {menu && <MenuPanel {...menu} />}
      {question && (
        <ConfirmDialog {...question} cancelLabel={question.cancelLabel ?? t('general.cancel')} />
      )}
    </>
  )
}
