import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { ListRow } from './ListRow'

interface Props {
  title: string
  subtitle?: string
  icon?: LucideIcon
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const styles = useStyles()
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  )
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputEdge },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}))
