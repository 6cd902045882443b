import { areaHolds, type Area, type Heat } from '@romp/shared'
import { create } from 'zustand'
import { Listeners } from '@/lib/listeners'
import { onSessionEnd } from './session'

/** `parks` is changed in place, since thousands may be lit. `revision` rises with each batch. */
export const useHeatStore = create(() => ({ parks: new Map<string, Heat>(), revision: 0 }))

const { parks } = useHeatStore.getState()
const changeListeners = new Listeners<[changed: Heat[]]>()
const unannounced = new Map<string, Heat>()

/** The order in which parks were last heard of, to tell what is newer than a snapshot. */
const heardAt = new Map<string, number>()
let lastHeard = 0

/** For drawing without React. One frame's changes come as one batch. */
export const onHeatChange = changeListeners.add

export const useParkHeat = (placeId: string) => useHeatStore((state) => state.parks.get(placeId))

function announce() {
  const changed = [...unannounced.values()]
  unannounced.clear()
  changeListeners.emit(changed)
  useHeatStore.setState(({ revision }) => ({ revision: revision + 1 }))
}

function keep({ placeId, count, version, lat, lng, earlier }: Heat) {
  const known = parks.get(placeId)
  const heat = { placeId, count, version, lat, lng, earlier: earlier ?? known?.earlier ?? 0 }
  heardAt.set(placeId, ++lastHeard)
  parks.set(placeId, heat)
  if (known?.count === count && known.earlier === heat.earlier) return
  if (unannounced.size === 0) queueMicrotask(announce)
  unannounced.set(placeId, heat)
}

/** Counts are absolute, so a late or repeated one is simply passed over. */
export function receiveHeat(heat: Heat) {
  if (heat.version >= (parks.get(heat.placeId)?.version ?? 0)) keep(heat)
}

/** Take this just before asking for a snapshot, and hand it back with the answer. */
export const markHeat = () => lastHeard

const isNewerThan = (mark: number, placeId: string) => (heardAt.get(placeId) ?? 0) > mark

function clear(isGone: (heat: Heat) => boolean) {
  for (const heat of parks.values()) {
    if ((heat.count > 0 || heat.earlier) && isGone(heat)) keep({ ...heat, count: 0, earlier: 0 })
  }
}

/** Applies a snapshot. What was pushed while it was on its way stays, if that is newer. */
export function receiveSnapshot(
  mark: number,
  area: Area,
  { items, complete }: { items: Heat[]; complete: boolean },
) {
  for (const heat of items) {
    if (isNewerThan(mark, heat.placeId)) receiveHeat(heat)
    else keep(heat)
  }
  if (complete) clear((heat) => areaHolds(area, heat) && !isNewerThan(mark, heat.placeId))
}

/** Clears the counts outside `area`, or all of them. */
export const dropHeat = (area?: Area) => clear((heat) => !area || !areaHolds(area, heat))

onSessionEnd(() => {
  dropHeat()
  parks.clear()
  heardAt.clear()
})
