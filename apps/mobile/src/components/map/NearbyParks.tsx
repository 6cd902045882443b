import { metresBetween, toWorld, type Pin, type Point } from '@romp/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useMemo } from 'react'
import {
  Button,
  Card,
  ListRow,
  QueryView,
  RowGroup,
  Section,
  SkeletonRows,
  Text,
} from '@/components/ui'
import { useNearestParks } from '@/hooks/api/map'
import { useLiveArea } from '@/hooks/use-live-area'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { useAppNavigation } from '@/navigation'
import { useHeatStore } from '@/store/heat'
import { readingOf, type CountSource } from './counts'
import { isNearby } from './framing'
import { PlaceRow } from './PlaceRow'
import { useStaleWords } from './use-stale-words'
import { useOpenPlace } from './use-open-place'
import { areaAround, poseToFit } from './view'

const SHOWN = 3
const BOX = { width: 100, height: 100 }

/** Home's nearest parks, with their live levels. */
export function NearbyParks() {
  const navigation = useAppNavigation()
  const { point } = useWhereabouts()
  const query = useNearestParks(point)
  const parks = useMemo(
    () => query.data?.items.filter((park) => isNearby(point, park)).slice(0, SHOWN),
    [query.data, point],
  )
  const openMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })

  return (
    <Section
      title="Parks near you"
      action={<Button compact variant="ghost" label="See map" onPress={openMap} />}
    >
      <QueryView
        query={{ ...query, data: parks }}
        isEmpty={(parks) => parks.length === 0}
        skeleton={
          <Card flush>
            <SkeletonRows count={SHOWN} />
          </Card>
        }
        empty={
          <Card flush>
            <ListRow
              icon={Plus}
              title="Add a park"
              subtitle="There are none near you on the map yet."
              onPress={() => navigation.navigate('AddPark')}
            />
          </Card>
        }
      >
        {(parks) => <LiveRows parks={parks} from={point} />}
      </QueryView>
    </Section>
  )
}

function LiveRows({ parks: pins, from }: { parks: Pin[]; from: Point }) {
  const open = useOpenPlace()
  const area = useMemo(() => areaAround({ ...BOX, ...poseToFit(pins.map(toWorld), BOX) }), [pins])
  const { stale, asOf, complete } = useLiveArea(area)
  const age = useStaleWords(asOf)
  const { parks } = useHeatStore()
  const basis = stale ? 'stale' : 'live'
  const counts: CountSource = { basis, parks, area, complete, filtered: false }
  return (
    <>
      <RowGroup>
        {pins.map((pin) => (
          <PlaceRow
            key={pin.id}
            pin={pin}
            metres={metresBetween(from, pin)}
            {...readingOf(counts, pin)}
            onPress={open}
          />
        ))}
      </RowGroup>
      {stale && !!age && (
        <Text variant="caption" color="textSecondary">
          Counts {age}
        </Text>
      )}
    </>
  )
}
