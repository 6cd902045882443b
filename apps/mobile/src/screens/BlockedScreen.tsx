import Ban from 'lucide-react-native/icons/ban'
import { Avatar, Button, EmptyState, ListRow, PagedList, Screen } from '@/components/ui'
import { usePages } from '@/hooks/api'
import { useUnblock } from '@/hooks/api/people'

export function BlockedScreen() {
  const blocked = usePages('listBlocked')
  const unblock = useUnblock()
  return (
    <Screen scroll={false}>
      <PagedList
        query={blocked}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, displayName, avatarUrl } }) => (
          <ListRow
            leading={<Avatar name={displayName} url={avatarUrl} />}
            title={displayName}
            action={
              <Button
                compact
                variant="outline"
                label="Unblock"
                aria-label={`Unblock ${displayName}`}
                busy={unblock.isPending && unblock.variables.params.userId === id}
                onPress={() => unblock.mutate({ params: { userId: id } })}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            help="To block someone, open the menu on their profile."
          />
        }
      />
    </Screen>
  )
}
