import type { RouteTable } from '../contract/route'

export const premiumRoutes = {} as const satisfies RouteTable
