import { audience, id, placeSummary, type Audience, type CheckIn } from '@romp/shared'
import { z } from 'zod'

/** What an owner can do about being at a park. */
export const visitStep = z.discriminatedUnion('step', [
  z.object({
    step: z.literal('check in'),
    place: placeSummary,
    dogIds: z.array(id),
    audience,
    /** "Still here". */
    renews: z.boolean(),
  }),
  z.object({ step: z.literal('leave'), refs: z.array(id) }),
  z.object({ step: z.literal('change audience'), dogIds: z.array(id), audience }),
])

export type VisitStep = z.output<typeof visitStep>

export interface Visit {
  place: { id: string; name: string }
  dogIds: string[]
  audience: Audience
  /** What to name when leaving: check-in ids, and the client ids of those not yet sent. */
  refs: string[]
  /** The first of its dogs' deadlines. Null while a check-in waits to be sent. */
  endsAt: number | null
}

type Stay = Omit<Visit, 'dogIds' | 'refs'> & { dogId: string; ref: string }

function take(stays: Stay[], { id: ref, payload }: { id: string; payload: VisitStep }): Stay[] {
  if (payload.step === 'leave') return stays.filter((stay) => !payload.refs.includes(stay.ref))
  const { dogIds, audience } = payload
  if (payload.step === 'change audience') {
    return stays.map((stay) => (dogIds.includes(stay.dogId) ? { ...stay, audience } : stay))
  }
  const begun = dogIds.map((dogId) => ({
    dogId,
    ref,
    place: payload.place,
    audience,
    endsAt: null,
  }))
  return [...stays.filter((stay) => !dogIds.includes(stay.dogId)), ...begun]
}

/** Where an owner's dogs are: what the server has, with the unsent steps played on top. */
export function visitsOf(
  checkIns: CheckIn[],
  unsent: { id: string; payload: VisitStep }[],
  now: number,
): Visit[] {
  const known = checkIns
    .map((checkIn) => ({ ...checkIn, ref: checkIn.id, endsAt: Date.parse(checkIn.endsAt) }))
    .filter(({ endsAt }) => endsAt > now)
  const visits = new Map<string, Visit>()
  for (const { place, dogId, ref, audience, endsAt } of unsent.reduce<Stay[]>(take, known)) {
    // Dogs shown to different audiences are separate visits, so that neither is misreported.
    const key = `${place.id} ${audience}`
    const visit = visits.get(key) ?? { place, audience, endsAt, dogIds: [], refs: [] }
    visit.dogIds.push(dogId)
    if (!visit.refs.includes(ref)) visit.refs.push(ref)
    visit.endsAt = endsAt && visit.endsAt && Math.min(endsAt, visit.endsAt)
    visits.set(key, visit)
  }
  return [...visits.values()]
}
