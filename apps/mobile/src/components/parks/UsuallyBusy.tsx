import { dogCountLabel, type Place } from '@romp/shared'
import { range } from 'd3'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { View } from 'react-native'
import { colorOf } from '@/components/map/heat/scale'
import { formatHour, formatWeekday } from '@/components/map/sheet/usual-time'
import { Card, IconButton, QueryView, Row, Section, Skeleton, Stack, Text } from '@/components/ui'
import { useUsualWeek } from '@/hooks/api/parks'
import { useNow } from '@/hooks/use-now'
import { radius, themedStyles } from '@/theme'
import { timeAtPark } from './park-clock'

const HOURS = range(24)
const LABELLED = [0, 6, 12, 18]
const HEIGHT = 88
/** The top of the chart is never below Busy, so that a quiet park's bars stay low. */
const LEAST_TOP = 5

interface ChartProps {
  days: number[][]
  timeZone: string
  liveCount: number | null
}

function peakWords(hours: number[]): string {
  const most = Math.max(...hours)
  if (most === 0) return 'Few visits on this day'
  const dogs = dogCountLabel(Math.max(1, Math.round(most)))
  return `Busiest around ${formatHour(hours.indexOf(most))}, about ${dogs}`
}

function Chart({ days, timeZone, liveCount }: ChartProps) {
  const styles = useStyles()
  const here = timeAtPark(useNow(), timeZone)
  const [daysAhead, setDaysAhead] = useState(0)
  const weekday = (here.weekday + daysAhead) % 7
  const hours = days[weekday] ?? []
  const live = daysAhead === 0 ? liveCount : null
  const top = Math.max(LEAST_TOP, live ?? 0, ...days.flat())
  const heightOf = (dogs: number) => Math.max(3, (HEIGHT * dogs) / top)
  const spoken = hours.flatMap((dogs, hour) =>
    dogs >= 0.5 ? `${formatHour(hour)}, ${dogCountLabel(Math.round(dogs))}` : [],
  )
  return (
    <>
      <Row gap="none">
        <Stack grow gap="none" aria-live="polite">
          <Text bold>{daysAhead === 0 ? 'Today' : formatWeekday(weekday, 'long')}</Text>
          <Text variant="small" color="textSecondary">
            {peakWords(hours)}
          </Text>
        </Stack>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => setDaysAhead((daysAhead + 6) % 7)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next day"
          onPress={() => setDaysAhead((daysAhead + 1) % 7)}
        />
      </Row>
      <View accessible role="img" aria-label={`Usual dogs by hour. ${spoken.join('; ')}`}>
        <View style={styles.bars}>
          {HOURS.map((hour) => {
            const dogs = hours[hour] ?? 0
            return (
              <View key={hour} style={styles.slot}>
                <View
                  style={[
                    styles.bar,
                    dogs > 0 && { backgroundColor: colorOf(dogs) },
                    { height: heightOf(dogs) },
                  ]}
                />
                {live !== null && hour === here.hour && (
                  <View style={[styles.now, styles.outline, { height: heightOf(live) }]} />
                )}
              </View>
            )
          })}
        </View>
        <Row gap="none">
          {LABELLED.map((hour) => (
            <Text key={hour} variant="caption" color="textSecondary" style={styles.tick}>
              {formatHour(hour)}
            </Text>
          ))}
        </Row>
      </View>
      {live !== null && (
        <Row gap="xs">
          <View style={[styles.key, styles.outline]} />
          <Text variant="caption" color="textSecondary">
            Now: {dogCountLabel(live)}, usually {Math.round(hours[here.hour] ?? 0)}
          </Text>
        </Row>
      )}
    </>
  )
}

export function UsuallyBusy({ park, liveCount }: { park: Place; liveCount: number | null }) {
  return (
    <Section title="Usually busy">
      <Card>
        <QueryView query={useUsualWeek(park.id)} skeleton={<Skeleton height={HEIGHT} />}>
          {({ days, timeZone }) =>
            days ? (
              <Chart days={days} timeZone={timeZone} liveCount={liveCount} />
            ) : (
              <Text color="textSecondary">
                Too few visits to say yet. A chart appears once several owners have checked in here
                over a week or more.
              </Text>
            )
          }
        </QueryView>
      </Card>
    </Section>
  )
}

const useStyles = themedStyles((colors) => ({
  bars: { height: HEIGHT, flexDirection: 'row', gap: 2, marginBottom: 4 },
  slot: { flex: 1, justifyContent: 'flex-end' },
  bar: { borderRadius: 3, backgroundColor: colors.hairline },
  outline: { borderWidth: 2, borderColor: colors.text, borderRadius: radius.sm / 2 },
  now: { position: 'absolute', bottom: 0, left: -1, right: -1 },
  key: { width: 10, height: 12 },
  tick: { flex: 1 },
}))
