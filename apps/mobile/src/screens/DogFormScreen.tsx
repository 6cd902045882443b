import SearchX from 'lucide-react-native/icons/search-x'
import { DogEditor } from '@/components/dogs/DogEditor'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import type { ScreenProps } from '@/navigation'

export function DogFormScreen({ route }: ScreenProps<'DogForm'>) {
  const dogId = route.params?.dogId
  const dogs = useMyDogs()
  const dog = dogs.data?.items.find(({ id }) => id === dogId)
  if (dog || !dogId) return <DogEditor key={dogId} dog={dog} />
  return (
    <Screen title="Edit dog">
      <QueryView query={dogs}>
        {() => (
          <EmptyState icon={SearchX} title="Not available" help="This is not one of your dogs." />
        )}
      </QueryView>
    </Screen>
  )
}
