import { useMyDogs } from '@/hooks/api/dogs'
import { useStories } from '@/hooks/api/stories'
import { StoryRow } from './StoryRow'

export function StoriesBar() {
  return (
    <StoryRow groups={useStories().data?.items ?? []} ownDogs={useMyDogs().data?.items ?? []} />
  )
}
