import SearchX from 'lucide-react-native/icons/search-x'
import { DogRow } from '@/components/dogs/DogRow'
import { EmptyState, QueryView, RowGroup, Section } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { PersonRow } from './PersonRow'

export function SearchResults({ q }: { q: string }) {
  const results = useRoute('searchPeople', { query: { q } }, { keepPrevious: true })
  return (
    <QueryView
      query={results}
      isEmpty={({ dogs, people }) => dogs.length + people.length === 0}
      empty={
        <EmptyState
          icon={SearchX}
          title="Nobody found"
          help="Check the spelling, or try a breed."
        />
      }
    >
      {({ dogs, people }) => (
        <>
          {people.length > 0 && (
            <Section title="People">
              <RowGroup>
                {people.map((person) => (
                  <PersonRow key={person.id} person={person} />
                ))}
              </RowGroup>
            </Section>
          )}
          {dogs.length > 0 && (
            <Section title="Dogs">
              <RowGroup>
                {dogs.map((dog) => (
                  <DogRow key={dog.id} dog={dog} owner={dog.owner} />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </QueryView>
  )
}
