import { useState } from 'react'
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { motion, TOUCH_TARGET } from '@/theme'
import { useNativeDriver } from './native-driver'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>
  /** For rows and cards, which would lurch if they shrank as much as a button. */
  wide?: boolean
}

export function Touchable({ style, wide, disabled, ...rest }: TouchableProps) {
  const [pressed] = useState(() => new Animated.Value(0))
  const reduced = useReducedMotion()
  const springTo = (toValue: number) => () =>
    Animated.spring(pressed, { toValue, ...motion.press, useNativeDriver }).start()
  const between = (atRest: number, down: number) =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [atRest, down] })

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[
        styles.target,
        style,
        {
          opacity: between(disabled ? 0.5 : 1, 0.7),
          transform: [{ scale: between(1, reduced ? 1 : wide ? 0.985 : 0.95) }],
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
})
