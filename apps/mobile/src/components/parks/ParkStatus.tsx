import {
  compareWithUsual,
  metresBetween,
  openState,
  TREND_LABEL,
  trendOf,
  type Place,
} from '@romp/shared'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { View } from 'react-native'
import { Connection } from '@/components/map/Connection'
import { CountDisc } from '@/components/map/pins/CountDisc'
import { levelWords, type Reading } from '@/components/map/reading'
import { useStaleWords } from '@/components/map/use-stale-words'
import { OpenNow } from '@/components/places/OpenNow'
import { Badge, Card, Row, Skeleton, Stack, Text } from '@/components/ui'
import { useUsualWeek } from '@/hooks/api/parks'
import { useLiveArea } from '@/hooks/use-live-area'
import type { RosterState } from '@/hooks/use-live-roster'
import { useNow } from '@/hooks/use-now'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'
import { useParkHeat } from '@/store/heat'
import { timeAtPark } from './park-clock'
import { rosterSummary } from './words'

const USUAL_WORDS = {
  busier: 'Busier than usual',
  quieter: 'Quieter than usual',
  usual: 'About as usual',
}

interface Props {
  park: Place
  state: RosterState
}

/** The roster's count, or without one the map's last. */
function useReading({ park, state }: Props): Reading & { asOf: number | null } {
  const { lat, lng } = park
  // The area's snapshot is what knows the count of 15 minutes ago.
  const saved = useLiveArea({ west: lng, east: lng, south: lat, north: lat })
  const heat = useParkHeat(park.id)
  if (!state.roster) {
    const count = state.isOffline && heat?.count ? heat.count : null
    return { basis: 'stale', count, asOf: count === null ? null : saved.asOf }
  }
  const { count } = state.roster
  if (state.isStale) return { basis: 'stale', count, asOf: state.asOf }
  return { basis: 'live', count, trend: trendOf(count, heat?.earlier ?? count), asOf: null }
}

/** The answer at a glance: how busy, which way it is going, and whether that is live. */
export function ParkStatus({ park, state }: Props) {
  const reading = useReading({ park, state })
  const { basis, count, trend } = reading
  const { point } = useWhereabouts()
  const now = useNow()
  const age = useStaleWords(reading.asOf)
  const { weekday, hour } = timeAtPark(now, park.timeZone)
  const usual = useUsualWeek(park.id).data?.days?.[weekday]?.[hour]
  const against = basis === 'live' && count !== null && usual !== undefined
  const where = [formatDistance(metresBetween(point, park)), park.address || park.city]
  return (
    <>
      <Stack gap="xs">
        <Text variant="section" role="heading" aria-level={1}>
          {park.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {[...where, park.fenced && 'Fenced'].filter(Boolean).join(' · ')}
        </Text>
        {openState(park, now)?.isOpen === false && <OpenNow place={park} />}
      </Stack>
      <Card testID="park-status">
        <Row gap="md">
          <CountDisc kind="park" size={56} basis={basis} count={count} />
          <Stack grow gap="none" aria-live="polite">
            <Row wrap justify="space-between">
              {count === null && !state.isOffline && !state.error ? (
                <Skeleton width={96} height={24} />
              ) : (
                <Text variant="subsection">{levelWords(reading) || 'Not known'}</Text>
              )}
              <View role="status">
                <Connection
                  live={basis === 'live'}
                  offline={state.isOffline}
                  hadCounts={!!state.roster}
                  detail={age}
                />
              </View>
            </Row>
            {!!count && (
              <Text color="textSecondary">
                {rosterSummary({ count, items: state.roster?.items ?? [] })}
              </Text>
            )}
          </Stack>
        </Row>
        {(!!trend || against) && (
          <Row wrap>
            {!!trend && (
              <Badge
                label={TREND_LABEL[trend]}
                icon={trend === 'filling' ? TrendingUp : TrendingDown}
              />
            )}
            {against && <Badge label={USUAL_WORDS[compareWithUsual(count, usual)]} />}
          </Row>
        )}
      </Card>
    </>
  )
}
