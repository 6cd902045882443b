import type { Input } from '@romp/shared'
import { useDebounced } from '@/hooks/use-debounced'
import { useRoute } from './route'

type PlacesQuery = Input<'listPlaces'>['query'] & { lat?: number; lng?: number }

/** To about ten metres, so that a wandering fix does not ask again. */
const steady = (degrees?: number) => degrees && Number(degrees.toFixed(4))

/** Nearest first, from home without a position. Pass `q` as it is typed. */
export function usePlaces({ q = '', lat, lng, ...filter }: PlacesQuery, enabled = true) {
  const typed = useDebounced(q.trim())
  const query = { ...filter, lat: steady(lat), lng: steady(lng), q: typed || undefined }
  return useRoute('listPlaces', { query }, { enabled, persist: !typed, keepPrevious: true })
}

export const usePlace = (id: string) => useRoute('getPlace', { params: { id } }, { persist: true })
