import { Conversation } from '@/components/chat/Conversation'
import type { ScreenProps } from '@/navigation'

/** A notification can swap the thread under an open screen, which must then start afresh. */
export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>) {
  return <Conversation key={params.threadId} threadId={params.threadId} />
}
