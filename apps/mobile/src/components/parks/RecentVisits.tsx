import { TZDate } from '@date-fns/tz'
import type { PastVisit, Place } from '@romp/shared'
import { differenceInCalendarDays, format, parseISO } from 'date-fns'
import { Avatar, Button, Card, ListRow, QueryView, RowGroup, Section, Text } from '@/components/ui'
import { usePastVisits } from '@/hooks/api/parks'
import { useNow } from '@/hooks/use-now'
import { formatTime } from '@/lib/format'
import { useAppNavigation } from '@/navigation'

function whenWords({ day, arrivedAt, leftAt }: PastVisit, now: number, timeZone: string): string {
  const today = parseISO(format(new TZDate(now, timeZone), 'yyyy-MM-dd'))
  const date = ['Today', 'Yesterday'][differenceInCalendarDays(today, parseISO(day))]
  const clock = (time: string) => formatTime(time, timeZone)
  const times = arrivedAt && leftAt ? `, ${clock(arrivedAt)} – ${clock(leftAt)}` : ''
  return `${date ?? format(parseISO(day), 'EEE, MMM d')}${times}`
}

export function RecentVisits({ park }: { park: Place }) {
  const navigation = useAppNavigation()
  const visits = usePastVisits(park.id)
  const now = useNow()
  return (
    <Section title="Recent visits">
      <QueryView
        query={{ ...visits, data: visits.items }}
        isEmpty={(items) => items.length === 0}
        empty={
          <Card>
            <Text color="textSecondary">No visits to show from the last two weeks.</Text>
          </Card>
        }
      >
        {(items) => (
          <RowGroup>
            {items.map((visit) => (
              <ListRow
                key={`${visit.day} ${visit.dog.id}`}
                leading={<Avatar dog name={visit.dog.name} url={visit.dog.photoUrl} />}
                title={visit.dog.name}
                subtitle={whenWords(visit, now, park.timeZone)}
                onPress={() => navigation.navigate('DogProfile', { dogId: visit.dog.id })}
              />
            ))}
            {visits.hasNextPage && (
              <Button
                variant="ghost"
                label="Show earlier visits"
                busy={visits.isFetchingNextPage}
                onPress={() => void visits.fetchNextPage()}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}
