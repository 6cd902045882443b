import { metresBetween, toPoint, type Point } from '@romp/shared'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { View } from 'react-native'
import { Field } from '@/components/ui'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { space, themedStyles } from '@/theme'
import { BaseMap } from './base/BaseMap'
import type { Camera } from './camera'
import { MapButton } from './MapButton'
import { MapFrame } from './MapFrame'
import { Dot } from './pins/Dot'
import { useCamera } from './use-camera'
import { poseAt, worldSize } from './view'

interface Props {
  label: string
  value: Point
  onChange: (point: Point) => void
  help?: string
  error?: string
  /** More layers, under the pin. */
  children?: (camera: Camera) => ReactNode
}

const HEIGHT = 260
const ZOOM = 15
const STEM = 14

/** The map moves under a pin that stays in the middle, where no finger covers it. */
export function PinPicker(props: Props) {
  const { label, value, onChange, error, children } = props
  const { help = 'Drag the map, or tap it, to place the pin.' } = props
  const styles = useStyles()
  const { locate } = useWhereabouts()
  const camera = useCamera(() => poseAt(value, ZOOM), HEIGHT)
  const goTo = (point: Point) => camera.goTo(poseAt(point, camera.view.zoom))

  // A map rounds its centre to a pixel, which must not count as the user's change.
  const isUnderPin = (point: Point) => {
    const { x, y, zoom } = camera.view
    const aside = toPoint({ x: x + 2 / worldSize(zoom), y })
    return metresBetween(point, toPoint({ x, y })) < metresBetween(aside, toPoint({ x, y }))
  }
  const report = useEffectEvent(() => {
    if (!isUnderPin(value)) onChange(toPoint(camera.view))
  })
  const catchUp = useEffectEvent(() => {
    if (!isUnderPin(value)) goTo(value)
  })
  useEffect(() => camera.rests.add(() => report()), [camera])
  useEffect(() => catchUp(), [value.lat, value.lng])

  return (
    <Field label={label} help={help} error={error}>
      <MapFrame height={HEIGHT}>
        <BaseMap camera={camera} label={label} onPress={goTo}>
          {children?.(camera)}
        </BaseMap>
        <View style={styles.pin}>
          <Dot icon={MapPin} />
          <View style={styles.stem} />
        </View>
        <MapButton
          icon={LocateFixed}
          label="Put the pin where I am"
          style={styles.locate}
          onPress={async () => goTo(await locate())}
        />
      </MapFrame>
    </Field>
  )
}

const useStyles = themedStyles((colors) => ({
  pin: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  stem: { marginTop: -1, width: 3, height: STEM, borderRadius: 2, backgroundColor: colors.text },
  locate: { position: 'absolute', top: space.sm, right: space.sm },
}))
