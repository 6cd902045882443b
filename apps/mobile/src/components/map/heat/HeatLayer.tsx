import {
  Canvas,
  createPicture,
  Group,
  Picture,
  Skia,
  type Transforms3d,
} from '@shopify/react-native-skia'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import type { HeatSurface } from './renderer'
import { useHeatRenderer, type HeatLayerProps } from './use-heat-renderer'

export function HeatLayer(props: HeatLayerProps) {
  const [blank] = useState(() => createPicture(() => undefined))
  const picture = useSharedValue(blank)
  const transform = useSharedValue<Transforms3d>([])
  const [surface] = useState<HeatSurface>({
    skia: Skia,
    present: (size, draw) => picture.set(createPicture(draw, size)),
    place: ({ left, top, scale }) =>
      transform.set([{ translateX: left }, { translateY: top }, { scale }]),
  })
  useHeatRenderer(surface, props)
  return (
    <Canvas testID="heat" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  )
}
