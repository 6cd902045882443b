import { boardRadiusKm, lastSeenPoint, lostDogLabel } from '@romp/shared'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import { StyleSheet, View } from 'react-native'
import { PointMap } from '@/components/map/PointMap'
import { EmptyState, PagedList, QueryView } from '@/components/ui'
import { invalidate, usePages } from '@/hooks/api'
import { useMe } from '@/hooks/api/account'
import { useNow } from '@/hooks/use-now'
import { useSocketEvent } from '@/hooks/use-socket'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { lookOfType } from './ReportBadge'
import { ReportCard } from './ReportCard'

export type BoardFilter = 'all' | 'lost' | 'found' | 'mine'

const PAGE_SIZE = 100

/** To about a kilometre, so that a drifting fix finds the board that was saved for offline. */
const coarse = (degrees: number) => Math.round(degrees * 100) / 100

export function Board({ filter, asMap }: { filter: BoardFilter; asMap: boolean }) {
  const navigation = useAppNavigation()
  const now = useNow()
  const { point } = useWhereabouts()
  const reach = formatDistance(boardRadiusKm(useMe().alertRadiusKm) * 1000)
  const isMine = filter === 'mine'
  const type = filter === 'lost' || filter === 'found' ? filter : undefined
  const query = { lat: coarse(point.lat), lng: coarse(point.lng), type, limit: PAGE_SIZE }
  const nearby = usePages(
    'listLostReports',
    { query },
    { persist: true, enabled: !isMine, staleTime: 0 },
  )
  const mine = usePages('listMyLostReports', {}, { persist: true, enabled: isMine })
  const reports = isMine ? mine : nearby
  useSocketEvent('notification', ({ notification }) => {
    if (notification.kind === 'lost_dog') void invalidate('listLostReports')
  })

  const empty = (
    <EmptyState
      icon={HeartHandshake}
      title={isMine ? 'You have made no reports' : `No ${type ?? 'lost or found'} dogs nearby`}
      help={
        isMine
          ? 'If you lose or find a dog, report it here.'
          : `Reports from within ${reach} show here.`
      }
    />
  )

  if (asMap) {
    const points = (reports.items ?? []).map((report) => ({
      ...lastSeenPoint(report),
      ...lookOfType(report.type),
      id: report.id,
      label: `${lookOfType(report.type).label}: ${lostDogLabel(report)}`,
      onPress: () => navigation.navigate('LostReport', { reportId: report.id }),
    }))
    return (
      <QueryView query={reports} empty={empty} isEmpty={() => points.length === 0}>
        {() => <PointMap label="Map of lost and found dogs" centre={point} points={points} />}
      </QueryView>
    )
  }
  return (
    <PagedList
      query={reports}
      empty={empty}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ReportCard report={item} from={point} now={now} />
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingBottom: space.md } })
