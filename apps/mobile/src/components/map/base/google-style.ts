import type { MapColors } from '@romp/shared'
import type { MapStyleElement } from 'react-native-maps'

const rule = (featureType: string, elementType: string, styler: object): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [styler],
})

const HIDDEN = { visibility: 'off' }

/** Google's map in the web map's colours, without the businesses that would compete with our pins. */
export const googleStyle = (colors: MapColors) => [
  rule('all', 'geometry', { color: colors.land }),
  rule('all', 'labels.text.fill', { color: colors.label }),
  rule('all', 'labels.text.stroke', { color: colors.land }),
  rule('all', 'labels.icon', HIDDEN),
  rule('administrative', 'geometry.stroke', { color: colors.label }),
  rule('administrative.land_parcel', 'all', HIDDEN),
  rule('poi', 'labels', HIDDEN),
  rule('transit', 'all', HIDDEN),
  rule('poi.park', 'geometry', { color: colors.green }),
  rule('water', 'geometry', { color: colors.water }),
  rule('road', 'geometry.fill', { color: colors.road }),
  rule('road', 'geometry.stroke', { color: colors.roadEdge }),
  rule('road.local', 'geometry', { color: colors.street }),
]
