import { z } from 'zod'
import { id, time } from '../contract/fields'
import { message, messageInput, readState } from './schemas'

export const chatFrames = [
  z
    .object({ type: z.literal('join'), threadId: id })
    .describe('This thread is open in the foreground, so its messages bring no `notification`.'),
  z.object({ type: z.literal('leave') }).describe('No thread is open.'),
  messageInput
    .safeExtend({ type: z.literal('message'), threadId: id })
    .describe('Sends a message. Answers with `message` or `error`, each with the `clientId`.'),
  z
    .object({ type: z.literal('presence.ping') })
    .describe('The app is in the foreground. Send it then, and every 60 s.'),
  z
    .object({ type: z.literal('typing'), threadId: id })
    .describe('You are typing in this thread. Send it every 3 s while that is so.'),
] as const

export const chatEvents = [
  z
    .object({ type: z.literal('message'), message })
    .describe('A new message in one of your threads, whoever sent it.'),
  z
    .object({ type: z.literal('message.changed'), message })
    .describe('A message in one of your threads was edited or deleted.'),
  readState
    .extend({ type: z.literal('thread.read'), threadId: id })
    .describe('You read a thread, perhaps on another device. The other person is not told.'),
  z
    .object({ type: z.literal('presence'), userId: id, lastActiveAt: time.nullable() })
    .describe('Someone you have exchanged a message with was active. Null clears their dot.'),
  z
    .object({ type: z.literal('typing'), threadId: id, userId: id })
    .describe('The other person is typing. It lapses after 6 s, or with their next message.'),
] as const
