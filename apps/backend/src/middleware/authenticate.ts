import type { Request } from 'express'
import type { Route } from '@romp/shared'
import type { Context } from '../context'
import { Refusal } from '../errors'
import { findSession } from '../services/accounts/sessions'

export const bearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]

/** The caller of a route that needs one. */
export async function authenticate(ctx: Context, request: Request, access: Route['access']) {
  if (access === 'public') return undefined
  const token = bearerToken(request)
  const session = token && (await findSession(ctx, token))
  if (!session) throw new Refusal('unauthorized', 'Sign in to continue')
  if (access === 'admin' && !session.user.isAdmin) {
    throw new Refusal('forbidden', 'Only admins can do this')
  }
  return { user: session.user, sessionId: session.id }
}
