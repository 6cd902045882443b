import { toWorld } from '@romp/shared'
import { range, sum } from 'd3'
import { useMemo } from 'react'
import { View } from 'react-native'
import { Notice, Row, Stack, Text, Touchable } from '@/components/ui'
import { lightHaptic } from '@/services/haptics'
import { radius, space, themedStyles } from '@/theme'
import type { UsualTime } from '../use-map-counts'
import type { MapModel } from '../use-map-model'
import { inView } from '../view'
import { HourInput } from './HourInput'
import { formatHour, formatWeekday } from './usual-time'

const HOURS = range(24)
const TICKS = [0, 6, 12, 18]
const TALLEST = 40

/** Chooses the weekday and hour, over bars of the dogs that are usual in view at each hour. */
export function TimeSlider({ map, time }: { map: MapModel; time: UsualTime }) {
  const styles = useStyles()
  const { view, setUsualTime } = map
  const parks = map.usual.data?.items
  const totals = useMemo(() => {
    const seen = parks?.filter((park) => inView(view, toWorld(park))) ?? []
    return HOURS.map((hour) => sum(seen, (park) => park.hours[hour]))
  }, [parks, view])
  const most = Math.max(1, ...totals)

  function chooseHour(hour: number) {
    if (hour === time.hour) return
    lightHaptic()
    setUsualTime({ ...time, hour })
  }

  if (map.usual.isError && !parks) {
    const retry = { label: 'Retry', onPress: () => void map.usual.refetch() }
    return (
      <Stack padding="lg">
        <Notice tone="warning" text="The usual week did not load." action={retry} />
      </Stack>
    )
  }
  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {range(7).map((weekday) => {
          const chosen = weekday === time.weekday
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-checked={chosen}
              aria-label={formatWeekday(weekday, 'long')}
              onPress={() => setUsualTime({ ...time, weekday })}
              style={styles.day}
            >
              <View style={[styles.dayFace, chosen && styles.chosen]}>
                <Text
                  variant="small"
                  bold
                  center
                  color={chosen ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </View>
      <View style={styles.slider}>
        <View style={styles.bars}>
          {totals.map((total, hour) => (
            <View key={hour} style={styles.slot}>
              <View
                style={[
                  styles.bar,
                  { height: 3 + (total / most) * TALLEST },
                  hour === time.hour && styles.chosen,
                ]}
              />
              {hour === time.hour && <View style={styles.thumb} />}
            </View>
          ))}
        </View>
        <Row aria-hidden gap="none">
          {TICKS.map((hour) => (
            <Text key={hour} variant="caption" color="textSecondary" style={styles.tick}>
              {formatHour(hour)}
            </Text>
          ))}
        </Row>
        <HourInput hour={time.hour} text={formatHour(time.hour)} onChange={chooseHour} />
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  panel: { paddingBottom: space.sm },
  days: { flexDirection: 'row', paddingHorizontal: 6 },
  day: { flex: 1, alignItems: 'center' },
  dayFace: { minWidth: 42, paddingVertical: 5, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.primary },
  slider: { marginHorizontal: space.lg, gap: space.md },
  bars: { height: TALLEST + 3, flexDirection: 'row', gap: 3 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.secondary },
  thumb: {
    position: 'absolute',
    bottom: -11,
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  tick: { flex: 1 },
}))
