import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { motion, radius, space, themedStyles } from '@/theme'
import type { Option } from './Chip'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles()
  const share = 100 / options.length
  const left = share * options.findIndex((option) => option.value === value)
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${left}%` as const, { duration: motion.fast }),
  }))
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      <Animated.View style={[styles.thumb, { width: `${share}%` }, slide]} />
      {options.map((option) => {
        const chosen = option.value === value
        const ink = chosen ? 'text' : 'textSecondary'
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={ink} />}
            <Text variant="small" bold color={ink} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  control: { flexDirection: 'row', marginHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -3,
    right: -3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tint,
  },
  thumb: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
}))
