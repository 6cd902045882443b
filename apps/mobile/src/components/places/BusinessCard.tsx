import { metresBetween, type Place } from '@romp/shared'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { PointMap } from '@/components/map/PointMap'
import { Stack, Text } from '@/components/ui'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'
import { KIND_LABEL } from './words'

const MAP_HEIGHT = 180

/** A vet's or shop's name, how far it is, and where. */
export function BusinessCard({ place }: { place: Place }) {
  const { id, name, kind, lat, lng } = place
  const { point, fix } = useWhereabouts()
  const distance = `${formatDistance(metresBetween(point, place))} ${fix ? 'away' : 'from home'}`
  const icon = kind === 'vet' ? Stethoscope : ShoppingBag
  return (
    <>
      <Stack gap="xs">
        <Text variant="section" role="heading">
          {name}
        </Text>
        <Text color="textSecondary">
          {KIND_LABEL[kind]} · {distance}
        </Text>
      </Stack>
      <PointMap
        label={`Map of ${name}`}
        centre={place}
        points={[{ id, lat, lng, icon, label: name }]}
        height={MAP_HEIGHT}
      />
    </>
  )
}
