import { thumbUrlOf, type DogStories } from '@romp/shared'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar, Icon, Text, Touchable } from '@/components/ui'
import { radius, space, themedStyles } from '@/theme'

const RING = 64
const FACE = 54

interface FrameProps {
  caption: string
  label: string
  unseen?: boolean
  onPress: () => void
  children: ReactNode
}

function RingFrame({ caption, label, unseen, onPress, children }: FrameProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={styles.item} onPress={onPress}>
      <View style={[styles.ring, unseen && styles.unseen]}>{children}</View>
      <Text variant="caption" bold={unseen} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  )
}

export function StoryRing({ group, onPress }: { group: DogStories; onPress: () => void }) {
  const { name, photoUrl } = group.dog
  const unseen = group.stories.some(({ seen }) => !seen)
  return (
    <RingFrame
      caption={name}
      label={`${name}’s stories${unseen ? ', new' : ''}`}
      unseen={unseen}
      onPress={onPress}
    >
      <Avatar dog size={FACE} name={name} url={photoUrl && thumbUrlOf(photoUrl)} />
    </RingFrame>
  )
}

export function AddStoryRing({ onPress }: { onPress: () => void }) {
  const styles = useStyles()
  return (
    <RingFrame caption="Add story" label="Add story" onPress={onPress}>
      <View style={styles.add}>
        <Icon icon={Plus} size={24} color="link" />
      </View>
    </RingFrame>
  )
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const

const useStyles = themedStyles((colors) => ({
  item: { width: RING + space.sm, alignItems: 'center', gap: space.xs },
  ring: { ...round, width: RING, height: RING, borderWidth: 1, borderColor: colors.hairline },
  unseen: { borderWidth: 3, borderColor: colors.primary },
  add: { ...round, width: FACE, height: FACE, backgroundColor: colors.tint },
}))
