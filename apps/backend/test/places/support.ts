import type { ImportOptions } from '../../src/services/places/import/options'
import { planImport } from '../../src/services/places/import/plan'

/** Reads text, bytes or a JSON value as a file of parks. */
export function planOf(content: unknown, options: Partial<ImportOptions> = {}) {
  const bytes =
    content instanceof Uint8Array
      ? content
      : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content))
  return planImport(bytes, { fileName: 'dog-parks.csv', ...options })
}

export const geoJson = (...features: [properties: object, geometry: unknown][]) => ({
  type: 'FeatureCollection',
  features: features.map(([properties, geometry]) => ({ type: 'Feature', properties, geometry })),
})

export const pointAt = (lng: number, lat: number) => ({ type: 'Point', coordinates: [lng, lat] })

/** A U, whose centroid lies outside it. */
export const HORSESHOE =
  'POLYGON ((10 50, 10.003 50, 10.003 50.003, 10.0025 50.003, 10.0025 50.0005, 10.0005 50.0005, 10.0005 50.003, 10 50.003, 10 50))'
