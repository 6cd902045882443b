import { lastSeenPoint, lostDogLabel, metresBetween, type LostReport } from '@romp/shared'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { PointMap } from '@/components/map/PointMap'
import { PhotoViewer } from '@/components/media'
import { Pager } from '@/components/media/Pager'
import {
  Avatar,
  ListRow,
  Picture,
  RowGroup,
  Section,
  Stack,
  Text,
  Touchable,
} from '@/components/ui'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDate, formatDistance, formatTime } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { radius } from '@/theme'
import { lookOfType, ReportBadge } from './ReportBadge'

export function ReportDetails({ report }: { report: LostReport }) {
  const navigation = useAppNavigation()
  const { point } = useWhereabouts()
  const [enlarged, setEnlarged] = useState<number | null>(null)
  const { poster, photos, lastSeenAt } = report
  const place = lastSeenPoint(report)
  const seen = report.type === 'lost' ? 'Last seen' : 'Found'
  const closes = report.state === 'open' ? ` · closes ${formatDate(report.closesAt)}` : ''

  return (
    <>
      <Pager
        key={photos.join()}
        items={photos}
        style={styles.photos}
        renderItem={(url, { index }) => (
          <Touchable
            wide
            aria-label={`Enlarge photo ${index + 1}`}
            style={styles.fill}
            onPress={() => setEnlarged(index)}
          >
            <Picture url={url} alt="" style={StyleSheet.absoluteFill} />
          </Touchable>
        )}
      />
      <PhotoViewer urls={photos} index={enlarged} onClose={() => setEnlarged(null)} />
      <Stack gap="sm">
        <ReportBadge report={report} />
        <Text variant="section">{lostDogLabel(report)}</Text>
        <Text selectable>{report.description}</Text>
      </Stack>
      <Section title={seen}>
        <Text color="textSecondary">
          {formatDate(lastSeenAt)} at {formatTime(lastSeenAt)} ·{' '}
          {formatDistance(metresBetween(point, place))} from you
        </Text>
        <PointMap
          label={`${seen} here`}
          height={200}
          centre={place}
          points={[{ ...place, ...lookOfType(report.type), id: report.id, label: seen }]}
        />
      </Section>
      <RowGroup>
        <ListRow
          leading={<Avatar name={poster.displayName} url={poster.avatarUrl} />}
          title={poster.displayName}
          subtitle={`Posted ${formatDate(report.createdAt)}${closes}`}
          onPress={() => navigation.navigate('UserProfile', { userId: poster.id })}
        />
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  photos: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.lg, overflow: 'hidden' },
  fill: { flex: 1 },
})
