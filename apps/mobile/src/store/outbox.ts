import { v4 as uuid } from 'uuid'
import type { z } from 'zod'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { serverNow } from '@/services/clock'
import { isOnline } from '@/services/online'
import { WriteQueue, type Attempt, type Sender, type Write } from './write-queue'

export const outbox = new WriteQueue({
  now: serverNow,
  newId: () => uuid(),
  random: Math.random,
  isOnline,
})

export interface Unsent<Payload> extends Pick<Write, 'id' | 'createdAt' | 'state' | 'error'> {
  payload: Payload
}

interface Kind<Payload> extends Pick<Sender, 'onRefused'> {
  kind: string
  /** Checks what comes back from disk. A payload must survive JSON. */
  payload: z.ZodType<Payload>
  /** Writes in one lane go in order, whatever their kinds. */
  lane: (payload: Payload) => string
  /** A newer write about the same subject replaces a waiting one. */
  subject?: (payload: Payload) => string
  /** The write stays listed until this ends, so update the cache here and nothing flickers. */
  send: (payload: Payload, attempt: Attempt<Payload>) => Promise<unknown>
}

/** Registers a kind of write that waits for a connection. Call it at a module's top level. */
export function defineWrite<Payload>(definition: Kind<Payload>) {
  const { kind, payload: schema, lane, subject, send, onRefused } = definition
  outbox.define(kind, { onRefused, send: (saved, attempt) => send(schema.parse(saved), attempt) })

  // A write keeps one parsed form, so that an unchanged row is not drawn again.
  const parsed = new WeakMap<Write, Unsent<Payload>[]>()
  function unsentOf(write: Write) {
    if (write.kind !== kind) return []
    if (!parsed.has(write)) {
      const { success, data } = schema.safeParse(write.payload)
      parsed.set(write, success ? [{ ...write, payload: data }] : [])
    }
    return parsed.get(write) ?? []
  }

  return {
    /** Returns the write's client id. */
    add: (payload: Payload, id?: string) =>
      outbox.add({ id, kind, payload, lane: lane(payload), subject: subject?.(payload) }),
    list: () => outbox.writes.getState().flatMap(unsentOf),
    /** This kind's unsent writes, oldest first. */
    useUnsent: (matches: (payload: Payload) => boolean = () => true) =>
      useStore(
        outbox.writes,
        useShallow((writes) => writes.flatMap(unsentOf).filter(({ payload }) => matches(payload))),
      ),
  }
}
