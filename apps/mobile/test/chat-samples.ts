import type { Message, Thread } from '@romp/shared'
import { idOf, NOW } from './samples'

export const ME = idOf(1)
export const KIM = idOf(2)
export const THREAD = idOf(200)

/** From Kim, unless told otherwise. */
export const aMessage = (seq: number, more: Partial<Message> = {}): Message => ({
  id: idOf(1000 + seq),
  threadId: THREAD,
  senderId: KIM,
  clientId: idOf(5000 + seq),
  seq,
  version: seq,
  body: `Message ${seq}`,
  photoUrl: null,
  state: 'sent',
  flaggedContact: false,
  createdAt: NOW,
  editedAt: null,
  deletedAt: null,
  ...more,
})

/** With Kim, whose one message has been read. */
export const aThread = (
  lastActiveAt: string | null = null,
  more: Partial<Thread> = {},
): Thread => ({
  id: THREAD,
  memberIds: [ME, KIM],
  peer: { id: KIM, displayName: 'Kim', avatarUrl: null, lastActiveAt },
  version: 1,
  readSeq: 1,
  unreadCount: 0,
  lastMessage: aMessage(1),
  lastMessageAt: NOW,
  createdAt: NOW,
  ...more,
})
