import type { Person } from '@romp/shared'
import { Avatar, ListRow } from '@/components/ui'
import { useAppNavigation } from '@/navigation'

export function PersonRow({ person, subtitle }: { person: Person; subtitle?: string }) {
  const navigation = useAppNavigation()
  return (
    <ListRow
      leading={<Avatar name={person.displayName} url={person.avatarUrl} />}
      title={person.displayName}
      subtitle={subtitle}
      onPress={() => navigation.push('UserProfile', { userId: person.id })}
    />
  )
}
