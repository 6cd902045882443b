import { MINUTE } from '@romp/shared'
import { useEffect, useState } from 'react'
import { onClockChange, serverNow } from '@/services/clock'
import { onForegroundChange } from '@/services/foreground'

/** The server's time, renewed on a beat, on return to the app, and when the clock is corrected. */
export function useNow(beatMs = MINUTE): number {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const renew = () => setNow(serverNow())
    const timer = setInterval(renew, beatMs)
    const stops = [onClockChange(renew), onForegroundChange(renew), () => clearInterval(timer)]
    return () => stops.forEach((stop) => stop())
  }, [beatMs])
  return now
}
