import { heatRamp, LEVEL_LABEL } from '@romp/shared'
import { View } from 'react-native'
import { Text } from '@/components/ui'
import { radius, themedStyles } from '@/theme'
import { colorOf } from './heat/scale'
import { floating } from './map-colors'

const LEVELS = [
  { level: 'quiet', dogs: '1', sample: 1 },
  { level: 'moderate', dogs: '2–4', sample: 2.5 },
  { level: 'busy', dogs: '5+', sample: 7 },
] as const

export function Legend() {
  const styles = useStyles()
  return (
    <View
      accessible
      role="img"
      aria-label="Legend: quiet is 1 dog, moderate is 2 to 4, busy is 5 or more"
      style={styles.legend}
    >
      {LEVELS.map(({ level, dogs, sample }) => (
        <View key={level} style={styles.step}>
          <View style={[styles.swatch, { backgroundColor: colorOf(sample) }]}>
            <Text variant="tab" center maxFontSizeMultiplier={1.3} style={styles.dogs}>
              {dogs}
            </Text>
          </View>
          <Text variant="tab" center color="textSecondary" maxFontSizeMultiplier={1.3}>
            {LEVEL_LABEL[level]}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: 7,
    paddingTop: 7,
    paddingBottom: 5,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...floating(colors),
  },
  step: { minWidth: 42, gap: 3 },
  swatch: { borderRadius: 5, paddingVertical: 1 },
  dogs: { color: heatRamp.label },
}))
