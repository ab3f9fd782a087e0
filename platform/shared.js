import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState } from 'react-native'

import { createApiClient } from '../src/services/apiClient.js'
import { createRealtimeLink } from '../src/services/realtimeLink.js'

const foreground = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'))
    return () => subscription.remove()
  }
}

// The services that are the same on phones and in browsers.
export const createSharedServices = baseUrl => ({
  api: createApiClient({ baseUrl }),
  link: createRealtimeLink({ baseUrl }),
  storage: AsyncStorage,
  foreground
})
