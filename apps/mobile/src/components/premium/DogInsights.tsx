import { INSIGHT_WEEKS, type Dog, type Insights } from '@romp/shared'
import Trees from 'lucide-react-native/icons/trees'
import { View } from 'react-native'
import { EmptyState, ListRow, QueryView, RowGroup, Section, Skeleton, Text } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { plural } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { radius, space, themedStyles } from '@/theme'
import { WeekChart } from './WeekChart'

function TopParks({ parks }: Pick<Insights, 'parks'>) {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const most = Math.max(...parks.map(({ visits }) => visits))
  return (
    <Section title="Most-visited parks">
      <RowGroup>
        {parks.map(({ id, name, visits, minutes }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${plural(visits, 'visit')} · ${plural(minutes, 'minute')}`}
            onPress={() => navigation.navigate('ParkDetail', { placeId: id })}
          >
            <View style={[styles.bar, { width: `${(100 * visits) / most}%` }]} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  )
}

export function DogInsights({ dog }: { dog: Dog }) {
  const navigation = useAppNavigation()
  const insights = useRoute(
    'getInsights',
    { params: { id: dog.id } },
    { persist: true, staleTime: 0 },
  )
  return (
    <QueryView
      query={insights}
      skeleton={<Skeleton height={200} />}
      isEmpty={({ parks }) => parks.length === 0}
      empty={
        <EmptyState
          icon={Trees}
          title="No park visits yet"
          help={`Check ${dog.name} in at a park, and the last ${INSIGHT_WEEKS} weeks add up here.`}
          action={{
            label: 'Find a park',
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      }
    >
      {({ weeks, parks }) => (
        <>
          <WeekChart title="Weekly visits" weeks={weeks} measure="visits" unit="visit" />
          <WeekChart title="Minutes at parks" weeks={weeks} measure="minutes" unit="minute" />
          <TopParks parks={parks} />
          <Text variant="small" color="textSecondary">
            Counted from check-ins. One that you do not end counts as 90 minutes.
          </Text>
        </>
      )}
    </QueryView>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: {
    height: 8,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}))
