import { z } from 'zod'
import type { RouteTable } from '../contract/route'

/** The `url` that `POST /media` answered with. */
export const uploadUrl = z.string().max(500)

export const mediaRoutes = {} as const satisfies RouteTable
