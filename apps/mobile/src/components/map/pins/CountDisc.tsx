import { heatRamp, type PlaceKind } from '@romp/shared'
import { useEffect, useRef, useState } from 'react'
import { Animated, type StyleProp, type ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Icon, Text } from '@/components/ui'
import { useNativeDriver } from '@/components/ui/native-driver'
import { motion, radius, themedStyles } from '@/theme'
import { colorOf } from '../heat/scale'
import { KINDS } from '../kinds'
import type { Reading } from '../reading'

interface Props extends Pick<Reading, 'basis' | 'count'> {
  kind: PlaceKind
  size: number
  style?: StyleProp<ViewStyle>
}

/** A park's dogs on its level's colour, or else the kind's icon. It gives a small jump when a live count changes. */
export function CountDisc({ kind, basis, count, size, style }: Props) {
  const styles = useStyles()
  const still = useReducedMotion() || basis !== 'live'
  const [scale] = useState(() => new Animated.Value(1))
  const last = useRef(count)
  useEffect(() => {
    if (last.current !== count && last.current !== null && !still) {
      scale.setValue(1.25)
      Animated.spring(scale, { toValue: 1, ...motion.bubble, useNativeDriver }).start()
    }
    last.current = count
  }, [count, scale, still])

  const fontSize = Math.round(size * (count && count > 99 ? 0.33 : 0.43))
  // A usual count is a ring, so that it is never taken for a live one.
  const hollow = basis === 'usual'
  const color = basis === 'stale' ? heatRamp.stale : colorOf(count ?? 0)
  const fill =
    !!count && (hollow ? { borderColor: color, borderWidth: 4 } : { backgroundColor: color })
  return (
    <Animated.View
      style={[styles.disc, { width: size, height: size, transform: [{ scale }] }, style, fill]}
    >
      {count ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.count,
            { fontSize, lineHeight: fontSize * 1.25 },
            !hollow && styles.onHeat,
          ]}
        >
          {count > 99 ? '99+' : count}
        </Text>
      ) : (
        <Icon icon={KINDS[kind].icon} size={Math.round(size * 0.48)} color="textSecondary" />
      )}
    </Animated.View>
  )
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  onHeat: { color: heatRamp.label },
  count: { fontWeight: '700', fontVariant: ['tabular-nums'] },
}))
