import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useImperativeHandle, useMemo, useReducer, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import useLatestCallback from 'use-latest-callback'

import { selectDraftIds } from '../../../../store/drafts/index.js'
import {
  loadNewer,
  loadOlder,
  placeChanged,
  selectLandingId,
  selectPostIds
} from '../../../../store/timeline/index.js'
import { useTheme } from '../../../../styles/index.js'
import { DraftRow } from '../../../components/DraftRow.jsx'
import { ListCell } from '../../../components/ListCell.jsx'
import { PostRow } from '../post/PostRow.jsx'
import { useRoom } from '../RoomContext.js'
import { LatestPill } from './LatestPill.jsx'
import { ListEnd, ListStart } from './ListEdges.jsx'
import { indexBeingRead } from './measures.js'
import { useAnchor } from './useAnchor.js'
import { useFollowing } from './useFollowing.js'
import { useHand } from './useHand.js'
import { usePacedRows } from './usePacedRows.js'
import { useArrivals, useScreenReaderIsOn } from './useScreenReader.js'
import { useTabOrder } from './useTabOrder.js'

const FROM_THE_BOTTOM = { startRenderingFromBottom: true }
const LONGEST_GLIDE = 3
const HELD_BACK = 20

const keyOf = row => (row.draftId ? `draft ${row.draftId}` : row)
const typeOf = row => (row.draftId ? 'draft' : 'post')

// Opens at the timeline's target, so it is mounted anew for each jump.
export function PostList({ ref, episodeId, timeline }) {
  const { t } = useTranslation()
  const { reducedMotion } = useTheme()
  const dispatch = useDispatch()
  const { actions } = useRoom()
  const ids = useSelector(state => selectPostIds(state, episodeId))
  const draftIds = useSelector(state => selectDraftIds(state, episodeId))
  const landingId = useSelector(state => selectLandingId(state, episodeId))
  const { hasNewer, target } = timeline
  const targetId = target?.postId

  const list = useRef(null)
  const place = useRef(undefined)
  const [isLaidOut, onLoad] = useReducer(() => true, false)

  const hand = useHand()
  const screenReaderIsOn = useScreenReaderIsOn()
  const [announcement, noteArrivals] = useArrivals()
  const following = useFollowing({
    list,
    hand,
    isLaidOut,
    startsAtEnd: !landingId,
    // Following would recycle the row that is being read aloud.
    canFollow: !hasNewer && !screenReaderIsOn
  })
  const { isFollowing, keepAtEnd } = following
  const paced = usePacedRows({
    ids,
    draftIds,
    isFollowing,
    hand,
    onStep(added) {
      following.setGliding(isFollowing && added <= LONGEST_GLIDE && !reducedMotion)
      noteArrivals(added)
    }
  })

  // The store drops old posts as new ones come, but none near the place that it is told of.
  const reportPlace = useLatestCallback(() => {
    if (!isLaidOut) return
    const isHeldBack = paced.waiting >= HELD_BACK && hand.staysForMs() > 0
    const postId =
      isFollowing && !isHeldBack ? null : (paced.rows[indexBeingRead(list.current)] ?? null)
    if (postId !== place.current) dispatch(placeChanged({ episodeId, postId }))
    place.current = postId
  })
  useEffect(reportPlace, [reportPlace, isFollowing, isLaidOut, paced.waiting])

  const showLatest = useLatestCallback(() => {
    if (hasNewer) return
    place.current = undefined
    hand.lift()
    paced.hurry()
    following.setFollowing(true)
    keepAtEnd()
  })
  useImperativeHandle(ref, () => ({ showLatest }), [showLatest])
  useEffect(() => {
    if (target?.postId === null) showLatest()
  }, [target, showLatest])

  const tabOrder = useTabOrder({
    isFollowing,
    onEnter: () => following.setFollowing(false),
    onLeave: showLatest
  })

  const anchor = useAnchor(list, paced.rows)
  const onScroll = useLatestCallback(({ nativeEvent }) => {
    // A browser's last scroll event can come after the list has gone.
    if (!list.current) return
    following.noteScroll(nativeEvent)
    if (following.isReading()) anchor.remember(nativeEvent.contentOffset.y)
    else anchor.forget()
    reportPlace()
  })
  const holdPlace = useLatestCallback(() =>
    following.isReading() ? anchor.restore() : keepAtEnd()
  )
  const onStartReached = useLatestCallback(() => {
    if (paced.hasEarlier) paced.showEarlier()
    dispatch(loadOlder(episodeId))
  })
  const onEndReached = useCallback(() => dispatch(loadNewer(episodeId)), [dispatch, episodeId])

  const data = useMemo(
    () => (hasNewer ? paced.rows : [...paced.rows, ...draftIds.map(draftId => ({ draftId }))]),
    [paced.rows, draftIds, hasNewer]
  )
  const renderRow = useCallback(
    ({ item }) =>
      item.draftId ? (
        <DraftRow draftId={item.draftId} onEdit={actions.editDraft} />
      ) : (
        <PostRow postId={item} isTarget={item === targetId} />
      ),
    [targetId, actions]
  )
  const targetIndex = data.indexOf(landingId)

  return (
    <View role="region" aria-label={t('timeline.posts')} style={styles.fill} {...hand.handlers}>
      <FlashList
        ref={list}
        testID="timeline"
        // Gives a browser's screen reader the recycled rows in their order.
        aria-owns={paced.rows.join(' ') || undefined}
        data={data}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={160}
        initialScrollIndex={targetIndex < 0 ? undefined : targetIndex}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        CellRendererComponent={ListCell}
        ListHeaderComponent={ListStart}
        ListFooterComponent={ListEnd}
        onStartReached={onStartReached}
        onStartReachedThreshold={1.5}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        onLoad={onLoad}
        onScroll={onScroll}
        scrollEventThrottle={1}
        onScrollBeginDrag={hand.press}
        onScrollEndDrag={hand.lift}
        onLayout={keepAtEnd}
        onCommitLayoutEffect={holdPlace}
        onContentSizeChange={keepAtEnd}
        keyboardShouldPersistTaps="handled"
        {...tabOrder}
      />
      <View aria-live="polite" style={styles.unseen}>
        <Text key={announcement?.serial}>{announcement?.text}</Text>
      </View>
      {!isFollowing && <LatestPill />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 }
})
