import { SECOND } from '@romp/shared'
import History from 'lucide-react-native/icons/history'
import LocateOff from 'lucide-react-native/icons/locate-off'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner, Notice } from '@/components/ui'
import { useDebounced } from '@/hooks/use-debounced'
import { useSocketStatus } from '@/hooks/use-socket'
import { radius, space } from '@/theme'
import { formatUsualTime } from './sheet/usual-time'
import type { MapModel } from './use-map-model'

/** A connection that is back within this long deserves no banner. */
const BLIP_MS = 2 * SECOND

/** What the user must know before trusting the map. */
export function MapNotices({ map }: { map: MapModel }) {
  const status = useSocketStatus()
  const lasting = useDebounced(status, BLIP_MS) !== 'live' && map.asOf !== null
  const [dismissed, setDismissed] = useState(false)
  const cutOff = status === 'offline' || (status === 'reconnecting' && lasting)
  const cause = status === 'offline' ? 'Offline' : 'Reconnecting'
  return (
    <View style={styles.notices}>
      {cutOff && (
        <View style={styles.pill}>
          <Banner text={`${cause} · data may be stale`} />
        </View>
      )}
      {map.usualTime && (
        <View style={styles.pill}>
          <Banner icon={History} text={`Not live · usual for ${formatUsualTime(map.usualTime)}`} />
        </View>
      )}
      {map.whereabouts.permission === 'denied' && !dismissed && (
        <Notice
          icon={LocateOff}
          text="Location is off, so the map is centred on your home."
          onDismiss={() => setDismissed(true)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { gap: space.xs, paddingHorizontal: space.md, paddingTop: 2, pointerEvents: 'box-none' },
  pill: { alignSelf: 'center', maxWidth: '100%', overflow: 'hidden', borderRadius: radius.lg },
})
