import { z } from 'zod'
import { clientId, id, requiredText, time } from '../contract/fields'
import type { RateLimit } from '../contract/route'
import { uploadUrl } from '../media'
import { person } from '../people'
import { MINUTE, SECOND } from '../time'

export const MAX_MESSAGE_LENGTH = 2000

/** For each account, by socket and HTTP together. */
export const MESSAGE_LIMIT: RateLimit = { count: 120, windowMs: MINUTE }

/** A chat photo whose upload takes longer has failed. */
export const CHAT_UPLOAD_TIMEOUT_MS = 30 * SECOND

export const messageBody = requiredText(MAX_MESSAGE_LENGTH, 'Write a message')

export const messageInput = z
  .object({ clientId, body: messageBody.nullish(), photoUrl: uploadUrl.nullish() })
  .refine(({ body, photoUrl }) => body || photoUrl, {
    path: ['body'],
    error: 'Send a body or a photoUrl',
  })

export const message = z.object({
  id,
  threadId: id,
  senderId: id,
  clientId,
  /** Its place in the thread, from 1 and without gaps. */
  seq: z.int(),
  /** The thread's version when it was sent, or last edited or deleted. */
  version: z.int(),
  body: z.string().nullable(),
  /** Signed, and good for some hours. */
  photoUrl: z.string().nullable(),
  /** `sending` and `failed` exist only on the sender's device. */
  state: z.literal('sent').default('sent'),
  flaggedContact: z.boolean(),
  createdAt: time,
  editedAt: time.nullable(),
  /** A deleted message keeps its place, and has neither body nor photo. */
  deletedAt: time.nullable(),
})

export const readState = z.object({
  /** Rises by one with each message sent, edited or deleted, so a gap shows a missed event. */
  version: z.int(),
  /** You have read up to this `seq`. */
  readSeq: z.int(),
  unreadCount: z.int(),
})

export const thread = readState.extend({
  id,
  memberIds: z.array(id).length(2),
  /** `lastActiveAt` is null alike for someone hidden and someone never active. */
  peer: person.extend({ lastActiveAt: time.nullable() }),
  lastMessage: message.nullable(),
  lastMessageAt: time.nullable(),
  createdAt: time,
})

export type MessageInput = z.output<typeof messageInput>
export type Message = z.output<typeof message>
export type Thread = z.output<typeof thread>
