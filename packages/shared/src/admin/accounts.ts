import { z } from 'zod'
import { newPassword } from '../accounts'
import { byId, requiredText, text, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { person } from '../people'
import { DAY, MINUTE } from '../time'
import { queueOf } from './queue'

export const RESET_LINK_LIFE_MS = DAY
export const MAX_ACCOUNT_SEARCH_LENGTH = 254
const RESET_LIMIT = { count: 30, windowMs: 15 * MINUTE }

/** Admins can find an account by its whole e-mail address, but are never shown one. */
export const managedAccount = person.extend({
  isAdmin: z.boolean(),
  isSample: z.boolean(),
  createdAt: time,
  suspendedAt: time.nullable(),
  closedAt: time.nullable(),
})

const accountStatus = z.enum(['active', 'suspended'])
const accounts = queueOf(accountStatus, managedAccount)

export const suspensionInput = z.object({ reason: requiredText(500, 'Say why, for the log') })
export const resetInput = z.object({ password: newPassword })
const resetToken = z.object({ token: text(200) })

export type ManagedAccount = z.output<typeof managedAccount>
export type AccountStatus = z.output<typeof accountStatus>

export const accountAdminRoutes = {
  listAccounts: {
    method: 'GET',
    path: '/admin/accounts',
    summary: 'Accounts, newest first. `q` is part of a name, a whole e-mail address or an id.',
    access: 'admin',
    query: accounts.query.extend({ q: text(MAX_ACCOUNT_SEARCH_LENGTH).default('') }),
    answer: accounts.answer,
  },
  suspendAccount: {
    method: 'POST',
    path: '/admin/accounts/:id/suspend',
    summary: 'Hides an account, signs it out and cancels its future bookings.',
    access: 'admin',
    params: byId,
    body: suspensionInput,
  },
  reinstateAccount: {
    method: 'POST',
    path: '/admin/accounts/:id/reinstate',
    summary: 'Lifts a suspension.',
    access: 'admin',
    params: byId,
  },
  makeResetLink: {
    method: 'POST',
    path: '/admin/accounts/:id/reset-link',
    summary: "Gives a token that sets the account's password once. It voids the one before.",
    access: 'admin',
    params: byId,
    answer: z.object({ token: z.string(), expiresAt: time }),
  },
  checkResetLink: {
    method: 'POST',
    path: '/auth/password-reset/check',
    summary: 'Says whose password a token would set, if it still works.',
    access: 'public',
    limit: RESET_LIMIT,
    body: resetToken,
    answer: person.pick({ displayName: true }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Spends a token to set a password, and signs out every device.',
    access: 'public',
    limit: RESET_LIMIT,
    body: resetToken.extend(resetInput.shape),
  },
} as const satisfies RouteTable
