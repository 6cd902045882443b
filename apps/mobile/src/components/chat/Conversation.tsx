import MessageCircle from 'lucide-react-native/icons/message-circle'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { unsentMessages } from '@/hooks/api/chat-writes'
import { useTranscript } from '@/hooks/api/messages'
import { useKnownThreads } from '@/hooks/api/threads'
import { isGone } from '@/services/api-error'
import { chatLines } from './chat-lines'
import { ChatHeader } from './ChatHeader'
import { Composer } from './Composer'
import { ContactWarning } from './ContactWarning'
import { Messages } from './Messages'
import { useOpenThread } from './use-open-thread'

export function Conversation({ threadId }: { threadId: string }) {
  const { query, earlier } = useTranscript(threadId)
  const listed = useKnownThreads().find(({ id }) => id === threadId)
  const unsent = unsentMessages.useUnsent((payload) => payload.threadId === threadId)
  const gone = isGone(query.error)
  const transcript = gone ? undefined : query.data
  const thread = gone ? undefined : (transcript?.thread ?? listed)
  useOpenThread(threadId, transcript)

  // With no history at hand, as when offline, the Inbox's last message is better than nothing.
  const isStuck = query.isPaused || unsent.length > 0
  const last = isStuck && thread?.lastMessage ? [thread.lastMessage] : []
  const lines = chatLines(transcript?.items ?? last, unsent, useMe().id)

  const footer = thread && (
    <>
      <ContactWarning lines={lines} />
      <Composer threadId={threadId} />
    </>
  )
  return (
    <Screen scroll={false} footer={footer}>
      {thread && <ChatHeader peer={thread.peer} />}
      {thread && lines.length > 0 ? (
        <Messages lines={lines} earlier={transcript?.nextCursor ? earlier : undefined} />
      ) : (
        <QueryView query={query}>
          {({ thread: { peer } }) => (
            <EmptyState
              icon={MessageCircle}
              title="Say hello"
              help={`This is the start of your chat with ${peer.displayName}.`}
            />
          )}
        </QueryView>
      )}
    </Screen>
  )
}
