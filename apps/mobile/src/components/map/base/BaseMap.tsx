import { motion, toPoint, toWorld } from '@romp/shared'
import { useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import GoogleMap, { PROVIDER_GOOGLE, type MapPressEvent, type Region } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'
import { useMapColors } from '../map-colors'
import { MAX_ZOOM, MIN_ZOOM, type Pose } from '../view'
import { googleStyle } from './google-style'
import type { BaseMapProps } from './props'
import { poseOfRegion } from './region'
import { TapTargets, targetAt, type TapTarget } from './tap-targets'

function googleCamera(pose: Pose) {
  const { lat, lng } = toPoint(pose)
  return { center: { latitude: lat, longitude: lng }, zoom: pose.zoom, heading: 0, pitch: 0 }
}

export function BaseMap({ camera, label, still, onPress, children }: BaseMapProps) {
  const colors = useMapColors()
  const mapStyle = useMemo(() => googleStyle(colors), [colors])
  const duration = useReducedMotion() ? motion.reduced : motion.slow
  const map = useRef<GoogleMap>(null)
  const [start] = useState(() => googleCamera(camera.view))
  const [targets] = useState(() => new Set<TapTarget>())
  // Google's map ignores the camera until it is ready, so the last request waits here.
  const waiting = useRef<Pose | null>(camera.view)

  useEffect(
    () =>
      camera.requests.add((pose) => {
        if (waiting.current) waiting.current = pose
        else map.current?.animateCamera(googleCamera(pose), { duration })
      }),
    [camera, duration],
  )

  function ready() {
    if (waiting.current) map.current?.setCamera(googleCamera(waiting.current))
    waiting.current = null
  }

  function resize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0 || layout.height === 0) return
    camera.moved({ width: layout.width, height: layout.height })
    camera.rested()
  }

  function follow(region: Region) {
    // A map that has no size yet reports an empty region.
    if (region.latitudeDelta > 0) camera.moved(poseOfRegion(region, camera.view.width))
  }

  function press({ nativeEvent: { coordinate } }: MapPressEvent) {
    const point = { lat: coordinate.latitude, lng: coordinate.longitude }
    const target = targetAt(targets, camera.view, toWorld(point))
    if (target) target.onPress()
    else onPress?.(point)
  }

  return (
    <View style={styles.frame} onLayout={resize}>
      <GoogleMap
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={mapStyle}
        initialCamera={start}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={ready}
        onRegionChange={follow}
        onRegionChangeComplete={(region) => {
          follow(region)
          camera.rested()
        }}
        onPress={press}
      />
      <View style={styles.layers}>
        <TapTargets value={targets}>{children}</TapTargets>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
