import { createHash, randomBytes } from 'node:crypto'
import { and, eq, isNull, ne } from 'drizzle-orm'
import type { Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { sessions, users, type User } from '../../db/schema/accounts'
import { Refusal } from '../../errors'
import { topic } from '../../realtime/topic'
import { accountOf } from './account'

export const sessionsEnded = topic<{ userId: string; sessionIds: string[] }>('sessions-ended')

/** Base64url, so that it can serve as a WebSocket subprotocol. */
export const newToken = () => randomBytes(32).toString('base64url')

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url')

export async function startSession(ctx: Context, user: User) {
  if (user.suspendedAt) throw new Refusal('forbidden', 'This account is suspended')
  const token = newToken()
  await ctx.db
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), createdAt: ctx.clock.now() })
  return { token, user: accountOf(ctx, user) }
}

const sessionsByHash = prepared((db, slot: Slot<{ hash: string }>) =>
  db
    .select({ id: sessions.id, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, slot('hash')), isNull(users.closedAt), isNull(users.suspendedAt)),
    ),
)

export async function findSession(ctx: Context, token: string) {
  const [session] = await sessionsByHash(ctx, { hash: hashToken(token) })
  return session
}

/** Ends all of a person's sessions, or `only` one, or all `except` one, and closes their sockets. */
export async function endSessions(
  ctx: Context,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        only ? eq(sessions.id, only) : undefined,
        except ? ne(sessions.id, except) : undefined,
      ),
    )
    .returning({ id: sessions.id })
  sessionsEnded.publish(ctx, { userId, sessionIds: ended.map(({ id }) => id) })
}
