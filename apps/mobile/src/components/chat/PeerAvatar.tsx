import type { Person } from '@romp/shared'
import { View } from 'react-native'
import { Avatar } from '@/components/ui'
import type { ShownPresence } from '@/store/presence'
import { radius, themedStyles } from '@/theme'

const RING = 2

/** Green is a full disc and amber has a notch cut from it, so colour is not the only sign. */
function PresenceDot({ level, label, size }: ShownPresence & { size: number }) {
  const styles = useStyles()
  if (level !== 'active' && level !== 'recent') return null
  const across = size + 2 * RING
  return (
    <View
      role="img"
      aria-label={label}
      testID={`dot-${level}`}
      style={[styles.dot, styles[level], { width: across, height: across }]}
    >
      {level === 'recent' && <View style={styles.notch} />}
    </View>
  )
}

interface Props {
  person: Person
  presence: ShownPresence
  size: number
}

export function PeerAvatar({ person, presence, size }: Props) {
  const dot = <PresenceDot {...presence} size={size < 48 ? 10 : 14} />
  return <Avatar name={person.displayName} url={person.avatarUrl} size={size} dot={dot} />
}

const useStyles = themedStyles((colors) => ({
  dot: { borderRadius: radius.pill, borderWidth: RING, borderColor: colors.card },
  active: { backgroundColor: colors.greenDot },
  recent: { backgroundColor: colors.amberDot },
  notch: {
    position: 'absolute',
    top: -1,
    left: -1,
    width: '56%',
    height: '56%',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}))
