import type { RouteTable } from '../contract/route'

export const assistantRoutes = {} as const satisfies RouteTable
