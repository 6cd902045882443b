import { accountRoutes } from '@romp/shared'
import { accountOf, updateAccount } from '../services/accounts/account'
import { closeAccount } from '../services/accounts/closing'
import { changePassword, signIn, signUp } from '../services/accounts/credentials'
import { endSessions } from '../services/accounts/sessions'
import { implement } from './endpoint'

export const accountEndpoints = implement(accountRoutes, {
  signUp: (ctx, { body }) => signUp(ctx, body),
  signIn: (ctx, { body, request }) => signIn(ctx, body, request.ip),
  signOut: (ctx, { user, sessionId }) => endSessions(ctx, user.id, { only: sessionId }),
  changePassword: (ctx, { user, sessionId, body }) => changePassword(ctx, user, sessionId, body),
  getMe: (ctx, { user }) => accountOf(ctx, user),
  updateMe: (ctx, { user, body }) => updateAccount(ctx, user.id, body),
  deleteMe: (ctx, { user }) => closeAccount(ctx, user.id),
})
