import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND, type ProducedEvent } from '@romp/shared'
import type { Context } from '../context'
import { loadCircles, type Circle, type Contact } from '../services/presence/contacts'
import { ContactGraph } from './contact-graph'
import type { Hub } from './hub'
import { encodeEvent, frameOf } from './tell'

const LOAD_BATCH = 100

/** Someone whose first socket has just opened takes a snapshot. Anyone else is told of a new link. */
type Cause = 'arrival' | 'change'

const presenceOf = ({ id, lastActiveAt }: Contact): ProducedEvent => ({
  type: 'presence',
  userId: id,
  lastActiveAt,
})

/**
 * Passes pings and typing to the contacts who have a socket on this node, without a query.
 *
 * It keeps the links that have an end here. Whatever may have changed a person's links puts that
 * person in doubt until the database has been asked again. Nothing passes to or from someone in
 * doubt, so a block or a hiding holds from its commit, and the pings held back follow the answer.
 * One query runs at a time, so that an old answer cannot undo a newer one.
 */
export class PresenceRelay {
  private readonly graph = new ContactGraph()
  private readonly waiting = new Map<string, Cause>()
  private readonly loading = new Map<string, Cause>()
  private readonly pingedMeanwhile = new Set<string>()
  private settling: Promise<void> | undefined
  private stopped = false

  constructor(
    private readonly ctx: Context,
    private readonly hub: Pick<Hub, 'socketsOf'>,
  ) {}

  isHere(userId: string): boolean {
    return this.hub.socketsOf(userId).size > 0
  }

  doubt(userId: string, cause: Cause): void {
    const changed = [cause, this.waiting.get(userId), this.loading.get(userId)].includes('change')
    this.waiting.set(userId, changed ? 'change' : 'arrival')
    this.settling ??= this.settleDoubts()
  }

  /** Drops the links that only this person's sockets needed. */
  noteLeft(userId: string): void {
    if (this.isHere(userId)) return
    const contactIds = this.graph.of(userId).map(({ id }) => id)
    const needed = contactIds.filter((id) => this.isHere(id))
    this.graph.set(userId, needed)
  }

  relayPing(userId: string, at: number): void {
    if (this.settling) this.pingedMeanwhile.add(userId)
    if (this.inDoubt(userId)) return
    let frame: string | undefined
    for (const { id } of this.graph.of(userId)) {
      if (this.inDoubt(id)) continue
      for (const socket of this.hub.socketsOf(id)) {
        frame ??= frameOf([encodeEvent(presenceOf({ id: userId, lastActiveAt: new Date(at) }))])
        socket.write(frame)
      }
    }
  }

  async relayTyping(userId: string, peerId: string, threadId: string): Promise<void> {
    if (!this.isHere(peerId)) return
    const unsure = () => this.inDoubt(userId) || this.inDoubt(peerId)
    if (unsure()) await this.settling
    if (unsure() || !this.graph.linked(userId, peerId)) return
    this.send(peerId, [{ type: 'typing', threadId, userId }])
  }

  async stop(): Promise<void> {
    this.stopped = true
    await this.settling
  }

  private inDoubt(userId: string): boolean {
    return this.waiting.has(userId) || this.loading.has(userId)
  }

  private async settleDoubts(): Promise<void> {
    do {
      for (const [userId, cause] of this.waiting) {
        this.waiting.delete(userId)
        if (this.loading.set(userId, cause).size === LOAD_BATCH) break
      }
      await this.loadBatch()
      this.loading.clear()
    } while (this.waiting.size > 0 && !this.stopped)
    this.pingedMeanwhile.clear()
    this.settling = undefined
  }

  private async loadBatch(): Promise<void> {
    try {
      for (const circle of await loadCircles(this.ctx, [...this.loading.keys()])) {
        if (!this.waiting.has(circle.id)) this.settle(circle)
      }
    } catch (err) {
      this.ctx.log.warn({ err }, 'Contacts could not be read, so their presence waits')
      for (const [userId, cause] of this.loading) this.doubt(userId, cause)
      if (!this.stopped) await sleep(SECOND)
    }
  }

  private settle(person: Circle): void {
    // The link to someone who came into doubt meanwhile is left for their own answer to decide.
    const isUndecided = (id: string) => this.waiting.has(id)
    const decided = person.contacts.filter(
      ({ id }) => !isUndecided(id) && (this.isHere(person.id) || this.isHere(id)),
    )
    const undecided = this.graph.of(person.id).filter(({ id }) => isUndecided(id))
    const linkIds = [...decided, ...undecided].map(({ id }) => id)
    const { added, removed } = this.graph.set(person.id, linkIds)

    const newIds = new Set(added)
    const isArriving = (id: string) => this.loading.get(id) === 'arrival'
    const isNews = (about: Contact, viewer: Contact, linkId: string) =>
      about.lastActiveAt !== null &&
      (this.pingedMeanwhile.has(about.id) ||
        (newIds.has(linkId) && !(isArriving(person.id) && isArriving(viewer.id))))
    const cleared = (id: string) => presenceOf({ id, lastActiveAt: null })

    for (const id of removed) this.send(id, [cleared(person.id)])
    for (const contact of decided) {
      if (isNews(person, contact, contact.id)) this.send(contact.id, [presenceOf(person)])
    }
    const news = decided.filter((contact) => isNews(contact, person, contact.id))
    this.send(person.id, [...removed.map(cleared), ...news.map(presenceOf)])
  }

  private send(userId: string, events: ProducedEvent[]): void {
    if (events.length === 0 || !this.isHere(userId)) return
    const frame = frameOf(events.map(encodeEvent))
    for (const socket of this.hub.socketsOf(userId)) socket.write(frame)
  }
}
