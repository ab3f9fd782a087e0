import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectClockOffset } from './runtimeSlice.js'

// The server's clock in ms, read again every `everyMs`.
export function useServerNow(everyMs = 15_000) {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs)
    return () => clearInterval(timer)
  }, [everyMs])
  return now + useSelector(selectClockOffset)
}
