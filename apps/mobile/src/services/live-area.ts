import {
  areaHolds,
  CHECK_IN_MS,
  HEAT_REFRESH_MS,
  type Area,
  type EventOf,
  type Heat,
} from '@romp/shared'
import { create } from 'zustand'
import { dropHeat, markHeat, receiveHeat, receiveSnapshot, useHeatStore } from '@/store/heat'
import { onSessionEnd } from '@/store/session'
import { serverNow } from './clock'
import { isForeground } from './foreground'
import { request } from './http'
import { CACHE_LIFE_MS, queryClient } from './query-client'
import { socket } from './socket'

const SAVED_KEY = ['saved heat']
const MOST_SAVED = 1000

interface Freshness {
  /** The counts are from the cache, or from before the connection was lost. */
  stale: boolean
  /** When they were last known to be true, on the server's clock. Null when there are none. */
  asOf: number | null
  /** False when the area has more lit parks than one snapshot holds. */
  complete: boolean
}

const UNKNOWN: Freshness = { stale: true, asOf: null, complete: true }

export const useHeatFreshness = create(() => UNKNOWN)

/** A socket has one area, which the screen in focus sets. */
let watched: { area: Area; mark: number } | null = null
let lastArea: Area | undefined

queryClient.setQueryDefaults(SAVED_KEY, { meta: { persist: true }, gcTime: CACHE_LIFE_MS })

function confirm(area: Area, freshness: Omit<Freshness, 'asOf'>) {
  const asOf = serverNow()
  lastArea = area
  useHeatFreshness.setState({ ...freshness, asOf })
  const lit = [...useHeatStore.getState().parks.values()].filter(
    (heat) => heat.count > 0 && areaHolds(area, heat),
  )
  queryClient.setQueryData(SAVED_KEY, { asOf, items: lit.slice(0, MOST_SAVED) })
}

/** Every check-in that a count this old included has ended. */
function dropIfTooOld() {
  const { stale, asOf } = useHeatFreshness.getState()
  if (!stale || asOf === null || serverNow() - asOf < CHECK_IN_MS) return
  dropHeat()
  useHeatFreshness.setState(UNKNOWN)
}

function restoreSaved() {
  const saved = queryClient.getQueryData<{ asOf: number; items: Heat[] }>(SAVED_KEY)
  if (!saved || useHeatFreshness.getState().asOf !== null) return
  saved.items.forEach(receiveHeat)
  useHeatFreshness.setState({ asOf: saved.asOf })
}

function subscribe() {
  if (!watched) return
  watched.mark = markHeat()
  socket.send({ type: 'watch.area', ...watched.area })
}

function endSnapshot({ west, south, east, north, complete }: EventOf<'area'>) {
  if (!watched) return
  const { area, mark } = watched
  if (west !== area.west || south !== area.south || east !== area.east || north !== area.north)
    return
  receiveSnapshot(mark, area, { items: [], complete })
  confirm(area, { stale: false, complete })
}

/** Mends whatever a push missed, and is all there is where sockets cannot get through. */
async function refresh() {
  dropIfTooOld()
  const asked = watched
  if (!asked || !isForeground()) return
  const mark = markHeat()
  const snapshot = await request('getHeat', { query: asked.area }).catch(() => undefined)
  if (!snapshot || asked !== watched) return
  receiveSnapshot(mark, asked.area, snapshot)
  confirm(asked.area, { stale: !socket.isLive, complete: snapshot.complete })
}

function goStale() {
  const { stale, complete } = useHeatFreshness.getState()
  if (stale) return
  // Only the last area was kept up to date, so the age shown is true of nothing else.
  dropHeat(lastArea)
  if (watched) confirm(watched.area, { stale: true, complete })
  else useHeatFreshness.setState({ stale: true })
}

socket.on('heat', receiveHeat)
socket.on('area', endSnapshot)
socket.onOpen(subscribe)
socket.status.subscribe((status) => {
  if (status !== 'live') goStale()
})
onSessionEnd(() => useHeatFreshness.setState(UNKNOWN))

/** Keeps the heat store live for an area, until the returned function is called. */
export function watchArea(area: Area): () => void {
  const mine = { area, mark: markHeat() }
  watched = mine
  restoreSaved()
  dropIfTooOld()
  if (socket.isLive) subscribe()
  else void refresh()
  const timer = setInterval(() => void refresh(), HEAT_REFRESH_MS)
  return () => {
    clearInterval(timer)
    if (watched !== mine) return
    watched = null
    // A pan stops one watch and starts the next in the same turn, which needs no frame between.
    queueMicrotask(() => void (watched ?? socket.send({ type: 'unwatch.area' })))
  }
}
