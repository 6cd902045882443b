import type { RouteTable } from '../contract/route'

export const adminRoutes = {} as const satisfies RouteTable
