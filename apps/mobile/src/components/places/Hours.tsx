import { openState, type Place } from '@romp/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, ListRow, Text } from '@/components/ui'
import { useNow } from '@/hooks/use-now'
import { space } from '@/theme'
import { OpenNow } from './OpenNow'
import { dayHours, weekdayName } from './words'

interface Props {
  place: Pick<Place, 'hoursJson' | 'timeZone'>
  startsOpen: boolean
}

/** Open or closed, unfolding into the week from today. Hours that cannot be read show as written. */
export function Hours({ place, startsOpen }: Props) {
  const [isUnfolded, setUnfolded] = useState(startsOpen)
  const state = openState(place, useNow())
  const { text, week } = place.hoursJson ?? {}
  if (!state || !week) return <ListRow icon={Clock} title="Hours" subtitle={text ?? 'Not listed'} />

  return (
    <View>
      <ListRow
        icon={Clock}
        title="Hours"
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
        trailing={<Icon icon={isUnfolded ? ChevronUp : ChevronDown} color="textSecondary" />}
      >
        <OpenNow place={place} />
      </ListRow>
      {isUnfolded && (
        <View style={styles.week}>
          {week.map((_, inDays) => (
            <View key={inDays} accessible style={styles.day}>
              <Text variant="small" bold={inDays === 0}>
                {weekdayName(state.today + inDays)}
              </Text>
              <Text variant="small" bold={inDays === 0} style={styles.times}>
                {dayHours(week[(state.today + inDays) % 7])}
              </Text>
            </View>
          ))}
          <Text variant="caption" color="textSecondary">
            Local time. Holidays may differ.
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  week: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  day: { flexDirection: 'row', gap: space.md },
  times: { flex: 1, textAlign: 'right' },
})
