import type { Colors } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { radius, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Look {
  fill?: keyof Colors
  edge?: keyof Colors
  ink: keyof Colors
}

const LOOKS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  tinted: { fill: 'tint', edge: 'secondary', ink: 'text' },
  outline: { edge: 'inputEdge', ink: 'text' },
  ghost: { ink: 'link' },
  danger: { fill: 'danger', ink: 'onDanger' },
} satisfies Record<string, Look>

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof LOOKS
  icon?: LucideIcon
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  compact?: boolean
}

export function Button({ label, variant, icon, busy, compact, style, ...rest }: ButtonProps) {
  const { colors } = useTheme()
  const { fill, edge, ink }: Look = LOOKS[variant ?? 'primary']
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={rest.disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon icon={icon} color={ink} size={compact ? 16 : 20} />}
      <Text variant={compact ? 'small' : 'button'} bold center color={ink}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: 44, paddingHorizontal: space.md, gap: 6 },
})
