import { hasContactDetails, type Message } from '@romp/shared'
import type { unsentMessages } from '@/hooks/api/chat-writes'
import type { PickedFile } from '@/services/media'

/** One bubble: a stored message, or one that is still on this device. */
export interface ChatLine {
  /** The same before and after it is sent, so that its bubble stays in place. */
  key: string
  clientId: string
  isMine: boolean
  state: 'sending' | 'sent' | 'failed'
  createdAt: number
  body?: string | null
  flaggedContact: boolean
  message?: Message
  photo?: PickedFile
  error?: string
}

type UnsentMessage = ReturnType<typeof unsentMessages.list>[number]

const sentLine = (message: Message, myId: string): ChatLine => ({
  key: `${message.senderId}.${message.clientId}`,
  clientId: message.clientId,
  isMine: message.senderId === myId,
  state: 'sent',
  createdAt: Date.parse(message.createdAt),
  body: message.body,
  flaggedContact: message.flaggedContact,
  message,
})

const unsentLine = (
  { id, state, createdAt, error, payload }: UnsentMessage,
  myId: string,
): ChatLine => ({
  key: `${myId}.${id}`,
  clientId: id,
  isMine: true,
  state: state === 'failed' ? 'failed' : 'sending',
  createdAt,
  body: payload.body,
  flaggedContact: hasContactDetails(payload.body ?? ''),
  photo: payload.photo,
  error,
})

/** Newest first. A message that was stored while its answer went missing shows once. */
export function chatLines(messages: Message[], unsent: UnsentMessage[], myId: string): ChatLine[] {
  const sent = messages.map((message) => sentLine(message, myId))
  const sentKeys = new Set(sent.map(({ key }) => key))
  const newest = sent[0]?.createdAt ?? 0
  const waiting = unsent
    .map((write) => unsentLine({ ...write, createdAt: Math.max(write.createdAt, newest) }, myId))
    .filter(({ key }) => !sentKeys.has(key))
  return [...waiting.reverse(), ...sent]
}
