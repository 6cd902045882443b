import { Section } from '@/components/ui'
import { useDogStories } from '@/hooks/api/stories'
import { StoryRow } from './StoryRow'

export function DogStories({ dogId, isMine }: { dogId: string; isMine: boolean }) {
  const { data } = useDogStories(dogId)
  if (!data || (data.stories.length === 0 && !isMine)) return null
  return (
    <Section title="Stories">
      <StoryRow groups={[data]} ownDogs={isMine ? [data.dog] : []} />
    </Section>
  )
}
