import { useLayoutEffect } from 'react'
import { invalidate } from '@/hooks/api'
import { patchTranscripts } from '@/hooks/api/messages'
import { cachedThreadWith, CHAT_REFRESH_MS, patchThreadLists } from '@/hooks/api/threads'
import { forwardThreadEvents, threadEvents } from '@/services/chat-events'
import { isForeground } from '@/services/foreground'
import { followPresence } from '@/services/presence'

function followChat() {
  const refresh = setInterval(() => {
    if (isForeground()) void invalidate('listThreads', 'listThreadHighlights', 'listMessages')
  }, CHAT_REFRESH_MS)
  const stops = [
    () => clearInterval(refresh),
    ...forwardThreadEvents(),
    threadEvents.add(patchThreadLists),
    threadEvents.add(patchTranscripts),
    ...followPresence((userId) => {
      if (!cachedThreadWith(userId)) void invalidate('listThreadHighlights')
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

/** Before the first paint, so that a start from the cache shows its dots at once. */
export function ChatEffects() {
  useLayoutEffect(followChat, [])
  return null
}
