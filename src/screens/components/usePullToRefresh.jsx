import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useTheme } from '../../styles/index.js'

// The spinner shows only for a pull, not for reads that the app starts by itself.
export function usePullToRefresh(refresh) {
  const { colors } = useTheme()
  const [pulled, setPulled] = useState(false)
  if (!refresh) return undefined

  const onRefresh = async () => {
    setPulled(true)
    await refresh()
    setPulled(false)
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={onRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  )
}
