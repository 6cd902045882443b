import type { Thread } from '@romp/shared'
import type { ThreadEvent } from '@/lib/chat-sync'
import { Listeners } from '@/lib/listeners'
import type { Sighting } from '@/store/presence'
import { recordSightings } from './presence'
import { socket } from './socket'

const MAX_READS = 3

/** From the socket, and from the answers to this device's own writes. */
export const threadEvents = new Listeners<[ThreadEvent]>()

export const forwardThreadEvents = () =>
  (['message', 'message.changed', 'thread.read'] as const).map((type) =>
    socket.on(type, (event) => threadEvents.emit(event)),
  )

export interface Snapshot<Data> {
  load: () => Promise<Data>
  threadsIn: (data: Data) => Thread[]
  patch: (data: Data, event: ThreadEvent) => Data
}

/** Replays what was heard while the answer was on its way, so that a slow one undoes nothing. */
export async function readOnce<Data>({ load, threadsIn, patch }: Snapshot<Data>): Promise<Data> {
  const events: ThreadEvent[] = []
  const sightings: Sighting[] = []
  const stops = [
    threadEvents.add((event) => events.push(event)),
    socket.on('presence', (sighting) => sightings.push(sighting)),
  ]
  try {
    const data = await load()
    const answered = threadsIn(data).map(({ peer }) => ({ ...peer, userId: peer.id }))
    recordSightings([...answered, ...sightings])
    return events.reduce(patch, data)
  } finally {
    for (const stop of stops) stop()
  }
}

export async function readUntilCaughtUp<Data extends { behind?: boolean }>(
  snapshot: Snapshot<Data>,
): Promise<Data> {
  for (let reads = 1; ; reads++) {
    const data = await readOnce(snapshot)
    if (!data.behind || reads === MAX_READS) return data
  }
}
