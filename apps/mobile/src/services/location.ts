import { metresBetween, MINUTE, type Point } from '@romp/shared'
import * as Location from 'expo-location'
import { create } from 'zustand'
import { onSessionEnd } from '@/store/session'

const FIX_LIFE_MS = MINUTE

/** A smaller move is the receiver's own drift, and would only reload every nearby list. */
const LEAST_MOVE_M = 25

interface DeviceLocation {
  permission: 'unknown' | 'undetermined' | 'granted' | 'denied'
  /** Held in memory only, and read only while the app is open. */
  fix: Point | null
}

export const useDeviceLocation = create<DeviceLocation>(() => ({
  permission: 'unknown',
  fix: null,
}))

let fixedAt = 0

onSessionEnd(() => useDeviceLocation.setState({ fix: null }))

async function readFix(ask: boolean): Promise<Point> {
  // `maximumAge` and `timeout` are the browser's, where the default accepts a fix of any age.
  const options = {
    accuracy: Location.Accuracy.Balanced,
    maximumAge: FIX_LIFE_MS,
    timeout: MINUTE / 4,
    // Closing Android's "Turn on location?" is a return to the foreground, which reads again.
    mayShowUserSettingsDialog: ask,
  }
  const { coords } = await Location.getCurrentPositionAsync(options)
  return { lat: coords.latitude, lng: coords.longitude }
}

/** Null when permission is refused or no position comes. Only `ask` shows the system's prompts. */
export async function locate({ ask = false } = {}): Promise<Point | null> {
  try {
    const { granted, status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync())
    const refusal = status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined'
    const known = granted ? useDeviceLocation.getState().fix : null
    useDeviceLocation.setState({ permission: granted ? 'granted' : refusal, fix: known })
    if (!granted || (known && Date.now() - fixedAt < FIX_LIFE_MS)) return known

    const fresh = await readFix(ask)
    const fix = known && metresBetween(known, fresh) < LEAST_MOVE_M ? known : fresh
    fixedAt = Date.now()
    useDeviceLocation.setState({ fix })
    return fix
  } catch {
    // Location is switched off, or a browser offers none on this page.
    useDeviceLocation.setState({ permission: 'denied', fix: null })
    return null
  }
}
