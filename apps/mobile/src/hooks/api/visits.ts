import { SECOND, type Answer, type Audience, type CheckIn } from '@romp/shared'
import { toast, toastError } from '@/components/ui/overlays'
import { useNow } from '@/hooks/use-now'
import { hasCode } from '@/services/api-error'
import { lightHaptic } from '@/services/haptics'
import { request } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { defineWrite } from '@/store/outbox'
import { visitsOf, visitStep, type Visit, type VisitStep } from '@/store/visit-steps'
import type { Attempt } from '@/store/write-queue'
import { invalidate, keyOf } from './keys'
import { useRoute } from './route'

type Step<Name> = Extract<VisitStep, { step: Name }>
export type Arrival = Pick<Step<'check in'>, 'place' | 'dogIds' | 'audience'>

const MINE = keyOf('listMyCheckIns')

const myCheckIns = () => queryClient.getQueryData<Answer<'listMyCheckIns'>>(MINE)?.items ?? []

/** Puts a step's result in the cache before the step leaves the queue, so that nothing flickers. */
async function remember(change: (items: CheckIn[]) => CheckIn[]) {
  await queryClient.cancelQueries({ queryKey: MINE })
  queryClient.setQueryData(MINE, { items: change(myCheckIns()), nextCursor: null })
  void invalidate('listMyCheckIns', 'getMe')
}

const wasHerePosts = defineWrite({
  kind: 'was here',
  payload: visitStep.options[0],
  lane: () => 'visit',
  async send({ place, dogIds, audience }, { clientId, signal }) {
    const visit = { placeId: place.id, dogId: dogIds[0], visitStatus: 'was_here' as const }
    await request('addPost', { body: { ...visit, clientId, audience, caption: '' } }, { signal })
    void invalidate('getFeed')
  },
  onRefused: toastError,
})

export function postWasHere(arrival: Arrival) {
  wasHerePosts.add({ ...arrival, step: 'check in', renews: false })
}

function giveUp(step: Step<'check in'>) {
  if (step.renews)
    return toast(`Your check-in at ${step.place.name} ran out while you were offline.`)
  postWasHere(step)
  toast(`Your check-in at ${step.place.name} waited for a signal, so it went up as "Was here".`)
}

/** What the owner decided while this waited counts: a narrower audience, or having left. */
function withLaterSteps(step: Step<'check in'>, clientId: string) {
  const all = steps.list()
  const later = all.slice(all.findIndex(({ id }) => id === clientId) + 1).map((s) => s.payload)
  const change = later.findLast(
    (next) => next.step === 'change audience' && next.dogIds.some((id) => step.dogIds.includes(id)),
  )
  return {
    latest: change?.step === 'change audience' ? { ...step, audience: change.audience } : step,
    hasLeft: later.some((next) => next.step === 'leave' && next.refs.includes(clientId)),
  }
}

async function sendCheckIn(step: Step<'check in'>, attempt: Attempt<VisitStep>) {
  const { clientId, createdAt, signal } = attempt
  const { latest, hasLeft } = withLaterSteps(step, clientId)
  if (hasLeft) return undefined
  const { place, dogIds, audience } = latest
  const madeAt = new Date(createdAt).toISOString()
  try {
    const body = { clientId, placeId: place.id, dogIds, audience, madeAt }
    const { items } = await request('checkIn', { body }, { signal })
    const open = items.filter(({ endedAt }) => endedAt === null)
    await remember((known) => [...known.filter(({ dogId }) => !dogIds.includes(dogId)), ...open])
  } catch (error) {
    if (!hasCode(error, 'conflict') || error.context.reason !== 'too_late') throw error
    giveUp(latest)
  }
}

async function sendLeave({ refs }: Step<'leave'>, { signal }: Attempt<VisitStep>) {
  for (const id of refs) {
    await request('leave', { params: { id } }, { signal }).catch((error: unknown) => {
      // That check-in never reached the server.
      if (!hasCode(error, 'not_found')) throw error
    })
  }
  const { items } = await request('listMyCheckIns', {}, { signal })
  await remember(() => items)
}

async function sendAudience(step: Step<'change audience'>, { signal }: Attempt<VisitStep>) {
  const { dogIds, audience } = step
  const isChanged = ({ dogId }: CheckIn) => dogIds.includes(dogId)
  for (const { id } of myCheckIns().filter(isChanged)) {
    await request('changeAudience', { params: { id }, body: { audience } }, { signal })
  }
  await remember((known) => known.map((each) => (isChanged(each) ? { ...each, audience } : each)))
}

function send(step: VisitStep, attempt: Attempt<VisitStep>): Promise<void> {
  if (step.step === 'check in') return sendCheckIn(step, attempt)
  return step.step === 'leave' ? sendLeave(step, attempt) : sendAudience(step, attempt)
}

const steps = defineWrite({
  kind: 'visit',
  payload: visitStep,
  lane: () => 'visit',
  send,
  onRefused: toastError,
})

export function checkIn({ place: { id, name }, dogIds, audience }: Arrival, renews = false) {
  lightHaptic()
  steps.add({ step: 'check in', place: { id, name }, dogIds, audience, renews })
}

export const stillHere = (visit: Visit) => checkIn(visit, true)

export function leave({ refs, dogIds }: Visit) {
  // An unsent renewal stands in front of the check-in that the server still has.
  const sent = myCheckIns().filter(({ dogId }) => dogIds.includes(dogId))
  const waiting = steps
    .list()
    .filter(({ payload }) => payload.step === 'check in')
    .filter(
      ({ payload }) => 'dogIds' in payload && payload.dogIds.every((id) => dogIds.includes(id)),
    )
  const all = [...refs, ...[...sent, ...waiting].map(({ id }) => id)]
  steps.add({ step: 'leave', refs: [...new Set(all)] })
}

export function changeAudience({ dogIds }: Visit, audience: Audience) {
  steps.add({ step: 'change audience', dogIds, audience })
}

/** Where your dogs are checked in, with what still waits for a connection. */
export function useMyVisits() {
  const checkIns = useRoute('listMyCheckIns', {}, { persist: true }).data?.items ?? []
  const unsent = steps.useUnsent()
  const now = useNow(checkIns.length > 0 ? 5 * SECOND : undefined)
  return { visits: visitsOf(checkIns, unsent, now), now }
}
