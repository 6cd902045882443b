import { Keyboard } from 'react-native'
import { radius } from '@/theme'
import { BaseMap } from './base/BaseMap'
import { HeatLayer } from './heat/HeatLayer'
import { PinLayer } from './pins/PinLayer'
import { YouAreHere } from './pins/YouAreHere'
import type { MapModel } from './use-map-model'

/** From the bottom up: the base map, the heat, the user and the pins. */
export function MapLayers({ map }: { map: MapModel }) {
  const { camera, places, counts, whereabouts } = map
  return (
    <BaseMap camera={camera} label="Map" underlap={radius.xl} onPress={Keyboard.dismiss}>
      <HeatLayer camera={camera} source={map.heat} stale={counts?.basis === 'stale'} />
      {whereabouts.permission === 'granted' && (
        <YouAreHere camera={camera} point={whereabouts.point} />
      )}
      {places && (
        <PinLayer
          camera={camera}
          kind={map.filter.kind}
          places={places}
          counts={counts}
          favourites={map.favourites}
          onPress={map.openGroup}
        />
      )}
    </BaseMap>
  )
}
