import { z } from 'zod'
import { byId, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { placeSummary } from '../places'
import { supportRoutes } from './support'

export const subscriptionStatus = z.object({
  /** `ending` is cancelled, and still premium until `periodEnd`. */
  state: z.enum(['none', 'renewing', 'ending', 'ended']),
  isPremium: z.boolean(),
  periodEnd: time.nullable(),
  founderNo: z.int().nullable(),
  charter: z.boolean(),
  foundersLeft: z.int(),
  charterLeft: z.int(),
  priceCents: z.int(),
  /** `local` moves no money. Null: this server sells no premium. */
  billing: z.enum(['local']).nullable(),
})

const activity = { visits: z.int(), minutes: z.int() }

export const insights = z.object({
  /** Oldest first. A week starts on a Monday at the owner's home, and the last is this one. */
  weeks: z.array(z.object({ start: z.iso.date(), ...activity })),
  /** The most visited in those weeks. */
  parks: z.array(placeSummary.extend(activity)),
})

export type SubscriptionStatus = z.output<typeof subscriptionStatus>
export type Insights = z.output<typeof insights>

export const premiumRoutes = {
  getSubscription: {
    method: 'GET',
    path: '/me/subscription',
    summary: 'Your subscription, and the founder numbers left.',
    access: 'user',
    answer: subscriptionStatus,
  },
  subscribe: {
    method: 'POST',
    path: '/me/subscription',
    summary:
      'Subscribes through local billing, or undoes a cancellation. Repeating it is harmless.',
    access: 'user',
    answer: subscriptionStatus,
  },
  restoreSubscription: {
    method: 'POST',
    path: '/me/subscription/restore',
    summary: 'Sets your premium status again from the subscription record. It buys nothing.',
    access: 'user',
    answer: subscriptionStatus,
  },
  cancelSubscription: {
    method: 'DELETE',
    path: '/me/subscription',
    summary: 'Stops renewal. Premium lasts to the end of the period.',
    access: 'user',
    answer: subscriptionStatus,
  },
  getInsights: {
    method: 'GET',
    path: '/dogs/:id/insights',
    summary: "Your dog's weekly visits, minutes and most-visited parks. Premium only.",
    access: 'user',
    params: byId,
    answer: insights,
  },
  ...supportRoutes,
} as const satisfies RouteTable
