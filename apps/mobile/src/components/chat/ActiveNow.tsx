import type { Thread } from '@romp/shared'
import { memo } from 'react'
import { ScrollView, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { Text, Touchable } from '@/components/ui'
import { useKnownThreads } from '@/hooks/api/threads'
import { useAppNavigation } from '@/navigation'
import { isActive, usePresence, usePresenceStore } from '@/store/presence'
import { space, themedStyles } from '@/theme'
import { PeerAvatar } from './PeerAvatar'

const MAX_FACES = 30

const Face = memo(function Face({ thread: { id, peer } }: { thread: Thread }) {
  const styles = useStyles()
  const navigation = useAppNavigation()
  return (
    <Touchable onPress={() => navigation.navigate('Chat', { threadId: id })} style={styles.face}>
      <PeerAvatar person={peer} presence={usePresence(peer.id)} size={56} />
      <Text variant="caption" numberOfLines={1}>
        {peer.displayName.split(' ')[0]}
      </Text>
    </Touchable>
  )
})

/** In the Inbox's order, so that a ping never shuffles the faces under a thumb. */
export function ActiveNow() {
  const styles = useStyles()
  const threads = useKnownThreads()
  const active = usePresenceStore(
    useShallow((state) => threads.filter(({ peer }) => isActive(peer.id, state))),
  )
  if (active.length === 0) return null
  return (
    <View style={styles.strip}>
      <Text variant="small" bold role="heading" aria-level={2} style={styles.title}>
        Active now
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.faces}
      >
        {active.slice(0, MAX_FACES).map((thread) => (
          <Face key={thread.id} thread={thread} />
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  strip: {
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: { paddingHorizontal: space.lg },
  faces: { paddingHorizontal: space.md, gap: space.xs },
  face: { width: 64, alignItems: 'center', gap: space.xs },
}))
