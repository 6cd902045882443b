import { bookingGroup, type BookingGroup } from '@romp/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState } from 'react'
import { BookingCard } from '@/components/bookings/BookingCard'
import { CardList } from '@/components/bookings/CardList'
import { PaymentsNote } from '@/components/bookings/PaymentsNote'
import { ChipGroup, EmptyState, Screen } from '@/components/ui'
import { useBookingCounts, useBookings } from '@/hooks/api/bookings'
import type { ScreenProps } from '@/navigation'

const LABELS: Record<BookingGroup, string> = {
  pending: 'Pending',
  upcoming: 'Upcoming',
  past: 'Past',
  cancelled: 'Cancelled',
}

export function MyBookingsScreen({ navigation }: ScreenProps<'MyBookings'>) {
  const counts = useBookingCounts()
  const [chosen, setChosen] = useState<BookingGroup>()
  const firstFilled = (['upcoming', 'pending', 'past'] as const).find((each) => counts?.[each])
  const group = chosen ?? firstFilled ?? 'upcoming'
  const options = bookingGroup.options.map((value) => ({
    value,
    label: counts?.[value] ? `${LABELS[value]} (${counts[value]})` : LABELS[value],
  }))
  const findSomeone = () => navigation.navigate('Tabs', { screen: 'Services' }, { pop: true })
  return (
    <Screen scroll={false}>
      <CardList
        query={useBookings(group)}
        header={
          <>
            <ChipGroup
              label="State"
              hideLabel
              options={options}
              value={group}
              onChange={setChosen}
            />
            <PaymentsNote />
          </>
        }
        keyOf={({ id }) => id}
        renderCard={(booking) => <BookingCard booking={booking} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={`No ${group} bookings`}
            help="Book a walk, a stay or a lesson."
            action={{ label: 'Find a sitter or trainer', onPress: findSomeone }}
          />
        }
      />
    </Screen>
  )
}
