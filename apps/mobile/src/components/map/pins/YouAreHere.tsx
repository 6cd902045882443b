import { toWorld, type Point } from '@romp/shared'
import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { Pinned } from '../base/Pinned'
import type { Camera } from '../camera'
import { mapColorsOf } from '../map-colors'

export function YouAreHere({ camera, point }: { camera: Camera; point: Point }) {
  const styles = useStyles()
  return (
    <Pinned camera={camera} at={toWorld(point)} label="You are here">
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </Pinned>
  )
}

const useStyles = themedStyles((colors) => ({
  halo: { padding: 9, borderRadius: radius.pill, backgroundColor: mapColorsOf(colors).youHalo },
  dot: {
    width: 17,
    height: 17,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.onStage,
    backgroundColor: mapColorsOf(colors).you,
  },
}))
