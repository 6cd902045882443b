import { accountRoutes } from '../accounts'
import { adminRoutes } from '../admin'
import { assistantRoutes } from '../assistant'
import { bookingRoutes } from '../bookings'
import { chatRoutes } from '../chat'
import { dogRoutes } from '../dogs'
import { mapRoutes } from '../map'
import { mediaRoutes } from '../media'
import { notificationRoutes } from '../notifications'
import { parkRoutes } from '../parks'
import { peopleRoutes } from '../people'
import { placeRoutes } from '../places'
import { postRoutes } from '../posts'
import { premiumRoutes } from '../premium'
import { reportRoutes } from '../reports'
import { rescueRoutes } from '../rescue'
import type { Answered, Sent } from './route'
import { serverRoutes } from './server'

/** Every HTTP route, by name. */
export const routes = {
  ...serverRoutes,
  ...accountRoutes,
  ...dogRoutes,
  ...peopleRoutes,
  ...notificationRoutes,
  ...mediaRoutes,
  ...placeRoutes,
  ...mapRoutes,
  ...parkRoutes,
  ...chatRoutes,
  ...postRoutes,
  ...reportRoutes,
  ...bookingRoutes,
  ...rescueRoutes,
  ...assistantRoutes,
  ...premiumRoutes,
  ...adminRoutes,
}

export type Routes = typeof routes
export type RouteName = keyof Routes
export type Input<Name extends RouteName> = Sent<Routes[Name]>
export type Answer<Name extends RouteName> = Answered<Routes[Name]>
