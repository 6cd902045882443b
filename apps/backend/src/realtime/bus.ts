import { EventEmitter } from 'node:events'
import type { Logger } from '../log'

/** Carries what a service has committed to every node, this one included. */
export interface Bus {
  publish(topic: string, payload: unknown): void
  subscribe<Payload>(topic: string, listener: (payload: Payload) => void | Promise<void>): void
  close(): Promise<void>
}

export function localBus(log: Logger): Bus {
  const emitter = new EventEmitter()
  return {
    publish: (topic, payload) => void emitter.emit(topic, payload),
    subscribe<Payload>(topic: string, listener: (payload: Payload) => void | Promise<void>) {
      const deliver = async (payload: Payload) => listener(payload)
      emitter.on(topic, (payload: Payload) => {
        deliver(payload).catch((err: unknown) => log.error({ err, topic }, 'A listener failed'))
      })
    },
    close: () => Promise.resolve(void emitter.removeAllListeners()),
  }
}
