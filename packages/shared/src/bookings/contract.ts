import type { RouteTable } from '../contract/route'
import { bookingAdminRoutes } from './routes/admin'
import { bookingLifeRoutes } from './routes/bookings'
import { providerRoutes } from './routes/providers'

export { bookingAdminRoutes, bookingLifeRoutes, providerRoutes }

export const bookingRoutes = {
  ...providerRoutes,
  ...bookingLifeRoutes,
  ...bookingAdminRoutes,
} as const satisfies RouteTable
