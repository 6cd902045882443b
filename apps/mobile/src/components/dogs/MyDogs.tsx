import { MAX_DOGS } from '@romp/shared'
import Plus from 'lucide-react-native/icons/plus'
import { ListRow, QueryView, RowGroup, Section, SkeletonRows } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { useAppNavigation } from '@/navigation'
import { DogRow } from './DogRow'

export function MyDogs() {
  const navigation = useAppNavigation()
  return (
    <Section title="Your dogs">
      <QueryView query={useMyDogs()} skeleton={<SkeletonRows count={1} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((dog) => (
              <DogRow key={dog.id} dog={dog} />
            ))}
            {items.length < MAX_DOGS && (
              <ListRow
                icon={Plus}
                title="Add a dog"
                subtitle={items.length === 0 ? 'You need one to check in at a park.' : null}
                onPress={() => navigation.navigate('DogForm')}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}
