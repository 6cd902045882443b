import { EventEmitter } from 'node:events'
import type { Logger } from '../log'

/** Carries what a service has committed to every node, this one included. */
export interface Bus {
  /** False while other nodes' news cannot arrive. */
  readonly isLive: boolean
  start(): Promise<void>
  publish(topic: string, payload: unknown): void
  subscribe<Payload>(topic: string, listener: (payload: Payload) => void | Promise<void>): void
  /** Called when news may have been missed, so that whatever was built on it is read afresh. */
  onGap(listener: () => void): void
  close(): Promise<void>
}

export function localBus(log: Logger): Bus {
  const emitter = new EventEmitter()
  return {
    isLive: true,
    start: async () => {},
    publish: (topic, payload) => void emitter.emit(topic, payload),
    subscribe<Payload>(topic: string, listener: (payload: Payload) => void | Promise<void>) {
      const deliver = async (payload: Payload) => listener(payload)
      emitter.on(topic, (payload: Payload) => {
        deliver(payload).catch((err: unknown) => log.error({ err, topic }, 'A listener failed'))
      })
    },
    onGap: () => {},
    close: async () => void emitter.removeAllListeners(),
  }
}
