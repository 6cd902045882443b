import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { Icon } from '@/components/ui'
import { radius, themedStyles } from '@/theme'
import { floating } from '../map-colors'

const TONES = {
  primary: 'onPrimary',
  danger: 'onDanger',
  success: 'card',
} as const

export type DotTone = keyof typeof TONES

/** A round pin that shows an icon. */
export function Dot({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: DotTone }) {
  const styles = useStyles()
  return (
    <View style={[styles.dot, styles[tone]]}>
      <Icon icon={icon} size={17} color={TONES[tone]} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    ...floating(colors),
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  success: { backgroundColor: colors.greenText },
}))
