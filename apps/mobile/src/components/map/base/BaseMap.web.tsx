import 'leaflet/dist/leaflet.css'
import type { Map as LeafletMap, LeafletMouseEvent } from 'leaflet'
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { themedStyles } from '@/theme'
import { halo } from '../halo'
import { mapColorsOf, useMapColors } from '../map-colors'
import { openLeafletMap } from './leaflet-map'
import { LocalTiles } from './local-tiles'
import type { BaseMapProps } from './props'
import { useShapeLayers } from './use-shape-layers'

export function BaseMap({ camera, label, still, onPress, underlap = 0, children }: BaseMapProps) {
  const styles = useStyles()
  const colors = useMapColors()
  const { layers, credit } = useShapeLayers()
  const container = useRef<HTMLDivElement>(null)
  const dragged = useRef(false)
  const [map, setMap] = useState<LeafletMap>()

  const press = useEffectEvent(({ latlng, originalEvent: { target } }: LeafletMouseEvent) => {
    const { lat, lng } = latlng.wrap()
    if (!(target instanceof Element && target.closest('button'))) onPress?.({ lat, lng })
  })

  useEffect(() => {
    if (!container.current) return
    const { map, close } = openLeafletMap(container.current, camera, still)
    map.on('click', (event) => press(event)).on('dragstart', () => (dragged.current = true))
    setMap(map)
    return close
  }, [camera, still])

  useEffect(() => {
    if (!map || !layers) return
    const tiles = new LocalTiles(layers, colors).addTo(map)
    return () => void tiles.remove()
  }, [map, layers, colors])

  return (
    <View style={[styles.frame, { marginBottom: -underlap }]}>
      {/* The layers are inside Leaflet's element, so that a drag or a pinch may begin on a pin. */}
      <div
        ref={container}
        role="group"
        aria-label={label}
        style={{ ...FILL, background: colors.land, font: 'inherit' }}
        onPointerDownCapture={() => (dragged.current = false)}
        onClickCapture={(click) => click.detail > 0 && dragged.current && click.stopPropagation()}
      >
        <div style={LAYERS}>{children}</div>
      </div>
      {!!credit && <Text style={[styles.credit, { bottom: underlap + 3 }]}>{credit}</Text>}
    </View>
  )
}

const FILL: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0, overflow: 'clip' }

/** Above Leaflet's own panes. */
const LAYERS: CSSProperties = { ...FILL, zIndex: 500, pointerEvents: 'none' }

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: 0,
    maxWidth: '100%',
    paddingHorizontal: 6,
    fontSize: 9,
    lineHeight: 11,
    textAlign: 'right',
    color: colors.textSecondary,
    ...halo(mapColorsOf(colors).land),
    pointerEvents: 'none',
  },
}))
