import { useQuery } from '@tanstack/react-query'
import type { FeatureCollection } from 'geojson'
import { useRoute } from '@/hooks/api'
import { http } from '@/services/http'
import { shapeLayerOf } from './shapes'

/** What the web map draws. The browser keeps the files themselves, so they also load offline. */
export function useShapeLayers() {
  const basemap = useRoute('getBasemap', {}, { persist: true }).data
  const files = basemap?.layers
  const { data: layers } = useQuery({
    queryKey: ['basemap shapes', files],
    queryFn: () =>
      Promise.all(
        (files ?? []).map(async ({ role, url }) =>
          shapeLayerOf(role, (await http.get<FeatureCollection>(url)).data),
        ),
      ),
    enabled: !!files,
    networkMode: 'offlineFirst',
    staleTime: 'static',
    structuralSharing: false,
  })
  return { layers, credit: basemap?.credit }
}
