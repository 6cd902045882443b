import type { DogStories } from '@romp/shared'
import { useState } from 'react'
import { Stage } from '@/components/media/Stage'
import { StoryPage } from './StoryPage'

/** Plays each dog's stories in turn, from the first dog's first unseen one. */
export function StoryViewer({ groups, onClose }: { groups: DogStories[]; onClose: () => void }) {
  const pages = groups.flatMap((group) => group.stories.map((story) => ({ group, story })))
  const [at, setAt] = useState(() =>
    Math.max(0, groups[0]?.stories.findIndex(({ seen }) => !seen) ?? 0),
  )
  const page = pages[at]
  return (
    <Stage label="Stories" onClose={onClose}>
      {page && (
        <StoryPage
          key={page.story.id}
          {...page}
          onBack={() => setAt(Math.max(0, at - 1))}
          onNext={() => (at + 1 < pages.length ? setAt(at + 1) : onClose())}
          onClose={onClose}
        />
      )}
    </Stage>
  )
}
