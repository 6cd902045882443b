import type { Thread } from '@romp/shared'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { CountBadge, Row, Stack, Text, Touchable } from '@/components/ui'
import { unsentMessages } from '@/hooks/api/chat-writes'
import { formatAgo } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { usePresence } from '@/store/presence'
import { space } from '@/theme'
import { PeerAvatar } from './PeerAvatar'

function previewOf({ lastMessage, peer }: Thread): string {
  if (!lastMessage) return 'No messages yet'
  if (lastMessage.deletedAt) return 'Message deleted'
  return `${lastMessage.senderId === peer.id ? '' : 'You: '}${lastMessage.body ?? 'Photo'}`
}

function useLastLine(thread: Thread) {
  const unsent = unsentMessages.useUnsent(({ threadId }) => threadId === thread.id)
  const failed = unsent.find(({ state }) => state === 'failed')
  const pending = failed ?? unsent.at(-1)
  if (!pending) return previewOf(thread)
  return `${failed ? 'Not sent' : 'Sending'}: ${pending.payload.body ?? 'Photo'}`
}

export const ThreadRow = memo(function ThreadRow({ thread, now }: { thread: Thread; now: number }) {
  const { id, peer, unreadCount, lastMessageAt } = thread
  const navigation = useAppNavigation()
  const presence = usePresence(peer.id)
  const lastLine = useLastLine(thread)
  const line = presence.isTyping ? 'Typing…' : lastLine
  const when = lastMessageAt && formatAgo(lastMessageAt, now)
  const isUnread = unreadCount > 0
  return (
    <Touchable
      wide
      testID="thread"
      onPress={() => navigation.navigate('Chat', { threadId: id })}
      style={styles.row}
    >
      <PeerAvatar person={peer} presence={presence} size={48} />
      <Stack grow gap="none">
        <Row justify="space-between">
          <Text bold numberOfLines={1}>
            {peer.displayName}
          </Text>
          <Text variant="caption" color={isUnread ? 'link' : 'textSecondary'} style={styles.when}>
            {when}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text
            variant="small"
            bold={isUnread}
            color={presence.isTyping ? 'link' : isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {line}
          </Text>
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
        {presence.level === 'away' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {presence.label}
          </Text>
        )}
      </Stack>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  // As high with the "Last active" line as without, so that a change of presence moves nothing.
  row: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  when: { flexShrink: 0 },
})
