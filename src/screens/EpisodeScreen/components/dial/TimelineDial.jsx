import { BUCKET_SECONDS, bucketIndex, bucketStart } from '@dialglow/rules/buckets'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { memo, useCallback, useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useServerNow } from '../../../../store/runtime/index.js'
import { selectPlaceTime, useGetHeatmapQuery } from '../../../../store/timeline/index.js'
import { useRoom } from '../RoomContext.js'
import { Dial } from './Dial.jsx'
import { layOutDial } from './dialLayout.js'

// About a point on the dial, so the posts of a busy room don't each redraw it.
const NEEDLE_STEP = 10

// The dial over the ordinary timeline: clock times, and a needle at the posts in view.
export const TimelineDial = memo(function TimelineDial() {
  const { episode, clockTime, format, actions } = useRoom()
  const { data: heatmap } = useGetHeatmapQuery(episode.id)
  const now = useServerNow()

  // With no start time the dial begins at the first post, and with no post it hasn't begun.
  const startAt = heatmap?.startAt ?? episode.startAt
  const reached = startAt && heatmap ? bucketIndex(now, startAt) : -Infinity
  const { durationMinutes } = episode
  const buckets = heatmap?.buckets
  const cells = useMemo(
    () => layOutDial({ buckets, durationMinutes, reached }),
    [buckets, durationMinutes, reached]
  )

  const timeOf = useCallback(
    (index, length) =>
      startAt
        ? clockTime(bucketStart(index, startAt), length)
        : format.moment(index * BUCKET_SECONDS),
    [startAt, clockTime, format]
  )
  const onPress = useCallback(
    index => actions.showTime(bucketStart(index, startAt)),
    [actions, startAt]
  )
  const second = useSelector(state => {
    const time = selectPlaceTime(state, episode.id)
    if (!startAt || !time) return null
    return Math.floor(differenceInSeconds(time, startAt) / NEEDLE_STEP) * NEEDLE_STEP
  })

  return <Dial {...{ cells, second, timeOf, onPress }} />
})
