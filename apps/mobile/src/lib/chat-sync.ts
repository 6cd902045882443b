/**
 * How events change what the server last answered. Each is harmless to repeat, and one that shows
 * that another was missed marks the answer `behind`, to be read again.
 */
import type { EventOf, Message, Thread } from '@romp/shared'

export type ThreadEvent = EventOf<'message' | 'message.changed' | 'thread.read'>

interface Paged<Item> {
  items: Item[]
  nextCursor: string | null
  behind?: boolean
}

export type ThreadList = Paged<Thread>

/** A thread's loaded messages, newest first. */
export type Transcript = Paged<Message> & { thread: Thread }

export const threadIdOf = (event: ThreadEvent) =>
  event.type === 'thread.read' ? event.threadId : event.message.threadId

export const lastSeqOf = (thread: Thread) => thread.lastMessage?.seq ?? 0

const listedAt = (thread: Thread) => thread.lastMessageAt ?? thread.createdAt

function afterReading(thread: Thread, { readSeq, version, unreadCount }: EventOf<'thread.read'>) {
  if (readSeq <= thread.readSeq) return { thread, missed: false }
  const isAllRead = readSeq >= lastSeqOf(thread)
  return {
    thread: { ...thread, readSeq, unreadCount: isAllRead ? 0 : unreadCount },
    missed: !isAllRead && version !== thread.version,
  }
}

function advance(thread: Thread, event: ThreadEvent): { thread: Thread; missed: boolean } {
  if (event.type === 'thread.read') return afterReading(thread, event)
  const { message } = event
  if (message.version <= thread.version) return { thread, missed: false }
  const isLast = message.seq >= lastSeqOf(thread)
  const shown = isLast
    ? { ...thread, lastMessage: message, lastMessageAt: message.createdAt }
    : thread
  if (message.version > thread.version + 1) return { thread: shown, missed: true }
  const isUnread = message.senderId === thread.peer.id && message.seq > thread.readSeq
  const change = event.type === 'message' ? 1 : message.deletedAt ? -1 : 0
  const unreadCount = thread.unreadCount + (isUnread ? change : 0)
  return { thread: { ...shown, version: message.version, unreadCount }, missed: false }
}

/** Changes the threads that the list holds, and leaves others alone. */
export function patchList(list: ThreadList, event: ThreadEvent): ThreadList {
  const known = list.items.find(({ id }) => id === threadIdOf(event))
  if (!known) return list
  const { thread, missed } = advance(known, event)
  const items = list.items
    .map((each) => (each === known ? thread : each))
    .sort((a, b) => Date.parse(listedAt(b)) - Date.parse(listedAt(a)))
  return { ...list, items, behind: list.behind || missed }
}

/** A new message puts its thread on top, so an Inbox that lacks the thread is behind. */
export function patchInbox(inbox: ThreadList, event: ThreadEvent): ThreadList {
  const isMissing =
    event.type === 'message' && !inbox.items.some(({ id }) => id === threadIdOf(event))
  return isMissing ? { ...inbox, behind: true } : patchList(inbox, event)
}

function withMessage({ items, nextCursor }: Transcript, message: Message): Message[] {
  const known = items.find(({ seq }) => seq === message.seq)
  const isBeyondLoaded = nextCursor !== null && message.seq < (items.at(-1)?.seq ?? 0)
  if (known ? known.version >= message.version : isBeyondLoaded) return items
  return [message, ...items.filter((each) => each !== known)].sort((a, b) => b.seq - a.seq)
}

export function patchTranscript(transcript: Transcript, event: ThreadEvent): Transcript {
  if (threadIdOf(event) !== transcript.thread.id) return transcript
  const { thread, missed } = advance(transcript.thread, event)
  const items =
    event.type === 'thread.read' ? transcript.items : withMessage(transcript, event.message)
  return { ...transcript, thread, items, behind: transcript.behind || missed }
}

/** Keeps the history that someone has scrolled back to, if none of its changes were missed. */
export function keepHistory(fresh: Transcript, held: Transcript | undefined): Transcript {
  if (!held || held.behind || held.thread.version !== fresh.thread.version) return fresh
  const older = held.items.filter(({ seq }) => seq < (fresh.items.at(-1)?.seq ?? 0))
  if (older.length === 0) return fresh
  return { ...fresh, items: [...fresh.items, ...older], nextCursor: held.nextCursor }
}
