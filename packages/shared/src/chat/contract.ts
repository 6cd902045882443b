import type { RouteTable } from '../contract/route'

export const chatRoutes = {} as const satisfies RouteTable

export const chatFrames = [] as const
export const chatEvents = [] as const
