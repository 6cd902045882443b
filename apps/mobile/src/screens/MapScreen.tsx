import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Legend } from '@/components/map/Legend'
import { mapColorsOf } from '@/components/map/map-colors'
import { MapButton } from '@/components/map/MapButton'
import { MapFilters } from '@/components/map/MapFilters'
import { MapLayers } from '@/components/map/MapLayers'
import { MapNotices } from '@/components/map/MapNotices'
import { PlaceSheet } from '@/components/map/sheet/PlaceSheet'
import { TopFade } from '@/components/map/TopFade'
import { useMapModel } from '@/components/map/use-map-model'
import { space, themedStyles } from '@/theme'

/** The lowered sheet: its header, the sort order and one row. */
const PEEK = 192

/** On a screen shorter than this, it keeps to its header unless it has something to offer. */
const SHORT_SCREEN = 560
const HEADER = 76

/** The search box and the chips, which the raised sheet leaves in sight. */
const FILTERS = 106

export function MapScreen() {
  const styles = useStyles()
  const map = useMapModel()
  const { top } = useSafeAreaInsets()
  const window = useWindowDimensions()
  const [height, setHeight] = useState(window.height)
  const peeks = height >= SHORT_SCREEN || map.usualTime || !map.places?.pins.length
  const low = peeks ? PEEK : HEADER

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <View style={{ flex: 1, marginBottom: low }}>
        <MapLayers map={map} />
        <TopFade height={top + FILTERS + space.xl} />
        <View style={[styles.top, { top }]}>
          <MapFilters map={map} />
          <MapNotices map={map} />
        </View>
        <View style={styles.bottom}>
          <MapButton icon={LocateFixed} label="Near me" onPress={map.goNearMe} />
          {map.counts && map.counts.basis !== 'stale' && <Legend />}
        </View>
      </View>
      <PlaceSheet map={map} low={low} high={Math.max(PEEK, height - top - FILTERS)} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColorsOf(colors).land },
  top: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  // High enough to clear the map's credit, and Google's logo on a phone.
  bottom: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 30,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}))
