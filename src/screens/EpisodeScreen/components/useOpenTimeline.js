import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { pause, tuneIn } from '../../../store/listening/index.js'
import { jumpTo, openTimeline, selectTimeline } from '../../../store/timeline/index.js'
import { useToast } from '../../../ui/index.js'
import { useTry } from '../../components/useTry.js'
import { timeOfMoment } from './times.js'

// Holds the timeline open, at the place that the screen's address names.
export function useOpenTimeline({ params, episode, along }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const store = useStore()
  const dispatch = useDispatch()
  const toast = useToast()
  const tryTo = useTry()
  const close = useRef(null)
  const { episodeId, postId } = params
  const moment = Number.isFinite(params.moment) ? params.moment : undefined

  const go = useEffectEvent(() => {
    dispatch(along ? tuneIn(episode, moment) : pause(episodeId))
    // The place is kept now. Left in the address, the moment would take a reload back to it.
    if (along && moment !== undefined) return navigation.replaceParams({ episodeId, along })

    let at
    if (along) at = { along }
    else if (postId) at = { postId }
    else if (moment !== undefined && episode.startAt) at = { time: timeOfMoment(episode, moment) }

    if (close.current) tryTo(jumpTo(episodeId, at))
    else close.current = dispatch(openTimeline(episodeId, at))
  })

  // Other places are loaded side by side with the episode.
  const waitsForEpisode = !episode && (Boolean(params.along) || moment !== undefined)
  useEffect(() => {
    if (!waitsForEpisode) go()
  }, [params, along, waitsForEpisode])

  const isReady = useSelector(state => selectTimeline(state, episodeId).status === 'ready')
  const sayIfPostIsGone = useEffectEvent(() => {
    const { paging, target } = selectTimeline(store.getState(), episodeId)
    if (postId && !paging && !target?.postId) toast(t('post.gone'))
  })
  useEffect(() => {
    if (isReady) sayIfPostIsGone()
  }, [isReady])

  useEffect(
    () => () => {
      dispatch(pause(episodeId))
      close.current?.()
      close.current = null
    },
    [dispatch, episodeId]
  )
}
