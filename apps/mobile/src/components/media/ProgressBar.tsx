import { View, type StyleProp, type ViewStyle } from 'react-native'
import { radius, themedStyles } from '@/theme'

interface Props {
  label: string
  /** From 0 to 1. */
  share: number
  style?: StyleProp<ViewStyle>
}

export function ProgressBar({ label, share, style }: Props) {
  const styles = useStyles()
  const percent = Math.round(share * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}))
