import Users from 'lucide-react-native/icons/users'
import { PersonRow } from '@/components/people/PersonRow'
import { EmptyState, PagedList, Screen } from '@/components/ui'
import { usePages } from '@/hooks/api'
import type { ScreenProps } from '@/navigation'

export function FollowersScreen({ route }: ScreenProps<'Followers'>) {
  const followers = usePages('listFollowers', { params: route.params })
  return (
    <Screen scroll={false}>
      <PagedList
        query={followers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow person={item} />}
        empty={
          <EmptyState
            icon={Users}
            title="No followers yet"
            help="Followers see new posts on their Home."
          />
        }
      />
    </Screen>
  )
}
