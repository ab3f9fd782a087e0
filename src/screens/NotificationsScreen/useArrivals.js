import { useEffect, useEffectEvent } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useServices } from '../../services/ServicesContext.js'
import {
  notificationArrived,
  refreshNotifications,
  useGetUnreadNotificationsQuery
} from '../../store/notifications/index.js'
import { selectLinkId } from '../../store/runtime/index.js'

const POLL_WITHOUT_LINK_MS = 60_000

// Keeps the unread notifications fresh, and calls `alert` once for each that arrives.
export function useArrivals(alert) {
  const { link, push } = useServices()
  const dispatch = useDispatch()
  const linkId = useSelector(selectLinkId)
  useGetUnreadNotificationsQuery(undefined, { pollingInterval: linkId ? 0 : POLL_WITHOUT_LINK_MS })

  const receive = useEffectEvent(notification => {
    dispatch(notificationArrived(notification))
    alert(notification)
  })

  // While the link is up, it brings everything that is pushed.
  const receivePush = useEffectEvent(async ({ data }) => {
    if (linkId) return
    const pushed = (await dispatch(refreshNotifications())).find(({ id }) => id === data.id)
    if (pushed) receive({ ...pushed, quiet: false })
  })

  useEffect(() => link.on('notification:new', notification => receive(notification)), [link])
  useEffect(() => push.onMessage(message => receivePush(message)), [push])
  useEffect(() => {
    if (linkId) dispatch(refreshNotifications())
  }, [linkId, dispatch])
}
