import type { RouteTable } from '../contract/route'

export const reportRoutes = {} as const satisfies RouteTable
