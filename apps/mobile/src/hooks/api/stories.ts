import type { DogStories, Story } from '@romp/shared'
import { z } from 'zod'
import { request } from '@/services/http'
import { outgoingFile, sendWithFiles } from '@/services/media'
import { defineWrite } from '@/store/outbox'
import { invalidate, updateAnswers } from './keys'
import { useRoute } from './route'

export const useStories = () => useRoute('listStories', {}, { persist: true })

export const useDogStories = (id: string) => useRoute('getDogStories', { params: { id } })

function changeStories(dogId: string, change: (stories: Story[]) => Story[]) {
  const ofDog = (group: DogStories) =>
    group.dog.id === dogId ? { ...group, stories: change(group.stories) } : group
  updateAnswers('getDogStories', { params: { id: dogId } }, ofDog)
  updateAnswers('listStories', {}, (list) => ({ ...list, items: list.items.map(ofDog) }))
}

export const storyWrites = defineWrite({
  kind: 'story',
  payload: z.object({ dogId: z.string(), media: z.array(outgoingFile).length(1) }),
  lane: () => 'stories',
  async send(draft, attempt) {
    const { clientId, signal } = attempt
    await sendWithFiles(draft, attempt, ([media = '']) =>
      request('addStory', { body: { clientId, dogId: draft.dogId, media } }, { signal }),
    )
    await invalidate('getDogStories', 'listStories')
  },
})

const seenWrites = defineWrite({
  kind: 'story-seen',
  payload: z.object({ id: z.string() }),
  lane: () => 'stories-seen',
  // The story has expired or been deleted, and nothing is left to mark.
  onRefused: () => undefined,
  send: (params, { signal }) => request('seeStory', { params }, { signal }),
})

export function markSeen({ id, dogId, seen }: Story) {
  if (seen) return
  seenWrites.add({ id })
  changeStories(dogId, (stories) =>
    stories.map((story) => (story.id === id ? { ...story, seen: true } : story)),
  )
}

export async function deleteStory({ id, dogId }: Story) {
  await request('deleteStory', { params: { id } })
  changeStories(dogId, (stories) => stories.filter((story) => story.id !== id))
}
