import { BookingScreen } from '@/screens/BookingScreen'
import { BookingStatusScreen } from '@/screens/BookingStatusScreen'
import { MyBookingsScreen } from '@/screens/MyBookingsScreen'
import { ProviderDetailScreen } from '@/screens/ProviderDetailScreen'
import { ProviderEditorScreen } from '@/screens/ProviderEditorScreen'
import { ProviderModeScreen } from '@/screens/ProviderModeScreen'
import { ServicesScreen } from '@/screens/ServicesScreen'
import type { ScreenTable, Tab } from '../types'

export type BookingParams = {
  ProviderDetail: { userId: string }
  /** `offer` is the key of the service or package to start on. */
  Booking: { userId: string; offer?: string }
  MyBookings: undefined
  BookingStatus: { bookingId: string }
  ProviderMode: undefined
  ProviderEditor: undefined
}

export const bookingScreens: ScreenTable<keyof BookingParams> = {
  ProviderDetail: { component: ProviderDetailScreen, title: 'Provider', path: 'providers/:userId' },
  Booking: { component: BookingScreen, title: 'Book', path: 'providers/:userId/book' },
  MyBookings: { component: MyBookingsScreen, title: 'My bookings', path: 'bookings' },
  BookingStatus: { component: BookingStatusScreen, title: 'Booking', path: 'bookings/:bookingId' },
  ProviderMode: { component: ProviderModeScreen, title: 'Provider mode', path: 'provider-mode' },
  ProviderEditor: {
    component: ProviderEditorScreen,
    title: 'Provider profile',
    path: 'provider-mode/edit',
  },
}

export const servicesTab: Tab = { component: ServicesScreen }
