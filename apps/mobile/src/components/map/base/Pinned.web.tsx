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

  return (
    <div ref={holder} style={HOLDER}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.target}>
          {children}
        </Touchable>
      ) : (
        <View role="img" aria-label={label} aria-hidden={!label} style={styles.mark}>
          {children}
        </View>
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

const box = { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center' } as const

const styles = StyleSheet.create({
  target: { ...box, pointerEvents: 'auto' },
  mark: { ...box, justifyContent: 'center' },
})
