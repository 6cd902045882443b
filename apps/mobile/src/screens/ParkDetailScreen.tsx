import Camera from 'lucide-react-native/icons/camera'
import { useMemo } from 'react'
import { FavouriteButton } from '@/components/parks/FavouriteButton'
import { ParkActions } from '@/components/parks/ParkActions'
import { ParkAlerts } from '@/components/parks/ParkAlerts'
import { ParkStatus } from '@/components/parks/ParkStatus'
import { RecentVisits } from '@/components/parks/RecentVisits'
import { UsuallyBusy } from '@/components/parks/UsuallyBusy'
import { WhoIsHere } from '@/components/parks/WhoIsHere'
import { PlaceFacts } from '@/components/places/PlaceFacts'
import { ParkPosts } from '@/components/posts/ParkPosts'
import { IconButton, QueryView, Screen, Section } from '@/components/ui'
import { usePlace } from '@/hooks/api/use-places'
import { useLiveRoster } from '@/hooks/use-live-roster'
import type { ScreenProps } from '@/navigation'

export function ParkDetailScreen({ route, navigation }: ScreenProps<'ParkDetail'>) {
  const { placeId } = route.params
  const place = usePlace(placeId)
  const state = useLiveRoster(placeId)
  const liveCount = state.isStale ? null : (state.roster?.count ?? null)
  const actions = useMemo(
    () => (
      <>
        <IconButton
          icon={Camera}
          label="Post a visit here"
          onPress={() => navigation.navigate('Compose', { placeId })}
        />
        <FavouriteButton placeId={placeId} />
      </>
    ),
    [navigation, placeId],
  )
  return (
    <Screen actions={actions} footer={place.data && <ParkActions park={place.data} />}>
      <QueryView query={place}>
        {(park) => (
          <>
            <ParkStatus park={park} state={state} />
            <WhoIsHere state={state} />
            <UsuallyBusy park={park} liveCount={liveCount} />
            <ParkAlerts placeId={placeId} liveCount={liveCount} />
            <ParkPosts placeId={placeId} />
            <RecentVisits park={park} />
            <Section title="About this park">
              <PlaceFacts place={park} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
