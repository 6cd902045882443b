import { useDogStories } from '@/hooks/api/stories'
import { StoryRow } from './StoryRow'

export function DogStories({ dogId, isMine }: { dogId: string; isMine: boolean }) {
  const { data } = useDogStories(dogId)
  return data && <StoryRow groups={[data]} ownDogs={isMine ? [data.dog] : []} />
}
