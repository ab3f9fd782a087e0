import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { EmptyState, SkeletonRows, useErrorMessage } from '../../ui/index.js'
import { NothingHere } from './NothingHere.jsx'

const hasNoItems = data => (data.items ?? data).length === 0

// A query as loading, failed, empty or full. What was read earlier stays when a later read fails,
// unless the server says that it is gone.
export function QueryView({
  query,
  skeleton = <SkeletonRows />,
  empty,
  isEmpty = hasNoItems,
  missing = <NothingHere />,
  children
}) {
  const { t } = useTranslation()
  const errorMessage = useErrorMessage()
  const { error, isFetching, refetch } = query
  // After a failure, the answer to an earlier argument must not pass for this one's.
  const data = error && 'currentData' in query ? query.currentData : query.data

  if (error?.status === 404) return <Centred>{missing}</Centred>
  if (data !== undefined)
    return empty && isEmpty(data) ? <Centred>{empty}</Centred> : children(data)
  if (error) {
    return (
      <Centred>
        <EmptyState
          icon={error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
          title={t('frame.failed')}
          message={errorMessage(error)}
          actions={[{ label: t('general.retry'), loading: isFetching, onPress: () => refetch() }]}
        />
      </Centred>
    )
  }
  return (
    <View accessible role="progressbar" aria-label={t('general.loading')} style={styles.loading}>
      {skeleton}
    </View>
  )
}

// It often lies in a list, whose pull to refresh an idle bounce would take on iOS.
const Centred = ({ children }) => (
  <ScrollView
    alwaysBounceVertical={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.grows}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  loading: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' }
})
