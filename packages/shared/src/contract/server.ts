import { z } from 'zod'
import { signedIn } from '../accounts'
import { point } from '../geo'
import { byId, id, time } from './fields'
import type { RouteTable } from './route'

export const serverInfo = z.object({
  serverTime: time,
  /** `local` moves no money. Null: this server takes no bookings and sells no premium. */
  payments: z.enum(['local']).nullable(),
  /** Only `romp demo` has this. */
  demo: z
    .object({
      town: z.string(),
      centre: point,
      accounts: z.array(
        z.object({
          id,
          displayName: z.string(),
          avatarUrl: z.string().nullable(),
          about: z.string(),
          isAdmin: z.boolean(),
        }),
      ),
    })
    .nullable(),
})

export type ServerInfo = z.output<typeof serverInfo>

export const serverRoutes = {
  getServerInfo: {
    method: 'GET',
    path: '/server',
    summary: 'What this server offers, and its clock.',
    access: 'public',
    answer: serverInfo,
  },
  signInAsSample: {
    method: 'POST',
    path: '/auth/samples/:id',
    summary: 'Signs in to a sample account. Only `romp demo` has any.',
    access: 'public',
    params: byId,
    answer: signedIn,
  },
} as const satisfies RouteTable
