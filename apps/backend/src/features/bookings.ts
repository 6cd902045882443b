import { SECOND } from '@romp/shared'
import { bookingAdminEndpoints, bookingEndpoints, providerEndpoints } from '../routes/bookings'
import { cancelFutureBookings, releaseDog } from '../services/bookings/leaving'
import { applyDeadlines, makeDuePayments } from '../services/bookings/sweeps'
import type { Feature } from './feature'

export const bookingsFeature: Feature = {
  endpoints: [...providerEndpoints, ...bookingEndpoints, ...bookingAdminEndpoints],
  // Two sweeps, so that a slow payment service holds up no deadline.
  sweeps: [
    { name: 'booking deadlines', everyMs: 5 * SECOND, run: applyDeadlines },
    { name: 'booking payments', everyMs: 5 * SECOND, run: makeDuePayments },
  ],
  onAccountHidden: cancelFutureBookings,
  onDogDeleted: releaseDog,
}
