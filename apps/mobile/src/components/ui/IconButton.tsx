import type { Colors } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { radius, themedStyles, TOUCH_TARGET } from '@/theme'
import { CountBadge } from './Badge'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  variant?: 'plain' | 'card' | 'primary'
  color?: keyof Colors
  filled?: boolean
  count?: number
}

export function IconButton({ icon, label, variant, color, filled, count, style, ...rest }: Props) {
  const styles = useStyles()
  const ink = variant === 'primary' ? 'onPrimary' : color
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.plain, variant && styles[variant], style]}
    >
      <Icon icon={icon} size={22} color={ink} filled={filled} />
      {!!count && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  plain: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  primary: { backgroundColor: colors.primary },
  count: { position: 'absolute', top: 2, right: 0 },
}))
