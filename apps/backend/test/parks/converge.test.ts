import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  audience,
  CHECK_IN_MS,
  hasGap,
  MINUTE,
  NO_ROSTER,
  receiveRosterEvent,
  type Audience,
  type Roster,
  type RosterEvent,
  type ServerEvent,
} from '@romp/shared'
import { walker, type Walker } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const NAMES = ['Ann', 'Bob', 'Cyd']
const people = await Promise.all(NAMES.map((name) => walker(server, name, `${name}'s dog`)))

const who = fc.constantFrom(...people.keys())
const anyAudience = fc.constantFrom(...audience.options)
const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('check in'),
      who,
      park: fc.nat(1),
      audience: anyAudience,
    }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('leave'), who }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('reshare'), who, audience: anyAudience }) },
  {
    weight: 1,
    arbitrary: fc.record({ do: fc.constant('wait'), minutes: fc.constantFrom(45, 90) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom('follow', 'befriend', 'unfollow'),
      who,
      other: who,
    }),
  },
  { weight: 2, arbitrary: fc.record({ do: fc.constantFrom('block', 'unblock'), who, other: who }) },
)
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never

const fate = fc.constantFrom('deliver', 'deliver', 'drop', 'repeat', 'delay')
type Fate = typeof fate extends fc.Arbitrary<infer Value> ? Value : never

/** The rules, written out plainly and apart from the server's SQL. */
class Truth {
  readonly visits = new Map<
    Walker,
    { id: string; placeId: string; audience: Audience; endsAt: number }
  >()
  readonly follows = new Set<string>()
  readonly blocks = new Set<string>()

  sees(viewer: Walker, owner: Walker, shownTo: Audience) {
    const [there, back] = [`${viewer.id}>${owner.id}`, `${owner.id}>${viewer.id}`]
    if (viewer === owner) return true
    if (this.blocks.has(there) || this.blocks.has(back) || shownTo === 'anonymous') return false
    return shownTo === 'everyone' || (this.follows.has(there) && this.follows.has(back))
  }

  at(placeId: string, viewer: Walker) {
    const here = [...this.visits].filter(([, visit]) => visit.placeId === placeId)
    const shown = here.filter(([owner, visit]) => this.sees(viewer, owner, visit.audience))
    return { count: here.length, dogs: shown.map(([owner]) => owner.dog.id).sort() }
  }
}

async function act(step: Action, truth: Truth, parks: string[]): Promise<void> {
  if (step.do === 'wait') {
    await server.pass(step.minutes * MINUTE)
    const now = server.clock.now().getTime()
    for (const [owner, { endsAt }] of truth.visits) if (endsAt <= now) truth.visits.delete(owner)
    return
  }
  const me = people[step.who]!
  const visit = truth.visits.get(me)
  if (step.do === 'check in') {
    const { id, placeId } = await me.checkIn(parks[step.park]!, step.audience)
    const endsAt = server.clock.now().getTime() + CHECK_IN_MS
    truth.visits.set(me, { id, placeId, audience: step.audience, endsAt })
  } else if (step.do === 'leave') {
    if (visit) await me.leave(visit)
    truth.visits.delete(me)
  } else if (step.do === 'reshare') {
    if (!visit) return
    await me.call('changeAudience', { params: visit, body: { audience: step.audience } })
    visit.audience = step.audience
  } else if (step.who !== step.other) await tie(step.do, me, people[step.other]!, truth)
}

async function tie(change: string, me: Walker, other: Walker, truth: Truth): Promise<void> {
  const [there, back] = [`${me.id}>${other.id}`, `${other.id}>${me.id}`]
  const target = { params: { targetType: 'dog', targetId: other.dog.id } } as const
  if (change === 'befriend') {
    await tie('follow', me, other, truth)
    await tie('follow', other, me, truth)
  } else if (change === 'follow' && truth.sees(me, other, 'everyone')) {
    await me.call('follow', target)
    truth.follows.add(there)
  } else if (change === 'unfollow') {
    await me.call('unfollow', target)
    truth.follows.delete(there)
  } else if (change === 'block') {
    await me.call('block', { params: { userId: other.id } })
    truth.blocks.add(there)
    for (const follow of [there, back]) truth.follows.delete(follow)
  } else if (change === 'unblock') {
    await me.call('unblock', { params: { userId: other.id } })
    truth.blocks.delete(there)
  }
}

const summary = ({ count, items }: Roster) => ({
  count,
  dogs: items.map(({ dog }) => dog.id).sort(),
})

const isOf =
  (placeId: string) =>
  (event: ServerEvent): event is RosterEvent =>
    'placeId' in event && event.placeId === placeId

/** Snapshots keep their order, as they do on one socket. Changes are lost, repeated and held back. */
function mangle(frames: RosterEvent[][], fates: Fate[]) {
  const late: RosterEvent[][] = []
  let lostSinceSnapshot = false
  const onTime = frames.flatMap((frame, index) => {
    const isSnapshot = frame[0]?.type === 'roster'
    const what = isSnapshot ? 'deliver' : fates[index % fates.length]
    lostSinceSnapshot = what === 'drop' || (lostSinceSnapshot && !isSnapshot)
    if (what === 'delay' || what === 'repeat') late.unshift(frame)
    return what === 'drop' || what === 'delay' ? [] : [frame]
  })
  return { events: [...onTime, ...late].flat(), lostSinceSnapshot }
}

async function play(steps: Action[], fates: Fate[]) {
  const truth = new Truth()
  const parks = [(await server.addPlace()).id, (await server.addPlace()).id]
  const sockets = await Promise.all(people.map((person) => person.connect()))
  for (const socket of sockets) {
    for (const placeId of parks) socket.send({ type: 'watch', placeId })
    await socket.settle()
  }

  try {
    for (const step of steps) {
      const heard = sockets.map(({ frames }) => frames.length)
      await act(step, truth, parks)
      for (const [index, viewer] of people.entries()) {
        const socket = sockets[index]!
        const answers = await Promise.all(parks.map((placeId) => viewer.roster(placeId)))
        expect(answers.map(summary)).toEqual(parks.map((placeId) => truth.at(placeId, viewer)))
        for (const [at, { version }] of answers.entries()) {
          const isLatest = (heat: RosterEvent) =>
            heat.placeId === parks[at] && heat.version === version
          if (version > 0 && !socket.all('heat').some(isLatest)) await socket.next('heat', isLatest)
        }
        await socket.settle()

        const told = JSON.stringify([socket.frames.slice(heard[index]), answers])
        for (const owner of people.filter((person) => person !== viewer)) {
          const visit = truth.visits.get(owner)
          if (visit && truth.sees(viewer, owner, visit.audience)) continue
          for (const secret of [owner.id, owner.dog.id, owner.displayName]) {
            expect(told).not.toContain(secret)
          }
        }
      }
    }

    for (const [index, viewer] of people.entries()) {
      for (const placeId of parks) {
        const frames = sockets[index]!.frames.map((frame) => frame.filter(isOf(placeId)))
        const { events, lostSinceSnapshot } = mangle(
          frames.filter(({ length }) => length),
          fates,
        )
        let copy = events.reduce(receiveRosterEvent, NO_ROSTER)
        const fresh = await viewer.roster(placeId)
        // A client takes a snapshot when it sees a gap, and every 60 s in case the last change was lost.
        if (lostSinceSnapshot)
          copy = receiveRosterEvent(copy, { type: 'roster', placeId, ...fresh })
        expect(hasGap(copy)).toBe(false)
        expect(copy.roster!.version).toBe(fresh.version)
        expect(summary(copy.roster!)).toEqual(truth.at(placeId, viewer))
      }
    }
  } finally {
    await Promise.all(sockets.map((socket) => socket.close()))
    for (const [me, visit] of truth.visits) await me.leave(visit)
    for (const me of people) {
      for (const other of people.filter((person) => person !== me)) {
        for (const change of ['unfollow', 'unblock']) await tie(change, me, other, truth)
      }
    }
  }
}

it('leaves every client equal to the database, and names nobody outside their audience', async () => {
  const steps = fc.array(action, { minLength: 10, maxLength: 16 })
  const fates = fc.array(fate, { minLength: 3, maxLength: 11 })
  await fc.assert(fc.asyncProperty(steps, fates, play), {
    seed: 90,
    numRuns: 8,
    endOnFailure: true,
  })
}, 180_000)
