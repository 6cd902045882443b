import { SIZE_LABEL, type Audience, type OwnDog, type Place } from '@romp/shared'
import Dog from 'lucide-react-native/icons/dog'
import { useState } from 'react'
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Sheet,
  toast,
} from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useMyDogs } from '@/hooks/api/dogs'
import { checkIn, postWasHere } from '@/hooks/api/visits'
import { useAppNavigation } from '@/navigation'
import { AudiencePicker } from './AudiencePicker'
import { useFarFromParkQuestion } from './use-far-from-park-question'

interface Props {
  park: Place
  /** Dogs that are checked in here already. */
  present: string[]
  onClose: () => void
}

const allLabel = ([first, ...rest]: OwnDog[]) =>
  `Check in ${rest.length === 0 ? first?.name : rest.length === 1 ? 'both' : `all ${rest.length + 1}`}`

/** The second tap: one button for all the dogs, and one beside each when there are several. */
export function CheckInSheet({ park, present, onClose }: Props) {
  const navigation = useAppNavigation()
  const myDogs = useMyDogs()
  const askIfFar = useFarFromParkQuestion()
  const [audience, setAudience] = useState<Audience | null>(useMe().audience)
  const [unanswered, setUnanswered] = useState(false)
  const dogs = myDogs.data?.items.filter(({ id }) => !present.includes(id)) ?? []

  function arrive(chosen: OwnDog[]) {
    if (!audience) return setUnanswered(true)
    const arrival = { place: park, dogIds: chosen.map(({ id }) => id), audience }
    askIfFar(park, (status) => {
      onClose()
      if (status === 'here_now') return checkIn(arrival)
      postWasHere(arrival)
      toast('Posted as "Was here"')
    })
  }

  function addDog() {
    onClose()
    navigation.navigate('DogForm', {})
  }

  return (
    <Sheet
      visible
      title={`Check in at ${park.name}`}
      onClose={onClose}
      footer={dogs.length > 0 && <Button label={allLabel(dogs)} onPress={() => arrive(dogs)} />}
    >
      <QueryView
        query={myDogs}
        empty={
          <EmptyState
            icon={Dog}
            title="Add your dog first"
            help="A check-in is your dog's, so that others know who to expect."
            action={{ label: 'Add a dog', onPress: addDog }}
          />
        }
      >
        {() => (
          <>
            <AudiencePicker
              value={audience}
              onChange={setAudience}
              error={unanswered && !audience ? 'Choose who can see you' : undefined}
            />
            <RowGroup>
              {dogs.map((dog) => (
                <ListRow
                  key={dog.id}
                  leading={<Avatar dog name={dog.name} url={dog.photoUrl} />}
                  title={dog.name}
                  subtitle={[dog.breed, dog.size && SIZE_LABEL[dog.size]]
                    .filter(Boolean)
                    .join(' · ')}
                  action={
                    dogs.length > 1 && (
                      <Button
                        compact
                        variant="tinted"
                        label="Check in"
                        aria-label={`Check in ${dog.name}`}
                        onPress={() => arrive([dog])}
                      />
                    )
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
