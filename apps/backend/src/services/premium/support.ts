import { and, count, desc, eq, not, sql } from 'drizzle-orm'
import { z } from 'zod'
import { DAY, id, sentTime, type TicketInput, type TicketState } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, readCursor, type PageRequest } from '../../db/pages'
import { only } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { tickets } from '../../db/schema/premium'
import { found, Refusal } from '../../errors'
import { isPremium, lockAccount } from '../accounts/account'
import { logAdminAction } from '../admin/log'
import { spend } from '../limits/limits'
import { notify } from '../notifications/notifications'
import { personColumns } from '../people/person'
import { isListed } from '../visibility/visibility'

const TICKET_LIMIT = { count: 10, windowMs: DAY }

export function addTicket(ctx: Context, userId: string, input: TicketInput & { clientId: string }) {
  return transact(ctx, async (ctx) => {
    const user = await lockAccount(ctx, userId)
    const [repeated] = await ctx.db
      .select()
      .from(tickets)
      .where(and(eq(tickets.userId, userId), eq(tickets.clientId, input.clientId)))
    if (repeated) return repeated
    await spend(ctx, `support:${userId}`, TICKET_LIMIT)
    const createdAt = ctx.clock.now()
    const row = { ...input, userId, priority: isPremium(user, createdAt), createdAt }
    return only(await ctx.db.insert(tickets).values(row).returning())
  })
}

const newestFirst = [desc(tickets.createdAt), desc(tickets.id)]

export async function listMyTickets(ctx: Context, userId: string, page: PageRequest) {
  const rows = await ctx.db
    .select()
    .from(tickets)
    .where(and(eq(tickets.userId, userId), olderThan(page, tickets.createdAt, tickets.id)))
    .orderBy(...newestFirst)
    .limit(page.limit + 1)
  return pageOf(rows, page, (row) => [row.createdAt, row.id])
}

const placeInLine = z.tuple([z.boolean(), sentTime, id])

function furtherInLine({ cursor }: PageRequest) {
  if (!cursor) return undefined
  const [priority, createdAt, ticketId] = readCursor(cursor, placeInLine)
  return sql`(not ${tickets.priority}, ${tickets.createdAt}, ${tickets.id}) > (${!priority}, ${createdAt}, ${ticketId})`
}

async function countByState(ctx: Context) {
  const counts: Record<TicketState, number> = { open: 0, answered: 0, closed: 0 }
  const rows = await ctx.db
    .select({ state: tickets.state, total: count() })
    .from(tickets)
    .where(isListed(tickets.userId))
    .groupBy(tickets.state)
  for (const { state, total } of rows) counts[state] = total
  return counts
}

export async function listSupportQueue(ctx: Context, query: PageRequest & { state: TicketState }) {
  const isLine = query.state === 'open'
  const rest = isLine ? furtherInLine(query) : olderThan(query, tickets.createdAt, tickets.id)
  const rows = await ctx.db
    .select({ ticket: tickets, sender: personColumns })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(and(eq(tickets.state, query.state), isListed(tickets.userId), rest))
    .orderBy(...(isLine ? [not(tickets.priority), tickets.createdAt, tickets.id] : newestFirst))
    .limit(query.limit + 1)
  const items = rows.map(({ ticket, sender }) => ({ ...ticket, sender }))
  const page = pageOf(items, query, (row) => [
    ...(isLine ? [row.priority] : []),
    row.createdAt,
    row.id,
  ])
  return { ...page, counts: await countByState(ctx) }
}

/** With no reply, the request is closed and nobody is told. */
export function resolveTicket(
  ctx: Context,
  adminId: string,
  ticketId: string,
  reply: string | null,
) {
  return transact(ctx, async (ctx) => {
    const named = eq(tickets.id, ticketId)
    const before = found(await ctx.db.select().from(tickets).where(named).for('update'), 'request')
    if (before.state !== 'open')
      throw new Refusal('conflict', 'This request has already been dealt with')
    const state = reply === null ? 'closed' : 'answered'
    const rows = await ctx.db
      .update(tickets)
      .set({ state, reply, resolvedAt: ctx.clock.now() })
      .where(named)
      .returning()
    await logAdminAction(ctx, adminId, reply === null ? 'support.close' : 'support.reply', {
      type: 'ticket',
      id: ticketId,
    })
    if (reply !== null) {
      const notice = { title: 'Support replied', body: before.subject, target: { ticketId } }
      await notify(ctx, [before.userId], { kind: 'support', ...notice })
    }
    return only(rows)
  })
}
