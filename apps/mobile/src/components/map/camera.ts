import { Listeners } from '@/lib/listeners'
import type { MapView, Pose, Size } from './view'

/** Joins a base map, which moves, to the layers that follow it without a React render. */
export class Camera {
  /** Where the map is in this frame. */
  view: MapView
  /** Where it last came to rest. */
  resting: MapView
  readonly moves = new Listeners<[MapView]>()
  readonly rests = new Listeners()
  /** The base map listens to these, and answers by moving. */
  readonly requests = new Listeners<[Pose]>()

  constructor(view: MapView) {
    this.view = this.resting = view
  }

  goTo(pose: Pose) {
    this.requests.emit(pose)
  }

  moved(change: Pose | Size | MapView) {
    this.view = { ...this.view, ...change }
    this.moves.emit(this.view)
  }

  rested() {
    this.resting = this.view
    this.rests.emit()
  }
}
