import { View } from 'react-native'
import { useMyVisits } from '@/hooks/api/visits'
import { useAppNavigation } from '@/navigation'
import { space, themedStyles } from '@/theme'
import { VisitRow } from './VisitRow'

/** Stands above the tab bar while a dog is checked in, so that nobody stays listed by mistake. */
export function VisitBar() {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { visits, now } = useMyVisits()
  return visits.map((visit) => (
    <View key={visit.dogIds[0]} testID="visit-bar" style={styles.bar}>
      <VisitRow
        visit={visit}
        now={now}
        title={`At ${visit.place.name}`}
        onOpenPark={() => navigation.navigate('ParkDetail', { placeId: visit.place.id })}
      />
    </View>
  ))
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.tint,
  },
}))
