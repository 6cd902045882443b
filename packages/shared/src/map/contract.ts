import type { RouteTable } from '../contract/route'

export const mapRoutes = {} as const satisfies RouteTable
