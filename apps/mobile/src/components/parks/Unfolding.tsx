import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { motion } from '@/theme'

interface FoldProps {
  isOpen: boolean
  startsOpen: boolean
  children: ReactNode
}

function Fold({ isOpen, startsOpen, children }: FoldProps) {
  const shown = useSharedValue(startsOpen ? 1 : 0)
  const height = useSharedValue(0)
  useEffect(() => {
    shown.set(withTiming(isOpen ? 1 : 0, { duration: motion.normal }))
  }, [isOpen, shown])
  const fold = useAnimatedStyle(() => ({
    opacity: shown.get(),
    height: shown.get() === 1 ? 'auto' : shown.get() * height.get(),
  }))
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.fold, fold]}>
      <View onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  )
}

interface Props<Item> {
  /** A new array only when its items change. */
  items: Item[]
  keyOf: (item: Item) => string
  children: (item: Item) => ReactNode
}

/**
 * A list whose rows unfold as they come and fold as they go, pushing the others aside. Reanimated's
 * own exit animation takes a row out of the layout at once, which makes the page under it jump.
 */
export function Unfolding<Item>({ items, keyOf, children }: Props<Item>) {
  const [firstKeys] = useState(() => new Set(items.map(keyOf)))
  const [last, setLast] = useState({ items, rows: items })
  const present = new Set(items.map(keyOf))
  const hasLeavers = last.rows.length > last.items.length

  if (last.items !== items) {
    const rows = [...items]
    last.rows.forEach((row, index) => present.has(keyOf(row)) || rows.splice(index, 0, row))
    setLast({ items, rows })
  }
  useEffect(() => {
    if (!hasLeavers) return undefined
    const timer = setTimeout(() => setLast(({ items }) => ({ items, rows: items })), motion.normal)
    return () => clearTimeout(timer)
  }, [hasLeavers, last])

  return last.rows.map((row) => (
    <Fold key={keyOf(row)} isOpen={present.has(keyOf(row))} startsOpen={firstKeys.has(keyOf(row))}>
      {children(row)}
    </Fold>
  ))
}

const styles = StyleSheet.create({ fold: { overflow: 'hidden' } })
