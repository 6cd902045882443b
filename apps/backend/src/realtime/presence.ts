import { MINUTE } from '@romp/shared'
import { perServer, type Context } from '../context'
import { activityHidingChanged } from '../services/accounts/account'
import { activityOf, personPinged, personTyped } from '../services/presence/activity'
import { contactsChanged } from '../services/presence/contacts'
import { tieChanged } from '../services/visibility/visibility'
import type { Hub } from './hub'
import { PresenceRelay } from './presence-relay'

/** For each account on each node. More are dropped unanswered, since the dot is green already. */
const MAX_PINGS_A_MINUTE = 120

const relayOf = perServer<PresenceRelay | null>(() => null)

function pingAllowance(ctx: Context): (userId: string) => boolean {
  const used = new Map<string, number>()
  let minute = 0
  return (userId) => {
    const current = Math.floor(ctx.clock.now().getTime() / MINUTE)
    if (current !== minute) used.clear()
    minute = current
    const count = (used.get(userId) ?? 0) + 1
    used.set(userId, count)
    return count <= MAX_PINGS_A_MINUTE * ctx.settings.RATE_LIMIT_FACTOR
  }
}

export function servePresenceLive(hub: Hub, ctx: Context): void {
  const activity = activityOf(ctx)
  const relay = new PresenceRelay(ctx, hub)
  const mayPing = pingAllowance(ctx)
  relayOf.replace(ctx, relay)

  function recheck(userId: string, peerId?: string) {
    if (!peerId || relay.isHere(userId) || relay.isHere(peerId)) relay.doubt(userId, 'change')
  }

  hub.onOpen(({ userId }) =>
    relay.doubt(userId, hub.socketsOf(userId).size > 1 ? 'change' : 'arrival'),
  )
  hub.onClose(({ userId }) => relay.noteLeft(userId))
  hub.onFrame('presence.ping', ({ userId }) => {
    if (mayPing(userId)) activity.ping(userId)
  })

  personPinged.subscribe(ctx, ({ userId, at }) => {
    if (activity.hear(userId, at)) relay.relayPing(userId, at)
  })
  personTyped.subscribe(ctx, ({ userId, peerId, threadId }) =>
    relay.relayTyping(userId, peerId, threadId),
  )
  contactsChanged.subscribe(ctx, ({ userId, peerId }) => recheck(userId, peerId))
  activityHidingChanged.subscribe(ctx, ({ userId }) => recheck(userId))
  tieChanged.subscribe(ctx, ({ userIds }) => recheck(...userIds))
}

export async function stopPresence(ctx: Context): Promise<void> {
  await relayOf(ctx)?.stop()
  await activityOf(ctx)
    .save()
    .catch((err: unknown) => ctx.log.warn({ err }, 'The last pings could not be saved'))
}
