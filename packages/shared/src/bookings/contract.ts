import type { RouteTable } from '../contract/route'

export const bookingRoutes = {} as const satisfies RouteTable
