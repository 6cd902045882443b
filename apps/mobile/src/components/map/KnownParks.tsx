import { usePins, type PinFilter } from '@/hooks/api/map'
import type { Camera } from './camera'
import { PinLayer } from './pins/PinLayer'
import { useArea, useRestingView } from './use-camera'

const PARKS: PinFilter = { kind: 'park' }

/** The parks that are on the map already, so that nobody adds one twice. */
export function KnownParks({ camera }: { camera: Camera }) {
  const places = usePins(useArea(useRestingView(camera)), PARKS).data
  return places && <PinLayer camera={camera} kind="park" places={places} />
}
