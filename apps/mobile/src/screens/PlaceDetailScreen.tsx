import { BusinessCard } from '@/components/places/BusinessCard'
import { PlaceFacts } from '@/components/places/PlaceFacts'
import { KIND_LABEL } from '@/components/places/words'
import { QueryView, Screen } from '@/components/ui'
import { usePlace } from '@/hooks/api/use-places'
import type { ScreenProps } from '@/navigation'

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const query = usePlace(route.params.placeId)
  return (
    <Screen title={query.data && KIND_LABEL[query.data.kind]}>
      <QueryView query={query}>
        {(place) => (
          <>
            <BusinessCard place={place} />
            <PlaceFacts place={place} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
