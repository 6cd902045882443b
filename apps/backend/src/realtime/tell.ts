import { serverEvent, type ProducedEvent } from '@romp/shared'
import type { Context } from '../context'
import { topic } from './topic'

/** An event as JSON, holding only what its schema lists. Encode once, and send it to many. */
export const encodeEvent = (event: ProducedEvent) => JSON.stringify(serverEvent.parse(event))

export const frameOf = (encodedEvents: string[]) => `[${encodedEvents.join(',')}]`

export const framesForPeople = topic<{ userIds: string[]; frame: string }>('people')

/** Sends events, in one frame, to every socket that these people have on any node. */
export function tell(ctx: Context, userIds: string[], ...events: ProducedEvent[]): void {
  framesForPeople.publish(ctx, { userIds, frame: frameOf(events.map(encodeEvent)) })
}
