import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { itemsOf } from '../../store/api/index.js'
import { useStyles } from '../../styles/index.js'
import { Button, FAB_CLEARANCE, Text } from '../../ui/index.js'
import { ListCell } from './ListCell.jsx'
import { QueryView } from './QueryView.jsx'
import { usePullToRefresh } from './usePullToRefresh.jsx'

const idOf = item => item.id
// FlashList would otherwise leave a new first row above the top edge.
const FROM_THE_TOP = { disabled: true }

export function PagedList({ query, header, empty, skeleton, missing, ...list }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const refreshControl = usePullToRefresh(() => query.isUninitialized || query.refetch())
  const { error, hasNextPage, isFetching, fetchNextPage } = query
  const items = error?.status === 404 ? [] : itemsOf(error ? query.currentData : query.data)
  const scroller = useRef(null)

  useScrollToTop(scroller)

  return (
    <FlashList
      ref={scroller}
      data={items}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      refreshControl={refreshControl}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={header || undefined}
      ListEmptyComponent={
        <View style={!header && (query.data || error) && styles.alone}>
          <QueryView query={query} skeleton={skeleton} missing={missing}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasNextPage && isFetching && <ActivityIndicator aria-label={t('general.loading')} />}
          {hasNextPage && !isFetching && (
            <>
              {error && (
                <Text variant="bodyMedium" quiet>
                  {t('frame.failedMore')}
                </Text>
              )}
              <Button mode="text" onPress={() => fetchNextPage()}>
                {error ? t('general.retry') : t('frame.showMore')}
              </Button>
            </>
          )}
        </View>
      }
      {...list}
    />
  )
}

const makeStyles = ({ space }) => ({
  alone: { paddingTop: space * 8 },
  footer: { alignItems: 'center', paddingTop: space, paddingBottom: FAB_CLEARANCE - space }
})
