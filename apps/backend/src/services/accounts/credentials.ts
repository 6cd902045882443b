import { hash, verify } from '@node-rs/argon2'
import { eq } from 'drizzle-orm'
import { MINUTE } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users, type User } from '../../db/schema/accounts'
import { invalid, Refusal } from '../../errors'
import { spend } from '../limits/limits'
import { endSessions, hashToken, startSession } from './sessions'

interface Credentials {
  email: string
  password: string
}

/** Per account and address, so that a stranger's guesses cannot lock the owner out. */
const GUESS_LIMIT = { count: 20, windowMs: 15 * MINUTE }

// Keyboards differ in how they compose an accented letter. The library's default is argon2id.
export const hashPassword = (password: string) => hash(password.normalize('NFKC'))

async function passwordFits(user: User | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize('NFKC'))
  // An unknown address takes as long as a wrong password.
  await hashPassword(password)
  return false
}

export async function signUp(ctx: Context, { email, password }: Credentials) {
  const [user] = await ctx.db
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password), createdAt: ctx.clock.now() })
    .onConflictDoNothing({ target: users.email })
    .returning()
  if (user) return startSession(ctx, user)
  const message = 'This e-mail address already has an account'
  throw new Refusal('conflict', message, { fields: { email: message } })
}

export async function signIn(ctx: Context, { email, password }: Credentials, address = '') {
  await spend(ctx, `guess:${hashToken(`${address} ${email}`)}`, GUESS_LIMIT)
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email))
  const fits = await passwordFits(user, password)
  if (!user || !fits) throw new Refusal('unauthorized', 'The e-mail address or password is wrong')
  return startSession(ctx, user)
}

/** Also ends the person's sessions, but for the one to keep. */
export async function setPassword(ctx: Context, userId: string, hashed: string, keep?: string) {
  await transact(ctx, async (ctx) => {
    await ctx.db.update(users).set({ passwordHash: hashed }).where(eq(users.id, userId))
    await endSessions(ctx, userId, { except: keep })
  })
}

export async function changePassword(
  ctx: Context,
  user: User,
  sessionId: string,
  change: { currentPassword: string; password: string },
): Promise<void> {
  if (!(await passwordFits(user, change.currentPassword))) {
    throw invalid('currentPassword', 'This is not your current password')
  }
  await setPassword(ctx, user.id, await hashPassword(change.password), sessionId)
}
