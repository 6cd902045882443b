import type { Dog, Person } from '@romp/shared'
import { Avatar, ListRow } from '@/components/ui'
import { formatDogAge } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { serverNow } from '@/services/clock'

export const breedAndAge = ({ breed, birthDate }: Dog) =>
  birthDate ? `${breed} · ${formatDogAge(birthDate, serverNow())}` : breed

export function DogRow({ dog, owner }: { dog: Dog; owner?: Person }) {
  const navigation = useAppNavigation()
  return (
    <ListRow
      leading={<Avatar dog name={dog.name} url={dog.photoUrl} size={owner ? 40 : 48} />}
      title={dog.name}
      subtitle={owner ? `${dog.breed} · with ${owner.displayName}` : breedAndAge(dog)}
      onPress={() => navigation.push('DogProfile', { dogId: dog.id })}
    />
  )
}
