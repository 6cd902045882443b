import type { EventOf } from '../contract/socket'
import type { Roster, RosterEntry } from './schemas'

export type RosterEvent = EventOf<'roster' | 'checkin.started' | 'checkin.ended' | 'heat'>
type Change = Exclude<RosterEvent, { type: 'roster' }>

/**
 * A client's copy of who is at one park: the last snapshot, with the versions after it played on
 * top, whole and in order. So a late, repeated or early event cannot bend it, and a snapshot that
 * events have overtaken still takes away what a block hides.
 */
export interface LiveRoster {
  roster: Roster | null
  snapshotVersion: number
  /** Everything heard that is newer than the snapshot. */
  changes: Change[]
}

export const NO_ROSTER: LiveRoster = { roster: null, snapshotVersion: 0, changes: [] }

/** A version is missing. If it does not turn up in a moment, take a fresh snapshot. */
export const hasGap = ({ roster, changes }: LiveRoster) =>
  roster !== null && changes.some(({ version }) => version > roster.version)

function apply(items: RosterEntry[], change: Change): RosterEntry[] {
  if (change.type === 'heat') return items
  const others = items.filter(({ checkInId }) => checkInId !== change.checkInId)
  if (change.type === 'checkin.ended') return others
  const { checkInId, dog, owner, isFriend, arrivedAt, startedAt, endsAt } = change
  return [...others, { checkInId, dog, owner, isFriend, arrivedAt, startedAt, endsAt }]
}

function play(roster: Roster, changes: Change[]): Roster {
  const next = changes.filter(({ version }) => version === roster.version + 1)
  const end = next.find((change) => change.type === 'heat')
  if (!end) return roster
  const { count, version } = end
  return play({ count, version, items: next.reduce(apply, roster.items) }, changes)
}

/** Takes one of this park's events. A version's events arrive in one frame, with `heat` last. */
export function receiveRosterEvent(live: LiveRoster, event: RosterEvent): LiveRoster {
  // A map's count says nothing of who came or went.
  if (event.type === 'heat' && !event.watched) return live
  if (event.version < live.snapshotVersion) return live
  if (event.type === 'roster') {
    const { count, version, items } = event
    const changes = live.changes.filter((change) => change.version > version)
    return { roster: play({ count, version, items }, changes), snapshotVersion: version, changes }
  }
  const changes = [...live.changes, event]
  return { ...live, roster: live.roster && play(live.roster, changes), changes }
}
