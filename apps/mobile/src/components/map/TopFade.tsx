import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useMapColors } from './map-colors'

/** Quietens the map behind the status bar and the filters. */
export function TopFade({ height }: { height: number }) {
  const { land } = useMapColors()
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="top-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={land} stopOpacity={0.96} />
            <Stop offset={0.65} stopColor={land} stopOpacity={0.85} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#top-fade)" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
})
