import type { Message } from '@romp/shared'
import fc from 'fast-check'
import { aMessage, aThread, KIM, ME, THREAD } from '../../test/chat-samples'
import { NOW } from '../../test/samples'
import { keepHistory, patchTranscript, type ThreadEvent, type Transcript } from './chat-sync'

const step = fc.tuple(fc.constantFrom('theirs', 'mine', 'edit', 'delete', 'read'), fc.nat(9))
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

/** A model of the server: each event, and what it would answer before the first and after each. */
function play(steps: Step[]) {
  let items: Message[] = []
  let version = 0
  let readSeq = 0
  const answer = (): Transcript => {
    const unread = items.filter((m) => m.senderId === KIM && m.seq > readSeq && !m.deletedAt)
    const state = { version, readSeq, unreadCount: unread.length, lastMessage: items[0] ?? null }
    return { items, nextCursor: null, thread: aThread(null, state) }
  }
  function act([kind, pick]: Step): ThreadEvent | undefined {
    if (kind === 'theirs' || kind === 'mine') {
      const senderId = kind === 'mine' ? ME : KIM
      const message = aMessage(items.length + 1, { senderId, version: ++version })
      items = [message, ...items]
      return { type: 'message', message }
    }
    const old = items[pick % items.length]
    if (!old || old.deletedAt) return undefined
    if (kind === 'read') {
      readSeq = Math.max(readSeq, old.seq)
      return { ...answer().thread, type: 'thread.read', threadId: THREAD }
    }
    const change = kind === 'edit' ? { body: `Edit ${version}` } : { body: null, deletedAt: NOW }
    const message = { ...old, ...change, version: ++version }
    items = items.map((each) => (each === old ? message : each))
    return { type: 'message.changed', message }
  }
  const first = answer()
  const moments = steps.flatMap((each) => {
    const event = act(each)
    return event ? [{ event, after: answer() }] : []
  })
  return { first, moments, last: answer() }
}

const shown = ({ items, thread }: Transcript) => ({ items, thread })
const SEEDED = { seed: 4, numRuns: 300 }

test('events in order, replayed over an answer from any moment, end equal to the server', () => {
  const property = fc.property(fc.array(step, { maxLength: 20 }), fc.nat(20), (steps, at) => {
    const { first, moments, last } = play(steps)
    const events = moments.map(({ event }) => event)
    const result = events.reduce(patchTranscript, moments[at]?.after ?? first)
    expect(result.behind).toBeFalsy()
    expect(shown(result)).toEqual(shown(last))
  })
  fc.assert(property, SEEDED)
})

test('shuffled and repeated events give each message once, in order, and right counts or `behind`', () => {
  const property = fc.property(
    fc.array(step, { maxLength: 12 }),
    fc.array(fc.nat()),
    (steps, picks) => {
      const { first, moments, last } = play(steps)
      const events = moments.map(({ event }) => event)
      const early = picks.flatMap((pick) => events[pick % events.length] ?? [])
      const result = [...early, ...events].reduce(patchTranscript, first)
      expect(result.items).toEqual(last.items)
      if (!result.behind) expect(result.thread).toEqual(last.thread)
    },
  )
  fc.assert(property, SEEDED)
})

test('a refresh keeps scrolled history only when nothing was missed', () => {
  const page = (seqs: number[], version: number, nextCursor: string | null): Transcript => ({
    items: seqs.map((seq) => aMessage(seq)),
    nextCursor,
    thread: aThread(null, { version }),
  })
  const held = page([3, 2, 1], 3, null)
  expect(keepHistory(page([3], 3, 'more'), held)).toEqual(held)
  expect(keepHistory(page([3], 4, 'more'), held)).toEqual(page([3], 4, 'more'))
})
