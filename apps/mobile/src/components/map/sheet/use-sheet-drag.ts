import { useEffect, useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { motion } from '@/theme'

interface Stops {
  low: number
  high: number
  open: boolean
  onChange: (open: boolean) => void
}

const SPRING = { ...motion.sheet, mass: 1, overshootClamping: true }

/** A flick is judged by where it would carry the sheet in this many seconds. */
const THROW_S = 0.25

/** A sheet that rests at one of two heights. Dragging its header moves it, and pressing swaps them. */
export function useSheetDrag({ low, high, open, onChange }: Stops) {
  const resting = open ? high : low
  const height = useSharedValue(resting)
  const dragged = useSharedValue(false)
  useEffect(() => height.set(withSpring(resting, SPRING)), [height, resting])

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-6, 6])
        .onBegin(() => dragged.set(false))
        .onChange(({ changeY }) => {
          dragged.set(true)
          height.set(Math.min(high, Math.max(low, height.get() - changeY)))
        })
        .onEnd(({ velocityY }) => {
          const opens = height.get() - velocityY * THROW_S > (low + high) / 2
          height.set(withSpring(opens ? high : low, SPRING))
          scheduleOnRN(onChange, opens)
        }),
    [dragged, height, low, high, onChange],
  )

  function toggle() {
    // A browser ends a drag with a click.
    if (!dragged.get()) onChange(!open)
    dragged.set(false)
  }

  return { drag, toggle, style: useAnimatedStyle(() => ({ height: height.get() })) }
}
