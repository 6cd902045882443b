import { and, desc, eq, isNull, lt, lte, sql } from 'drizzle-orm'
import { z } from 'zod'
import { ASSISTANT_DISCLAIMER, type QuestionInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { pageOf, readCursor, type PageRequest } from '../../db/pages'
import { only } from '../../db/rows'
import { assistantMessages as messages, type AssistantMessageRow } from '../../db/schema/assistant'
import { lockAccount } from '../accounts/account'

/** Emergencies are never limited, so this is what bounds an account's storage. */
const MESSAGES_KEPT = 2000

export type Reply = Pick<typeof messages.$inferInsert, 'text' | 'source' | 'vets'>

const shown = (row: AssistantMessageRow) => ({
  ...row,
  disclaimer: row.role === 'assistant' ? ASSISTANT_DISCLAIMER : null,
})

const inConversation = (userId: string, dogId: string | null | undefined) =>
  and(eq(messages.userId, userId), dogId ? eq(messages.dogId, dogId) : isNull(messages.dogId))

export async function listMessages(
  ctx: Context,
  userId: string,
  query: PageRequest & { dogId?: string | null },
) {
  const rest = query.cursor ? lt(messages.seq, readCursor(query.cursor, z.int())) : undefined
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(and(inConversation(userId, query.dogId), rest))
    .orderBy(desc(messages.seq))
    .limit(query.limit + 1)
  return pageOf(rows.map(shown), query, ({ seq }) => seq)
}

export async function clearMessages(ctx: Context, userId: string, dogId?: string): Promise<void> {
  await ctx.db.delete(messages).where(inConversation(userId, dogId))
}

export async function answerAlreadyGiven(
  ctx: Context,
  userId: string,
  clientId: string | undefined,
) {
  if (!clientId) return undefined
  const [row] = await ctx.db
    .select()
    .from(messages)
    .where(and(eq(messages.userId, userId), eq(messages.clientId, clientId)))
  return row && shown(row)
}

async function dropOldest(ctx: Context, userId: string): Promise<void> {
  const own = eq(messages.userId, userId)
  const firstToGo = ctx.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(own)
    .orderBy(desc(messages.seq))
    .offset(MESSAGES_KEPT)
    .limit(1)
  await ctx.db.delete(messages).where(and(own, lte(messages.seq, sql`(${firstToGo})`)))
}

/** `isNew` is false when a twin of this request got there first. */
export function saveExchange(ctx: Context, userId: string, question: QuestionInput, reply: Reply) {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const { clientId, dogId, text } = question
    const repeated = await answerAlreadyGiven(ctx, userId, clientId)
    if (repeated) return { answer: repeated, isNew: false }
    const both = { userId, dogId, createdAt: ctx.clock.now() }
    await ctx.db.insert(messages).values({ ...both, role: 'user', text })
    const rows = await ctx.db
      .insert(messages)
      .values({ ...both, ...reply, role: 'assistant', clientId })
      .returning()
    await dropOldest(ctx, userId)
    return { answer: shown(only(rows)), isNew: true }
  })
}
