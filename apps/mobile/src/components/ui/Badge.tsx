import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { radius, space, themedStyles } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

const INK = {
  neutral: 'text',
  primary: 'onPrimary',
  success: 'greenText',
  warning: 'amberText',
  danger: 'danger',
} as const

export interface BadgeProps {
  label: string
  tone?: keyof typeof INK
  icon?: LucideIcon
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles()
  return (
    <View style={styles.line}>
      <View style={[styles.badge, styles[tone]]}>
        {icon && <Icon icon={icon} size={12} color={INK[tone]} />}
        <Text variant="caption" bold color={INK[tone]} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  )
}

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles()
  if (count <= 0) return null
  return (
    <View style={styles.count}>
      <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  // Keeps the pill to its own width in a column, and centred in a row.
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  neutral: { backgroundColor: colors.tint, borderColor: colors.hairline },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  success: { borderColor: colors.greenDot },
  warning: { borderColor: colors.amberDot },
  danger: { borderColor: colors.danger },
  count: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}))
