import { SIZE_LABEL, TEMPERAMENT_LABEL, type DogProfile } from '@romp/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import { PersonRow } from '@/components/people/PersonRow'
import { ProfileHeading } from '@/components/people/ProfileHeading'
import { DogPosts } from '@/components/posts/DogPosts'
import { MissingDogButton } from '@/components/rescue/MissingDogButton'
import { Badge, Button, Card, RowGroup, Text } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { useAppNavigation } from '@/navigation'
import { breedAndAge } from './DogRow'

const TEMPERAMENT_TONE = {
  friendly: 'success',
  needs_space: 'warning',
  in_training: 'neutral',
} as const

export function DogProfileView({ dog, isMine }: { dog: DogProfile; isMine: boolean }) {
  const navigation = useAppNavigation()
  const { id: dogId, size, temperament } = dog
  const notes = useMyDogs().data?.items.find(({ id }) => id === dogId)?.notes
  return (
    <>
      <ProfileHeading
        target={{ targetType: 'dog', targetId: dogId }}
        known={dog}
        name={dog.name}
        photoUrl={dog.photoUrl}
        about={breedAndAge(dog)}
        isMine={isMine}
        badges={
          <>
            {size && <Badge label={SIZE_LABEL[size]} />}
            {temperament && (
              <Badge label={TEMPERAMENT_LABEL[temperament]} tone={TEMPERAMENT_TONE[temperament]} />
            )}
          </>
        }
        action={
          isMine && (
            <Button
              variant="outline"
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate('DogForm', { dogId })}
            />
          )
        }
      />
      {isMine ? (
        <MissingDogButton dog={dog} />
      ) : (
        <RowGroup>
          <PersonRow person={dog.owner} subtitle="Owner" />
        </RowGroup>
      )}
      {!!notes && (
        <Card>
          <Text variant="small" bold color="textSecondary">
            Your private notes
          </Text>
          <Text>{notes}</Text>
        </Card>
      )}
      <DogPosts dogId={dogId} />
    </>
  )
}
