import type { RouteTable } from '../contract/route'

export const rescueRoutes = {} as const satisfies RouteTable
