import { randomUUID } from 'node:crypto'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { hasContactDetails, MESSAGE_LIMIT, type MessageInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { messages, threadMembers, threads, type MessageRow } from '../../db/schema/chat'
import { found } from '../../errors'
import { encodeEvent, tell } from '../../realtime/tell'
import { topic } from '../../realtime/topic'
import { spend } from '../limits/limits'
import { attachPhotos } from '../media/attachments'
import { contactsChanged } from '../presence/contacts'
import { usableBy } from './membership'
import { shownMessage } from './shown'

const MAX_NOTICE_LENGTH = 140

/** Its events are already encoded. `notice` is for those of the peer's sockets that are elsewhere. */
export const messageSent = topic<{
  threadId: string
  senderId: string
  peerId: string
  event: string
  notice: string | null
}>('message')

type Draft = Omit<MessageRow, 'seq' | 'version'>

/** One statement checks access, takes the next `seq`, counts it unread and stores the message. */
const append = prepared((db, slot: Slot<Draft>) => {
  const [threadId, senderId, clientId] = [slot('threadId'), slot('senderId'), slot('clientId')]
  const step = (name: string, statement: SQL) => db.$with(name, {}).as(statement)
  const thread = step(
    'thread',
    sql`
      update ${threads} set last_seq = last_seq + 1, version = version + 1
      from ${threadMembers}
      where ${threads.id} = ${threadId} and ${threadMembers.threadId} = ${threadId}
        and ${usableBy(senderId)}
        and not exists (select from ${messages} where sender_id = ${senderId} and client_id = ${clientId})
      returning id, last_seq, version, user_id, peer_id`,
  )
  const counted = step(
    'counted',
    sql`
      update ${threadMembers} member
      set listed_at = ${slot('createdAt')}, unread_count = unread_count + (member.user_id = thread.peer_id)::int
      from thread where member.thread_id = thread.id`,
  )
  const stored = step(
    'stored',
    sql`
      insert into ${messages}
        (id, thread_id, sender_id, client_id, seq, version, body, photo_url, flagged_contact, created_at)
      select ${slot('id')}, id, user_id, ${clientId}, last_seq, version, ${slot('body')},
        ${slot('photoUrl')}, ${slot('flaggedContact')}, ${slot('createdAt')}
      from thread`,
  )
  return db
    .with(thread, counted, stored)
    .select({
      seq: sql<number>`last_seq`,
      version: sql<number>`version`,
      peerId: sql<string>`peer_id`,
      senderName: sql<string>`(select display_name from users where id = user_id)`,
      isMuted: sql<boolean>`(select 'message' = any(muted_kinds) from users where id = peer_id)`,
    })
    .from(sql`thread`)
})

function noticeOf({ id, threadId, body, createdAt }: Draft, title: string): string {
  const text = body ? [...body].slice(0, MAX_NOTICE_LENGTH).join('') : 'Sent a photo'
  return encodeEvent({
    type: 'notification',
    notification: { id, kind: 'message', title, body: text, threadId, read: false, createdAt },
  })
}

async function deliver(ctx: Context, draft: Draft) {
  const { threadId, senderId } = draft
  const { seq, version, peerId, senderName, isMuted } = found(await append(ctx, draft), 'chat')
  const message = shownMessage(ctx, { ...draft, seq, version })
  const event = encodeEvent({ type: 'message', message })
  const notice = isMuted ? null : noticeOf(draft, senderName)
  messageSent.publish(ctx, { threadId, senderId, peerId, event, notice })
  if (seq === 1) contactsChanged.publish(ctx, { userId: senderId, peerId })
  return message
}

function sendNew(ctx: Context, senderId: string, threadId: string, input: MessageInput) {
  const { clientId, body = null, photoUrl: upload } = input
  const draft: Draft = {
    id: randomUUID(),
    threadId,
    senderId,
    clientId,
    body,
    photoUrl: null,
    flaggedContact: body !== null && hasContactDetails(body),
    createdAt: ctx.clock.now(),
    editedAt: null,
    deletedAt: null,
  }
  if (!upload) return deliver(ctx, draft)
  return transact(ctx, async (ctx) => {
    const [photoUrl = null] = await attachPhotos(ctx, senderId, [upload], 'private')
    return deliver(ctx, { ...draft, photoUrl })
  })
}

/** A repeat always fails as a new message, so only a failure pays for looking up the first. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  threadId: string,
  input: MessageInput,
) {
  try {
    await spend(ctx, `message:${senderId}`, MESSAGE_LIMIT)
    return await sendNew(ctx, senderId, threadId, input)
  } catch (error) {
    const [first] = await ctx.db
      .select()
      .from(messages)
      .where(and(eq(messages.senderId, senderId), eq(messages.clientId, input.clientId)))
    if (!first) throw error
    const message = shownMessage(ctx, first)
    tell(ctx, [senderId], { type: 'message', message })
    return message
  }
}
