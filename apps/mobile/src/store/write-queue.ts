import { MINUTE } from '@romp/shared'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { backoffDelay } from '../lib/backoff'
import { Listeners } from '../lib/listeners'
import { isPassing, messageOf } from '../services/api-error'
import type { KeyValues } from '../services/storage-types'

export const LONGEST_RETRY_MS = MINUTE / 2

/** Each write has a key of its own, so that two browser tabs cannot overwrite each other's. */
const KEY_PREFIX = 'write.'

const savedWrite = z.object({
  id: z.string(),
  kind: z.string(),
  lane: z.string(),
  subject: z.string().optional(),
  payload: z.unknown(),
  order: z.number(),
  createdAt: z.number(),
  state: z.enum(['waiting', 'sending', 'failed']),
  error: z.string().optional(),
})

export type Write = z.output<typeof savedWrite>

export interface Attempt<Payload> {
  /** The same on every attempt, so that the server can tell a repeat. */
  clientId: string
  /** When the write was made, on the server's clock. */
  createdAt: number
  /** Aborts when the write is discarded or its account signs out. */
  signal: AbortSignal
  /** Saves progress, such as an uploaded file's URL, for the next attempt. */
  save: (payload: Payload) => Promise<void>
}

export interface Sender {
  send: (payload: unknown, attempt: Attempt<unknown>) => Promise<unknown>
  /** Given this, a refused write is reported here and dropped, not kept as failed. */
  onRefused?: (error: unknown) => void
}

interface Surroundings {
  now: () => number
  newId: () => string
  random: () => number
  isOnline: () => boolean
}

interface Lane {
  failures: number
  flight?: { id: string; abort: AbortController }
  pause?: ReturnType<typeof setTimeout>
}

function parseWrite(text: string | null): Write | undefined {
  try {
    return savedWrite.parse(JSON.parse(text ?? ''))
  } catch {
    return undefined
  }
}

/**
 * Writes that must reach the server, kept on the device until they have. Each lane sends one at a
 * time, oldest first. A passing error pauses its lane; a refusal marks the write `failed`, and the
 * lane moves on without it.
 */
export class WriteQueue {
  readonly writes = createStore<readonly Write[]>(() => [])
  /** Told of each write that was sent, replaced or discarded. */
  readonly removals = new Listeners<[Write]>()
  private readonly senders = new Map<string, Sender>()
  private readonly lanes = new Map<string, Lane>()
  private storage?: KeyValues

  constructor(private readonly surroundings: Surroundings) {}

  define(kind: string, sender: Sender) {
    this.senders.set(kind, sender)
    this.pump()
  }

  /** Takes up one account's writes, including any that a killed app was sending. */
  async open(storage: KeyValues) {
    this.close()
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)))
    const saved = texts.flatMap((text) => parseWrite(text) ?? []).sort((a, b) => a.order - b.order)
    this.storage = storage
    this.writes.setState(
      saved.map((write): Write =>
        write.state === 'sending' ? { ...write, state: 'waiting' } : write,
      ),
      true,
    )
  }

  /** Stops sending and forgets the writes. They stay in the storage that they came from. */
  close() {
    for (const { flight, pause } of this.lanes.values()) {
      flight?.abort.abort()
      clearTimeout(pause)
    }
    this.lanes.clear()
    this.storage = undefined
    this.writes.setState([], true)
  }

  /** A write with a `subject` replaces its kind's earlier ones about that subject. */
  add(draft: Pick<Write, 'kind' | 'lane' | 'subject' | 'payload'> & { id?: string }): string {
    const { now, newId } = this.surroundings
    const id = draft.id ?? newId()
    if (!this.storage || this.find(id)) return id
    const createdAt = now()
    const order = Math.max(createdAt, ...this.all.map((write) => write.order + 1))
    const write: Write = { ...draft, id, createdAt, order, state: 'waiting' }
    this.writes.setState([...this.all, write], true)
    void this.persist(write)
    for (const old of this.all)
      if (old.state !== 'sending' && this.isReplaced(old)) this.remove(old.id)
    this.pump()
    return id
  }

  retry(id: string) {
    if (this.find(id)?.state !== 'failed') return
    void this.update(id, { state: 'waiting', error: undefined })
    this.pump()
  }

  discard(id: string) {
    for (const { flight } of this.lanes.values()) if (flight?.id === id) flight.abort.abort()
    this.remove(id)
    this.pump()
  }

  /** Ends every pause, for when the connection has come back. */
  flush() {
    for (const lane of this.lanes.values()) {
      clearTimeout(lane.pause)
      lane.pause = undefined
    }
    this.pump()
  }

  private get all() {
    return this.writes.getState()
  }

  private find(id: string) {
    return this.all.find((write) => write.id === id)
  }

  private isReplaced({ kind, subject, order }: Write) {
    if (subject === undefined) return false
    return this.all.some(
      (next) => next.kind === kind && next.subject === subject && next.order > order,
    )
  }

  private pump() {
    if (!this.surroundings.isOnline()) return
    for (const name of new Set(this.all.map((write) => write.lane))) {
      const lane = this.lanes.get(name) ?? { failures: 0 }
      const next = this.all.find((write) => write.lane === name && write.state !== 'failed')
      const sender = next && this.senders.get(next.kind)
      if (!sender || lane.flight || lane.pause) continue
      this.lanes.set(name, lane)
      void this.attempt(next, sender, lane)
    }
  }

  private async attempt(write: Write, sender: Sender, lane: Lane) {
    const { id, createdAt, payload } = write
    const abort = new AbortController()
    const { signal } = abort
    const save = async (progress: unknown) => {
      if (signal.aborted) throw new Error('This write was dropped.')
      await this.update(id, { payload: progress })
    }
    lane.flight = { id, abort }
    try {
      await this.update(id, { state: 'sending' })
      if (!signal.aborted) await sender.send(payload, { clientId: id, createdAt, signal, save })
      lane.failures = 0
      if (!signal.aborted) this.remove(id)
    } catch (error) {
      if (!signal.aborted) this.setBack(write, sender, lane, error)
    }
    lane.flight = undefined
    this.pump()
  }

  private setBack(write: Write, sender: Sender, lane: Lane, error: unknown) {
    const { now, random } = this.surroundings
    if (this.isReplaced(write)) {
      this.remove(write.id)
    } else if (isPassing(error)) {
      const untilAllowed = Date.parse(error.context.retryAt ?? '') - now() || 0
      const delay = Math.max(untilAllowed, backoffDelay(lane.failures++, LONGEST_RETRY_MS, random))
      lane.pause = setTimeout(() => {
        lane.pause = undefined
        this.pump()
      }, delay)
      void this.update(write.id, { state: 'waiting' })
    } else if (sender.onRefused) {
      this.remove(write.id)
      sender.onRefused(error)
    } else {
      void this.update(write.id, { state: 'failed', error: messageOf(error) })
    }
  }

  private async update(id: string, change: Partial<Write>) {
    const old = this.find(id)
    if (!old) return
    const changed = { ...old, ...change }
    this.writes.setState(
      this.all.map((write) => (write === old ? changed : write)),
      true,
    )
    await this.persist(changed)
  }

  /** On a full disk the write is still sent from memory. */
  private async persist(write: Write) {
    await this.storage?.setItem(KEY_PREFIX + write.id, JSON.stringify(write)).catch(() => undefined)
  }

  private remove(id: string) {
    const removed = this.find(id)
    this.writes.setState(
      this.all.filter((write) => write.id !== id),
      true,
    )
    this.storage?.removeItem(KEY_PREFIX + id).catch(() => undefined)
    if (removed) this.removals.emit(removed)
  }
}
