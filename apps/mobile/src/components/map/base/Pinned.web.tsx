import { useLayoutEffect, useRef, type CSSProperties } from 'react'
import { StyleSheet, View } from 'react-native'
import { Touchable } from '@/components/ui'
import { TOUCH_TARGET } from '@/theme'
import { keepPinned } from './keep-pinned'
import type { PinnedProps } from './props'

/** Holds its children over one point of the map. */
export function Pinned({ camera, at: { x, y }, label, onPress, children }: PinnedProps) {
  const holder = useRef<HTMLDivElement>(null)

  useLayoutEffect(() => {
    if (holder.current) return keepPinned(holder.current, camera, { x, y })
  }, [camera, x, y])

  const mark = (
    <View role="img" aria-label={label} aria-hidden={!label} style={styles.mark}>
      {children}
    </View>
  )
  return (
    <div ref={holder} style={HOLDER}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.target}>
          {mark}
        </Touchable>
      ) : (
        mark
      )}
    </div>
  )
}

const HOLDER: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  left: -TOUCH_TARGET / 2,
  top: -TOUCH_TARGET / 2,
  pointerEvents: 'none',
  willChange: 'transform',
}

const styles = StyleSheet.create({
  target: { pointerEvents: 'auto' },
  mark: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
