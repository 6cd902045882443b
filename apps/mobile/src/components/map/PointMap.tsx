import { toWorld, type Point } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useEffect, useEffectEvent } from 'react'
import { BaseMap } from './base/BaseMap'
import { Pinned } from './base/Pinned'
import { MapFrame } from './MapFrame'
import { Dot, type DotTone } from './pins/Dot'
import { useCamera, useRestingView } from './use-camera'
import { poseToFit, type Size } from './view'

export interface MapPoint extends Point {
  id: string
  /** Read by screen readers. */
  label: string
  icon?: LucideIcon
  tone?: DotTone
  onPress?: () => void
}

interface Props {
  label: string
  points: MapPoint[]
  /** Kept in view with the points, and the middle of a map that has none. */
  centre: Point
  /** Makes it a still card of this height, for a page that scrolls. Without one it fills its parent. */
  height?: number
}

const STREET_ZOOM = 15
const EDGE = 48

/** A few points on the base map, all in view. */
export function PointMap({ label, points, centre, height }: Props) {
  const fit = (size: Size) =>
    poseToFit(
      [centre, ...points].map(toWorld),
      { width: size.width - 2 * EDGE, height: size.height - 2 * EDGE },
      STREET_ZOOM,
    )
  const camera = useCamera(fit, height)
  const view = useRestingView(camera)
  const refit = useEffectEvent(() => camera.goTo(fit(camera.view)))
  const positions = [centre, ...points].map(({ lat, lng }) => `${lat},${lng}`).join()
  useEffect(() => refit(), [positions, view.width, view.height])

  return (
    <MapFrame height={height}>
      <BaseMap camera={camera} label={label} still={height !== undefined}>
        {points.map(({ id, label, icon = MapPin, tone, onPress, ...point }) => (
          <Pinned key={id} camera={camera} at={toWorld(point)} label={label} onPress={onPress}>
            <Dot icon={icon} tone={tone} />
          </Pinned>
        ))}
      </BaseMap>
    </MapFrame>
  )
}
