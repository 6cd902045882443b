import { SECOND } from '@romp/shared'
import { useEffect } from 'react'
import { View, type DimensionValue } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { radius, useTheme } from '@/theme'
import { Row, Stack } from './Layout'

interface Props {
  width?: DimensionValue
  height?: number
  round?: boolean
}

export function Skeleton({ width = '100%', height = 16, round }: Props) {
  const { colors } = useTheme()
  const opacity = useSharedValue(1)
  // Reanimated ends the loop by itself when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: SECOND / 2 }), -1, true))
  }, [opacity])
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const borderRadius = round ? radius.pill : height > 48 ? radius.lg : radius.sm
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.hairline }, pulse]}
    />
  )
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" padding="lg">
          <Skeleton round width={40} height={40} />
          <Stack grow gap="sm">
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </Stack>
        </Row>
      ))}
    </View>
  )
}
