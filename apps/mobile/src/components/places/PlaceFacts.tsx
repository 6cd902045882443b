import type { Place } from '@romp/shared'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Droplets from 'lucide-react-native/icons/droplets'
import Fence from 'lucide-react-native/icons/fence'
import MapPin from 'lucide-react-native/icons/map-pin'
import Star from 'lucide-react-native/icons/star'
import { ListRow, RowGroup } from '@/components/ui'
import { Hours } from './Hours'
import { addressOf } from './words'

/** What is known of a place. A fact that nobody has given is left out, never shown as a no. */
export function PlaceFacts({ place }: { place: Place }) {
  const { kind, hoursJson, rating, fenced, water, claimed } = place
  const isBusiness = kind !== 'park'
  return (
    <RowGroup>
      <ListRow icon={MapPin} title="Address" subtitle={addressOf(place) || 'Not listed'} />
      {(isBusiness || hoursJson !== null) && <Hours place={place} startsOpen={isBusiness} />}
      {fenced !== null && <ListRow icon={Fence} title={fenced ? 'Fenced' : 'Not fully fenced'} />}
      {water !== null && (
        <ListRow icon={Droplets} title={water ? 'Drinking water' : 'No drinking water'} />
      )}
      {rating !== null && <ListRow icon={Star} title={`Rated ${rating.toFixed(1)} out of 5`} />}
      {claimed && (
        <ListRow
          icon={BadgeCheck}
          title="Claimed"
          subtitle="The business has claimed this listing."
        />
      )}
    </RowGroup>
  )
}
