import type { Insights } from '@romp/shared'
import { scaleLinear } from 'd3'
import { format, parseISO } from 'date-fns'
import { View } from 'react-native'
import { Card, Row, Section, Stack, Text } from '@/components/ui'
import { plural } from '@/lib/format'
import { space, themedStyles } from '@/theme'

const TALLEST = 96
const SHORTEST = 2

interface Props {
  title: string
  weeks: Insights['weeks']
  measure: 'visits' | 'minutes'
  unit: string
}

const dayOf = (date: string) => format(parseISO(date), 'MMM d')

export function WeekChart({ title, weeks, measure, unit }: Props) {
  const styles = useStyles()
  const values = weeks.map((week) => week[measure])
  const heightOf = scaleLinear([0, Math.max(1, ...values)], [SHORTEST, TALLEST])
  const total = values.reduce((sum, value) => sum + value, 0)
  const spoken = weeks.map((week) => `Week of ${dayOf(week.start)}: ${plural(week[measure], unit)}`)
  return (
    <Section title={title}>
      <Card>
        <Stack gap="sm">
          <Text color="textSecondary" variant="small">
            <Text variant="section">{(values.at(-1) ?? 0).toLocaleString()}</Text> this week ·{' '}
            {total.toLocaleString()} in {weeks.length} weeks
          </Text>
          <View role="img" accessible aria-label={spoken.join('. ')} style={styles.bars}>
            {weeks.map(({ start, [measure]: value }) => (
              <View key={start} style={styles.column}>
                {value > 0 && (
                  <Text
                    variant="tab"
                    color="textSecondary"
                    center
                    allowFontScaling={false}
                    style={styles.value}
                  >
                    {value}
                  </Text>
                )}
                <View
                  style={[styles.bar, value === 0 && styles.empty, { height: heightOf(value) }]}
                />
              </View>
            ))}
          </View>
          <Row justify="space-between">
            <Text variant="caption" color="textSecondary">
              {weeks[0] && dayOf(weeks[0].start)}
            </Text>
            <Text variant="caption" color="textSecondary">
              This week
            </Text>
          </Row>
        </Stack>
      </Card>
    </Section>
  )
}

const useStyles = themedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { flex: 1, minWidth: 0 },
  value: { marginHorizontal: -space.sm, fontSize: 10 },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.primary },
  empty: { backgroundColor: colors.hairline },
}))
