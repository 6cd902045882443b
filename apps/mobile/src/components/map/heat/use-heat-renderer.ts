import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { motion, useTheme } from '@/theme'
import type { Camera } from '../camera'
import type { Spot } from './glows'
import { HeatRenderer, type HeatSurface } from './renderer'

export interface HeatSource {
  spots(): Spot[]
  /** Tells of the parks that change, until the returned function is called. */
  subscribe?(listener: (changed: Spot[]) => void): () => void
}

export interface HeatLayerProps {
  camera: Camera
  source: HeatSource
  stale: boolean
}

export function useHeatRenderer(surface: HeatSurface | undefined, props: HeatLayerProps) {
  const { camera, source, stale } = props
  const { dark } = useTheme()
  const easeMs = useReducedMotion() ? motion.reduced : motion.slow
  const [renderer, setRenderer] = useState<HeatRenderer>()

  useEffect(() => {
    if (!surface) return
    const opened = new HeatRenderer(surface, camera, easeMs)
    setRenderer(opened)
    return () => {
      setRenderer(undefined)
      opened.dispose()
    }
  }, [surface, camera, easeMs])

  useEffect(() => renderer?.setLook({ dark, stale }), [renderer, dark, stale])

  useEffect(() => {
    if (!renderer) return
    renderer.show(source.spots())
    return source.subscribe?.((changed) => renderer.update(changed))
  }, [renderer, source])
}
