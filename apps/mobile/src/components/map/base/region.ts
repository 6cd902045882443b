import { toWorld } from '@romp/shared'
import type { Region } from 'react-native-maps'
import { TILE_SIZE, type Pose } from '../view'

/**
 * A region's latitude is the mean of its edges, which on a Mercator map is not its middle. Across
 * 180° Android gives a negative width, and iOS a longitude past 180.
 */
export function poseOfRegion(region: Region, width: number): Pose {
  const { latitude, longitude: lng, latitudeDelta, longitudeDelta } = region
  const north = toWorld({ lat: latitude + latitudeDelta / 2, lng })
  const south = toWorld({ lat: latitude - latitudeDelta / 2, lng })
  const across = (longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360) / 360
  return { x: north.x, y: (north.y + south.y) / 2, zoom: Math.log2(width / across / TILE_SIZE) }
}
