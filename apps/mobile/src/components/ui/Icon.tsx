import type { Colors } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { useTheme } from '@/theme'

interface Props {
  icon: LucideIcon
  size?: number
  color?: keyof Colors
  filled?: boolean
}

/** Decoration only: the control around it carries the label. */
export function Icon({ icon: Shape, size = 20, color = 'text', filled }: Props) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  )
}
