import { use, useLayoutEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { TOUCH_TARGET } from '@/theme'
import { toScreen, type MapView } from '../view'
import type { PinnedProps } from './props'
import { TapTargets } from './tap-targets'

const ACTIONS = [{ name: 'activate' }]

/** Holds its children over one point of the map. */
export function Pinned({ camera, at: { x, y }, label, onPress, children }: PinnedProps) {
  const targets = use(TapTargets)
  const place = useSharedValue(toScreen(camera.view, { x, y }))

  useLayoutEffect(() => {
    const follow = (view: MapView) => place.set(toScreen(view, { x, y }))
    follow(camera.view)
    return camera.moves.add(follow)
  }, [camera, place, x, y])

  useLayoutEffect(() => {
    if (!onPress) return
    const target = { at: { x, y }, onPress }
    targets.add(target)
    return () => void targets.delete(target)
  }, [targets, onPress, x, y])

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: place.get().left }, { translateY: place.get().top }],
  }))

  return (
    <Animated.View
      accessible={!!label}
      aria-hidden={!label}
      aria-label={label}
      role={onPress ? 'button' : 'img'}
      accessibilityActions={onPress && ACTIONS}
      onAccessibilityAction={onPress}
      style={[styles.target, position]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
