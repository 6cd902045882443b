import type { Thread } from '@romp/shared'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { ActiveNow } from '@/components/chat/ActiveNow'
import { ThreadRow } from '@/components/chat/ThreadRow'
import { EmptyState, PagedList, Screen } from '@/components/ui'
import { useInbox } from '@/hooks/api/threads'
import { useNow } from '@/hooks/use-now'
import { useAppNavigation } from '@/navigation'

const idOf = ({ id }: Thread) => id

export function InboxScreen() {
  const navigation = useAppNavigation()
  const now = useNow()
  return (
    <Screen scroll={false}>
      <PagedList
        query={useInbox()}
        keyExtractor={idOf}
        renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
        ListHeaderComponent={ActiveNow}
        empty={
          <EmptyState
            icon={MessageCircle}
            title="No messages yet"
            help="Write to a friend, a sitter or a trainer from their profile."
            action={{ label: 'Find people', onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  )
}
