import { useIsFocused } from '@react-navigation/native'
import { useEffect, useSyncExternalStore } from 'react'
import { markRead } from '@/hooks/api/chat-writes'
import type { Transcript } from '@/lib/chat-sync'
import { isForeground, onForegroundChange } from '@/services/foreground'
import { suppressBanners } from '@/services/push'
import { socket } from '@/services/socket'

function join(threadId: string) {
  const stops = [
    socket.onOpen(() => socket.send({ type: 'join', threadId })),
    // Covers the moment before the server has heard the `join`.
    suppressBanners((notification) => notification.threadId === threadId),
    () => socket.send({ type: 'leave' }),
  ]
  return () => stops.forEach((stop) => stop())
}

/** While a thread is in front of its reader, its messages are read and bring no notification. */
export function useOpenThread(threadId: string, transcript: Transcript | undefined) {
  const inForeground = useSyncExternalStore(onForegroundChange, isForeground)
  const isOpen = useIsFocused() && inForeground
  useEffect(() => (isOpen ? join(threadId) : undefined), [isOpen, threadId])

  // What is missing from the screen has not been read.
  const seen = isOpen && !transcript?.behind ? transcript?.thread : undefined
  useEffect(() => {
    if (seen && seen.unreadCount > 0) markRead(seen)
  }, [seen])
}
