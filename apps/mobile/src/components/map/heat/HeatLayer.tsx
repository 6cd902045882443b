import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import type { HeatSurface } from './renderer'
import { useHeatRenderer, type HeatLayerProps } from './use-heat-renderer'

export function HeatLayer(props: HeatLayerProps) {
  const [blank] = useState(() => createPicture(() => undefined))
  const picture = useSharedValue(blank)
  const [surface] = useState<HeatSurface>({
    skia: Skia,
    present: ({ width, height }, draw) => picture.set(createPicture(draw, { width, height })),
  })
  useHeatRenderer(surface, props)
  return (
    <Canvas testID="heat" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  )
}
