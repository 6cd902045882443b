import { DogProfileView } from '@/components/dogs/DogProfileView'
import { ProfileMenu } from '@/components/people/ProfileMenu'
import { ProfileSkeleton } from '@/components/people/ProfileSkeleton'
import { QueryView, Screen } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useDog } from '@/hooks/api/people'
import type { ScreenProps } from '@/navigation'

export function DogProfileScreen({ route }: ScreenProps<'DogProfile'>) {
  const query = useDog(route.params.dogId)
  const dog = query.data
  const isMine = useMe().id === dog?.ownerId
  return (
    <Screen
      actions={
        dog &&
        !isMine && (
          <ProfileMenu
            name={dog.name}
            target={{ targetType: 'dog', targetId: dog.id }}
            person={dog.owner}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(shown) => <DogProfileView dog={shown} isMine={isMine} />}
      </QueryView>
    </Screen>
  )
}
