import type { RouteTable } from '../contract/route'

export const postRoutes = {} as const satisfies RouteTable
