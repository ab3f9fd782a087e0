import { useTranslation } from 'react-i18next'

import { IconButton } from '../IconButton.jsx'
import { useActionMenu } from './OverlayContext.js'

export function ActionMenu({ label, icon = 'dots-vertical', title, items, ...button }) {
  const { t } = useTranslation()
  const openMenu = useActionMenu()
  return (
    <IconButton
      icon={icon}
      label={label ?? t('general.more')}
      aria-haspopup="menu"
      onPress={() => openMenu({ title, items })}
      {...button}
    />
  )
}
