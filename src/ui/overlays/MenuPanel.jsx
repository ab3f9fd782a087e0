import { compact } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { ListRow } from '../ListRow.jsx'
import { BottomPanel } from './BottomPanel.jsx'

export function MenuPanel({ title, items, onClosed }) {
  const { t } = useTranslation()
  const [chosen, setChosen] = useState(null)
  const label = title ?? t('general.more')

  const run = item => {
    onClosed()
    item?.onPress()
  }
  // An item acts once the panel is gone, so that it may open a dialog or the share sheet.
  // Android doesn't say when that is, and doesn't need the wait.
  const choose = Platform.OS === 'android' ? run : setChosen

  return (
    <BottomPanel
      visible={!chosen}
      title={title}
      label={label}
      onDismiss={onClosed}
      onClosed={() => run(chosen)}
    >
      <View role="menu" aria-label={label}>
        {compact(items).map(item => (
          <ListRow
            key={item.label}
            role="menuitem"
            icon={item.icon}
            title={item.label}
            destructive={item.destructive}
            onPress={() => choose(item)}
          />
        ))}
      </View>
    </BottomPanel>
  )
}
