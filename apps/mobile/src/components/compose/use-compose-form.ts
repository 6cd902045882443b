import { useEffect, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useFarFromParkQuestion } from '@/components/parks/use-far-from-park-question'
import { useDiscardGuard, useSchemaForm } from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { useMe } from '@/hooks/api/account'
import { useMyDogs } from '@/hooks/api/dogs'
import { postDraft, postWrites, type PostDraft } from '@/hooks/api/posts'
import type { PostParams } from '@/navigation/screens/posts'
import { lightHaptic } from '@/services/haptics'
import { keepFile } from '@/services/media'
import { outbox } from '@/store/outbox'
import { useSuggestedParks } from './use-suggested-parks'

/** The server has defaults for these two. A person is asked, since both say where they are. */
const composeSchema = postDraft
  .refine(({ park, visitStatus }) => !park || visitStatus, {
    path: ['visitStatus'],
    message: 'Choose a status, or “No park”',
  })
  .refine(({ park, audience }) => !park || audience, {
    path: ['audience'],
    message: 'Choose who can see the park',
  })

const BLANK = { caption: '', media: [], park: null, placeId: null, visitStatus: null }

/** The park that Compose was opened for, or else the nearest. */
function useFirstPark(id = '') {
  const named = useRoute('getPlace', { params: { id } }, { enabled: !!id, persist: true })
  const nearest = useSuggestedParks()
  return id ? named.data : nearest.data?.items[0]
}

export function useComposeForm(params: PostParams['Compose'] = {}, onPosted: () => void) {
  const { audience } = useMe()
  const dogs = useMyDogs().data?.items
  const [failed] = useState(() => postWrites.list().find(({ id }) => id === params.draftId))
  const initial = failed?.payload ?? { ...BLANK, dogId: params.dogId ?? null, audience }

  const askIfFar = useFarFromParkQuestion()
  const [posting, setPosting] = useState(false)

  async function post(draft: PostDraft) {
    setPosting(true)
    const media = await Promise.all(draft.media.map(keepFile))
    postWrites.add({ ...draft, media })
    if (failed) outbox.discard(failed.id)
    lightHaptic()
    allowLeaving()
    onPosted()
  }

  const form = useSchemaForm(composeSchema, initial, (draft) => {
    if (draft.visitStatus !== 'here_now' || !draft.park) return post(draft)
    askIfFar(draft.park, (visitStatus) => void post({ ...draft, visitStatus }))
  })
  const { control, getValues, setValue, clearErrors } = form
  const [caption, media = [], park] = useWatch({ control, name: ['caption', 'media', 'park'] })
  const allowLeaving = useDiscardGuard(
    caption !== initial.caption || media.length !== initial.media.length,
  )

  // A suggestion fills the park only until its owner has made a choice of their own.
  const parkChosen = useRef(!!failed)
  function choosePark(chosen: PostDraft['park']) {
    parkChosen.current = true
    setValue('park', chosen)
    setValue('placeId', chosen?.id ?? null)
    if (!chosen) setValue('visitStatus', null)
    clearErrors(['placeId', 'visitStatus', 'audience', 'caption'])
  }
  const suggested = useFirstPark(params.placeId)
  useEffect(() => {
    const isSettled = parkChosen.current || (getValues('park') && getValues('visitStatus'))
    if (!suggested || isSettled) return
    setValue('park', suggested)
    setValue('placeId', suggested.id)
  }, [suggested, setValue, getValues])

  const onlyDogId = !failed && dogs?.length === 1 ? dogs[0]?.id : undefined
  useEffect(() => {
    if (onlyDogId) setValue('dogId', onlyDogId)
  }, [onlyDogId, setValue])

  return {
    ...form,
    busy: form.busy || posting,
    dogs,
    park,
    choosePark,
    captionLength: caption?.length ?? 0,
  }
}

export type ComposeForm = ReturnType<typeof useComposeForm>
