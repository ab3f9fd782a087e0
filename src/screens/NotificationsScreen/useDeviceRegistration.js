import { useEffect } from 'react'
import { Platform } from 'react-native'
import { useSelector } from 'react-redux'

import {
  useGetPushPermissionQuery,
  useRegisterDeviceMutation
} from '../../store/notifications/index.js'
import { selectOnline } from '../../store/runtime/index.js'

// A token can change, so it is sent at each start, and again after a time offline.
export function useDeviceRegistration() {
  const { data: permission } = useGetPushPermissionQuery()
  const online = useSelector(selectOnline)
  const [registerDevice] = useRegisterDeviceMutation()

  useEffect(() => {
    if (online && permission === 'granted') registerDevice(Platform.OS)
  }, [online, permission, registerDevice])
}
