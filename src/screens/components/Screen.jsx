import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles/index.js'
import { Fab, FAB_CLEARANCE } from '../../ui/index.js'
import { OfflineBanner } from './OfflineBanner.jsx'
import { TopBar } from './TopBar.jsx'
import { usePullToRefresh } from './usePullToRefresh.jsx'

// The frame of every screen. What it doesn't name here goes to the top bar.
export function Screen({
  scroll,
  padded,
  onRefresh,
  fab,
  footer,
  offlineMessage,
  bottomInset = true,
  children,
  ...bar
}) {
  const styles = useStyles(makeStyles)
  const { left, right, bottom } = useSafeAreaInsets()
  const navigation = useNavigation()
  const refreshControl = usePullToRefresh(onRefresh)
  const scroller = useRef(null)

  useScrollToTop(scroller)
  useEffect(() => navigation.setOptions({ title: bar.title }), [navigation, bar.title])

  return (
    <View style={styles.screen}>
      <TopBar {...bar} />
      <View
        style={[
          styles.fill,
          { paddingLeft: left, paddingRight: right, paddingBottom: bottomInset ? bottom : 0 }
        ]}
      >
        <View role="main" style={styles.column}>
          <OfflineBanner message={offlineMessage} />
          <View style={[styles.fill, padded && !scroll && styles.padded]}>
            {scroll ? (
              <ScrollView
                ref={scroller}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                contentContainerStyle={[
                  styles.scrolled,
                  padded && styles.padded,
                  fab && styles.aboveFab
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {fab && <Fab {...fab} />}
          </View>
          {footer}
        </View>
      </View>
    </View>
  )
}

const makeStyles = ({ colors, column, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  // The lines stand outside the column, so only a wide window shows them.
  column: {
    ...column,
    flex: 1,
    boxShadow: `-1px 0 0 ${colors.outlineVariant}, 1px 0 0 ${colors.outlineVariant}`
  },
  scrolled: { flexGrow: 1, paddingBottom: space * 3 },
  padded: { gap: space * 2, padding: space * 2 },
  aboveFab: { paddingBottom: FAB_CLEARANCE }
})
