import { useArrivals } from '../useArrivals.js'
import { useDeviceRegistration } from '../useDeviceRegistration.js'
import { useReadOnVisit } from '../useReadOnVisit.js'
import { useSystemAlerts } from '../useSystemAlerts.js'

// Joins the server, the system's notifications and navigation, whichever screen is open.
export function NotificationBridge() {
  useArrivals(useSystemAlerts())
  useDeviceRegistration()
  useReadOnVisit()
  return null
}
