import { Text } from '@/components/ui'
import type { ShownPresence } from '@/store/presence'

const INK = { active: 'greenText', recent: 'amberText', away: 'textSecondary' } as const

/** For a card-coloured ground, on which the green and the amber keep their contrast. */
export function PresenceWords({ level, label, isTyping }: ShownPresence) {
  const words = isTyping ? 'Typing…' : label
  if (!words) return null
  return (
    <Text variant="caption" color={INK[isTyping ? 'active' : (level ?? 'away')]} numberOfLines={1}>
      {words}
    </Text>
  )
}
