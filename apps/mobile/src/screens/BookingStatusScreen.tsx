import { BookingDetails } from '@/components/bookings/BookingDetails'
import { QueryView, Screen } from '@/components/ui'
import { useBooking } from '@/hooks/api/bookings'
import type { ScreenProps } from '@/navigation'

export function BookingStatusScreen({ route }: ScreenProps<'BookingStatus'>) {
  return (
    <Screen>
      <QueryView query={useBooking(route.params.bookingId)}>
        {(booking) => <BookingDetails key={booking.id} booking={booking} />}
      </QueryView>
    </Screen>
  )
}
