import type { Point, WorldPoint } from '@romp/shared'
import type { ReactNode } from 'react'
import type { Camera } from '../camera'

export interface BaseMapProps {
  camera: Camera
  /** Read by screen readers. */
  label: string
  /** A picture of a place, which leaves drags to the page around it. */
  still?: boolean
  /** A tap that no pin took. */
  onPress?: (point: Point) => void
  /** How far the map may run on under what stands below it. A phone's does not, to keep Google's logo in sight. */
  underlap?: number
  /** Layers that follow the camera. */
  children?: ReactNode
}

export interface PinnedProps {
  camera: Camera
  at: WorldPoint
  /** Without a label it is decoration. */
  label?: string
  onPress?: () => void
  /** Centred on the point. */
  children: ReactNode
}
