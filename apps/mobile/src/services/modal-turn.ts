import { Platform } from 'react-native'

const LEAVING_MS = 250

/**
 * Runs `act` once a modal that was just closed has gone. While one is leaving, iOS may drop a call to
 * present another or to close the one beneath it, which leaves the screen deaf to touch.
 */
export function afterModalLeaves(act: () => void) {
  if (Platform.OS === 'ios') setTimeout(act, LEAVING_MS)
  else act()
}
