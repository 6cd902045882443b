import {
  emergencyAdvice,
  findEmergency,
  LONGEST_ANSWER_WAIT_MS,
  SECOND,
  VETS_SHOWN,
  vetsWithinReach,
  type QuestionInput,
} from '@romp/shared'
import { useMutation } from '@tanstack/react-query'
import { v4 as uuid } from 'uuid'
import { invalidate, usePages, useRoute, useWrite } from '@/hooks/api'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { request } from '@/services/http'

export type Conversation = ReturnType<typeof useConversation>

export function useConversation(dogId: string | undefined) {
  const { point, fix } = useWhereabouts()
  const history = usePages('listAssistantMessages', { query: { dogId } }, { persist: true })
  // Saved ahead of need, for an emergency with no signal.
  const vets = useRoute(
    'listPlaces',
    { query: { kind: 'vet', limit: VETS_SHOWN } },
    { persist: true },
  )
  const asking = useMutation({
    mutationFn: (body: QuestionInput) =>
      request('askAssistant', { body }, { timeoutMs: LONGEST_ANSWER_WAIT_MS + 5 * SECOND }),
    // Not awaited: the answer must be known before the history lists it, or it would show twice.
    onSettled: () => void invalidate('listAssistantMessages', 'getQuestionAllowance'),
  })
  const clearing = useWrite('clearAssistantMessages', {
    onSuccess: () => asking.reset(),
    invalidates: ['listAssistantMessages'],
  })

  const question = asking.variables?.dogId === dogId ? asking.variables : undefined
  const isListed = history.items?.some(({ id }) => id === asking.data?.id)
  const emergency = question && findEmergency(question.text)
  return {
    history,
    busy: asking.isPending,
    clear: () => clearing.mutate({ query: { dogId } }),
    /** The latest question, until the history holds it. Emergency advice does not wait for the server. */
    latest:
      question && !isListed
        ? {
            text: question.text,
            answer:
              asking.data ??
              (emergency && {
                source: 'emergency' as const,
                text: emergencyAdvice(emergency),
                vets: vetsWithinReach(point, vets.data?.items ?? []),
              }),
            error: asking.error,
            retry: () => asking.mutate(question),
          }
        : null,
    ask(text: string) {
      const near = fix && findEmergency(text) ? { lat: fix.lat, lng: fix.lng } : undefined
      asking.mutate({ clientId: uuid(), dogId, text, near })
    },
  }
}
