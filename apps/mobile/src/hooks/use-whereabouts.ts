import { useEffect, useMemo } from 'react'
import { onForegroundChange } from '@/services/foreground'
import { locate, useDeviceLocation } from '@/services/location'
import { useMe } from './api/account'

/**
 * Where "near me" is: the device's fix, or home without one. With `ask`, the system's prompt shows
 * if it never has. A sample account stands at its home in the demo town, wherever the device is.
 */
export function useWhereabouts({ ask = false } = {}) {
  const { homeLat, homeLng, isSample } = useMe()
  const { fix, permission } = useDeviceLocation()
  const mayAsk = ask && !isSample && permission === 'undetermined'

  useEffect(() => {
    if (isSample) return
    void locate()
    return onForegroundChange((foreground) => void (foreground && locate()))
  }, [isSample])
  useEffect(() => {
    if (mayAsk) void locate({ ask: true })
  }, [mayAsk])

  const home = useMemo(() => ({ lat: homeLat ?? 0, lng: homeLng ?? 0 }), [homeLat, homeLng])
  const realFix = isSample ? null : fix
  return {
    point: realFix ?? home,
    home,
    /** Null for a sample account, which may check in anywhere. */
    fix: realFix,
    permission: isSample ? 'granted' : permission,
    /** Asks for permission if need be, and answers with a fresh `point`. */
    locate: async () => (isSample ? home : ((await locate({ ask: true })) ?? home)),
  }
}
