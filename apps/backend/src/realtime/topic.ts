import { afterCommit, type Context } from '../context'

/** A named kind of news on the bus. The payload crosses nodes as JSON, so it holds no Dates. */
export function topic<Payload>(name: string) {
  return {
    /** Inside a transaction, this waits for the commit. */
    publish: (ctx: Context, payload: Payload) =>
      afterCommit(ctx, () => ctx.bus.publish(name, payload)),
    subscribe: (ctx: Context, listener: (payload: Payload) => void | Promise<void>) =>
      ctx.bus.subscribe(name, listener),
  }
}
