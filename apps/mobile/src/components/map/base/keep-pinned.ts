import type { WorldPoint } from '@romp/shared'
import type { Camera } from '../camera'
import { inView, toScreen, type MapView } from '../view'

/** Half the width of the widest pin, with its name. */
const OVERHANG = 56

/** Moves an element in the same frame as the web map. Out of sight, it leaves the tab order. */
export function keepPinned({ style }: HTMLElement, camera: Camera, at: WorldPoint) {
  let shown: boolean | undefined
  function follow(view: MapView) {
    const visible = inView(view, at, OVERHANG)
    if (visible !== shown) style.display = visible ? 'flex' : 'none'
    shown = visible
    if (!visible) return
    const { left, top } = toScreen(view, at)
    style.transform = `translate(${Math.round(left)}px, ${Math.round(top)}px)`
  }
  follow(camera.view)
  return camera.moves.add(follow)
}
