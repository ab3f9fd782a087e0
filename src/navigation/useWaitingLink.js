import { attemptAsync, noop } from 'es-toolkit'
import { useEffect, useState } from 'react'
import { Linking } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { useServices } from '../services/ServicesContext.js'
import { refreshUser, selectOnboarded } from '../store/session/index.js'
import { needsAccount, placeOf } from './linking.js'

const KEY = 'dialglow:waitingLink'
const PATIENCE_MS = 60 * 60_000

// The place that a link led to before its reader had signed in. It is kept on the device, because
// the app may be killed during the trip to the mail app.
export function useWaitingLink() {
  const { storage } = useServices()
  const store = useStore()
  const onboarded = useSelector(selectOnboarded)
  const [waiting, setWaiting] = useState(null)

  useEffect(() => {
    const isGuest = () => !selectOnboarded(store.getState())

    async function hold(url) {
      const place = placeOf(url ?? '')
      if (!needsAccount(place)) return false
      // The session on the device may turn out to have ended.
      await store.dispatch(refreshUser())
      if (!isGuest()) return false
      setWaiting(place)
      storage.setItem(KEY, JSON.stringify({ place, until: Date.now() + PATIENCE_MS })).catch(noop)
      return true
    }

    attemptAsync(async () => {
      if (await hold(await Linking.getInitialURL())) return
      const kept = JSON.parse(await storage.getItem(KEY))
      if (kept?.until > Date.now() && isGuest()) setWaiting(kept.place)
    })
    const subscription = Linking.addEventListener('url', ({ url }) => hold(url))
    return () => subscription.remove()
  }, [storage, store])

  useEffect(() => {
    if (!onboarded || !waiting) return
    setWaiting(null)
    storage.removeItem(KEY).catch(noop)
  }, [onboarded, waiting, storage])

  return waiting
}
