import {
  lastSeenPoint,
  lostDogLabel,
  metresBetween,
  thumbUrlOf,
  type LostReport,
  type Point,
} from '@romp/shared'
import { StyleSheet } from 'react-native'
import { Card, Picture, Row, Stack, Text } from '@/components/ui'
import { formatAgo, formatDistance } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { radius } from '@/theme'
import { ReportBadge } from './ReportBadge'

interface Props {
  report: LostReport
  from: Point
  now: number
}

export function ReportCard({ report, from, now }: Props) {
  const navigation = useAppNavigation()
  const [photo] = report.photos
  const distance = formatDistance(metresBetween(from, lastSeenPoint(report)))
  return (
    <Card onPress={() => navigation.navigate('LostReport', { reportId: report.id })}>
      <Row gap="md" align="flex-start">
        {!!photo && <Picture url={thumbUrlOf(photo)} alt="" style={styles.photo} />}
        <Stack grow gap="xs">
          <ReportBadge report={report} />
          <Text bold numberOfLines={1}>
            {lostDogLabel(report)}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {report.description}
          </Text>
          <Text variant="small" color="textSecondary">
            {distance} away · {formatAgo(report.lastSeenAt, now)}
          </Text>
        </Stack>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ photo: { width: 96, height: 112, borderRadius: radius.md } })
