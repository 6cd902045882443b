import { usePlaces } from '@/hooks/api/use-places'
import { useWhereabouts } from '@/hooks/use-whereabouts'

const SUGGESTED_PARKS = 2

/** From the device's position, or from home without one. */
export function useNearestParks() {
  const { point } = useWhereabouts()
  return usePlaces({ kind: 'park', ...point, limit: SUGGESTED_PARKS })
}
