import {
  hasGap,
  HEAT_REFRESH_MS,
  NO_ROSTER,
  receiveRosterEvent,
  SECOND,
  type Roster,
  type RosterEvent,
} from '@romp/shared'
import { serverNow } from './clock'
import { isForeground } from './foreground'
import { request } from './http'
import { socket } from './socket'

/** Two nodes can announce neighbouring versions out of order, so a gap gets a moment to close. */
const GAP_PATIENCE_MS = SECOND / 2
const SNAPSHOT_PATIENCE_MS = 3 * SECOND

export interface ParkView {
  roster: Roster | null
  /** The roster is from before the connection was lost, or was read without one. */
  isStale: boolean
  /** When the roster was last known to be true. */
  asOf: number | null
  error: unknown
}

/** One screen can take focus before the last has lost it, and both may show the same park. */
const watchers = new Map<string, number>()

function countWatcher(placeId: string, change: 1 | -1) {
  const count = (watchers.get(placeId) ?? 0) + change
  if (count > 0) return void watchers.set(placeId, count)
  watchers.delete(placeId)
  socket.send({ type: 'unwatch', placeId })
}

/** Reports each change to who is at a park, until the returned function is called. */
export function watchPark(placeId: string, report: (update: (view: ParkView) => ParkView) => void) {
  const stopped = new AbortController()
  const show = (change: Partial<ParkView>) => report((view) => ({ ...view, ...change }))
  let copy = NO_ROSTER
  let gapTimer: ReturnType<typeof setTimeout> | undefined
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined

  /** For when the socket is down, or has refused: HTTP gives either the roster or the reason. */
  async function readOverHttp() {
    try {
      const roster = await request(
        'getRoster',
        { params: { id: placeId } },
        { signal: stopped.signal },
      )
      if (!copy.roster) show({ roster, isStale: true, asOf: serverNow(), error: null })
    } catch (error) {
      if (!stopped.signal.aborted && !copy.roster) show({ isStale: true, error })
    }
  }

  function askForSnapshot() {
    if (!socket.send({ type: 'watch', placeId })) return void readOverHttp()
    clearTimeout(snapshotTimer)
    snapshotTimer = setTimeout(() => {
      copy = NO_ROSTER
      void readOverHttp()
    }, SNAPSHOT_PATIENCE_MS)
  }

  function receive(event: RosterEvent) {
    if (event.placeId !== placeId) return
    if (event.type === 'roster') clearTimeout(snapshotTimer)
    const before = copy.roster
    copy = receiveRosterEvent(copy, event)
    if (copy.roster !== before)
      show({ roster: copy.roster, isStale: false, asOf: serverNow(), error: null })
    if (hasGap(copy)) return void (gapTimer ??= setTimeout(mendGap, GAP_PATIENCE_MS))
    clearTimeout(gapTimer)
    gapTimer = undefined
  }

  function mendGap() {
    gapTimer = undefined
    askForSnapshot()
  }

  countWatcher(placeId, 1)
  if (!socket.isLive) {
    show({ isStale: true })
    void readOverHttp()
  }
  const refresh = setInterval(() => isForeground() && askForSnapshot(), HEAT_REFRESH_MS)
  const stops = [
    socket.on('roster', receive),
    socket.on('checkin.started', receive),
    socket.on('checkin.ended', receive),
    socket.on('heat', receive),
    socket.onOpen(askForSnapshot),
    socket.status.subscribe((_status, before) => {
      if (before !== 'live') return
      copy = NO_ROSTER
      show({ isStale: true, asOf: serverNow() })
    }),
  ]
  return () => {
    stopped.abort()
    for (const stop of stops) stop()
    clearInterval(refresh)
    clearTimeout(gapTimer)
    clearTimeout(snapshotTimer)
    countWatcher(placeId, -1)
  }
}
