import CalendarX from 'lucide-react-native/icons/calendar-x'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { BookingForm } from '@/components/bookings/BookingForm'
import { offersOf } from '@/components/providers/offers'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { NEEDS_CONNECTION } from '@/hooks/api/bookings'
import { useMyDogs } from '@/hooks/api/dogs'
import { useProvider } from '@/hooks/api/providers'
import type { ScreenProps } from '@/navigation'

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const provider = useProvider(route.params.userId)
  const dogs = useMyDogs()
  const offers = provider.data ? offersOf(provider.data) : []
  const firstOffer = offers.find(({ key }) => key === route.params.offer) ?? offers[0]

  if (provider.data && firstOffer && dogs.data?.items.length) {
    return (
      <BookingForm
        provider={provider.data}
        offers={offers}
        firstOffer={firstOffer}
        dogs={dogs.data.items}
      />
    )
  }
  const noDog = (
    <EmptyState
      icon={PawPrint}
      title="Add your dog first"
      help="A booking is for one of your dogs."
      action={{ label: 'Add a dog', onPress: () => navigation.navigate('DogForm', {}) }}
    />
  )
  const noOffer = (
    <EmptyState icon={CalendarX} title="Nothing to book" help="This provider has set no prices." />
  )
  return (
    <Screen offline={NEEDS_CONNECTION}>
      <QueryView query={provider}>
        {() => (
          <QueryView query={dogs} empty={noDog}>
            {() => noOffer}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  )
}
