import type { Area } from '@romp/shared'
import { useMemo, useState, useSyncExternalStore } from 'react'
import { Dimensions } from 'react-native'
import { COLUMN_WIDTH } from '@/theme'
import { Camera } from './camera'
import { areaAround, type MapView, type Pose, type Size } from './view'

/** Until the map has been measured it is taken to fill the app's column. */
export function useCamera(start: (size: Size) => Pose, height?: number): Camera {
  const [camera] = useState(() => {
    const window = Dimensions.get('window')
    const size = { width: Math.min(window.width, COLUMN_WIDTH), height: height ?? window.height }
    return new Camera({ ...size, ...start(size) })
  })
  return camera
}

export const useRestingView = (camera: Camera) =>
  useSyncExternalStore(camera.rests.add, () => camera.resting)

/** The same object for as long as the view stays within the same area. */
export function useArea(view: MapView): Area {
  const { west, south, east, north } = areaAround(view)
  return useMemo(() => ({ west, south, east, north }), [west, south, east, north])
}
