import type { ScreenTable, Tab } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type BookingParams = {
  ProviderDetail: { userId: string }
  MyBookings: undefined
  BookingStatus: { bookingId: string }
  ProviderMode: undefined
}

export const bookingScreens: ScreenTable<keyof BookingParams> = {
  ProviderDetail: { component: UnbuiltScreen, title: 'Provider', path: 'providers/:userId' },
  MyBookings: { component: UnbuiltScreen, title: 'My bookings', path: 'bookings' },
  BookingStatus: { component: UnbuiltScreen, title: 'Booking', path: 'bookings/:bookingId' },
  ProviderMode: { component: UnbuiltScreen, title: 'Provider mode', path: 'provider-mode' },
}

export const servicesTab: Tab = { component: UnbuiltScreen }
