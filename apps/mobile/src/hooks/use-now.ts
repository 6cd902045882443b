import { MINUTE } from '@romp/shared'
import { useEffect, useState } from 'react'
import { stopperOf } from '@/lib/listeners'
import { onClockChange, serverNow } from '@/services/clock'
import { onForegroundChange } from '@/services/foreground'

/** The server's time, renewed on a beat, on return to the app, and when the clock is corrected. */
export function useNow(beatMs = MINUTE): number {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const renew = () => setNow(serverNow())
    const timer = setInterval(renew, beatMs)
    return stopperOf([onClockChange(renew), onForegroundChange(renew), () => clearInterval(timer)])
  }, [beatMs])
  return now
}
