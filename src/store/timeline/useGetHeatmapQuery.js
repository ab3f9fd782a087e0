import { withIntensity } from '@dialglow/rules/buckets'
import { unionBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { timelineApi } from './endpoints.js'
import { selectRoom } from './selectors.js'

// The heatmap as last read, with the buckets that the link has brought since.
export function useGetHeatmapQuery(episodeId, options) {
  const query = timelineApi.useGetHeatmapQuery(episodeId, options)
  const heatmap = query.data
  const heard = useSelector(state => {
    const { stats } = selectRoom(state, episodeId)
    return stats?.startAt === heatmap?.startAt ? stats?.buckets : undefined
  })

  const data = useMemo(() => {
    if (!heard) return heatmap
    const newer = Object.values(heard).filter(({ version }) => version >= heatmap.version)
    const buckets = withIntensity(unionBy(newer, heatmap.buckets, bucket => bucket.index))
    return { ...heatmap, buckets }
  }, [heatmap, heard])

  return { ...query, data }
}
