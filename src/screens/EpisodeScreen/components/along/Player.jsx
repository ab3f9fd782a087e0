import { BUCKET_SECONDS } from '@dialglow/rules/buckets'
import { useCallback, useMemo, useState } from 'react'

import { usePlayback } from '../../../../store/listening/index.js'
import { useGetHeatmapQuery } from '../../../../store/timeline/index.js'
import { Dial } from '../dial/Dial.jsx'
import { layOutHeardDial } from '../dial/dialLayout.js'
import { useRoom } from '../RoomContext.js'
import { Transport } from './Transport.jsx'

// The dial and the buttons for listening along.
export function Player({ showsDial }) {
  const { episode, format, actions } = useRoom()
  const { id: episodeId, durationMinutes } = episode
  const playback = usePlayback(episodeId)
  const buckets = useGetHeatmapQuery(episodeId).data?.buckets
  const [dragged, setDragged] = useState(null)

  const { moment = 0, duration } = playback ?? {}
  const reached = moment >= duration ? Infinity : Math.floor(moment / BUCKET_SECONDS)
  const cells = useMemo(
    () => layOutHeardDial({ buckets, durationMinutes, reached }),
    [buckets, durationMinutes, reached]
  )
  const onPress = useCallback(index => actions.seek(index * BUCKET_SECONDS), [actions])
  const timeOf = useCallback(index => format.moment(index * BUCKET_SECONDS), [format])
  if (!playback) return null

  return (
    <>
      {showsDial && (
        <Dial
          {...{ cells, timeOf, onPress }}
          second={playback.moment}
          seek={{ limit: playback.aired, dragged, onDrag: setDragged, onSeek: actions.seek }}
        />
      )}
      <Transport playback={playback} moment={dragged ?? playback.moment} />
    </>
  )
}
