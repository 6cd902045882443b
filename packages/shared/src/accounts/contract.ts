import { z } from 'zod'
import { id, latitude, longitude, requiredText, text, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { uploadUrl } from '../media'
import { notificationKind } from '../notifications'
import { audience } from '../people'
import { HOUR, MINUTE } from '../time'

export const MAX_ALERT_RADIUS_KM = 100

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an e-mail address' }))

const typedPassword = z
  .string()
  .min(1, 'Enter your password')
  .max(200, 'Use at most 200 characters')
export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters')

export const signUpInput = z.object({ email, password: newPassword })
export const signInInput = z.object({ email, password: typedPassword })
export const passwordChange = z.object({ currentPassword: typedPassword, password: newPassword })

export const displayName = requiredText(50, 'Enter your name')

export const accountChange = z
  .object({
    displayName,
    avatarUrl: uploadUrl.nullable(),
    homeLat: latitude,
    homeLng: longitude,
    /** What to call home on screen. */
    homeName: text(120).nullable(),
    alertRadiusKm: z.int().min(1).max(MAX_ALERT_RADIUS_KM),
    hideActivity: z.boolean(),
    audience,
    mutedKinds: z.array(notificationKind).max(notificationKind.options.length),
  })
  .partial()
  .refine((change) => (change.homeLat === undefined) === (change.homeLng === undefined), {
    path: ['homeLat'],
    error: 'Send homeLat and homeLng together',
  })

/** A person as only they see themselves. Home is null until onboarding ends. */
export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeName: z.string().nullable(),
  alertRadiusKm: z.int(),
  hideActivity: z.boolean(),
  /** The remembered check-in audience. Null until the first check-in asks. */
  audience: audience.nullable(),
  mutedKinds: z.array(notificationKind),
  isPremium: z.boolean(),
  premiumSince: time.nullable(),
  founderNo: z.int().nullable(),
  charter: z.boolean(),
  isAdmin: z.boolean(),
  isSample: z.boolean(),
  lastActiveAt: time.nullable(),
  createdAt: time,
})

export type Account = z.output<typeof account>

export const signedIn = z.object({ token: z.string(), user: account })

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/accounts',
    summary: 'Makes an account and signs in to it.',
    access: 'public',
    limit: { count: 120, windowMs: HOUR },
    body: signUpInput,
    answer: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    summary: 'Signs in.',
    access: 'public',
    limit: { count: 120, windowMs: 5 * MINUTE },
    body: signInInput,
    answer: signedIn,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: "Signs out, and closes that session's sockets.",
    access: 'user',
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Changes the password and signs out every other device.',
    access: 'user',
    limit: { count: 10, windowMs: 15 * MINUTE },
    body: passwordChange,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Your own account.',
    access: 'user',
    answer: account,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes your profile and settings.',
    access: 'user',
    body: accountChange,
    answer: account,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Hides your account at once, and has its content purged within 30 days.',
    access: 'user',
  },
} as const satisfies RouteTable
