import { eastOf, type WorldPoint } from '@romp/shared'
import { radiusAt } from './scale'
import { worldSize, type MapView } from '../view'

/** One park's heat as it looks at this moment. */
export interface Glow extends WorldPoint {
  /** From 0 to 1. */
  strength: number
  /** Its share of the zoom's radius. */
  spread: number
}

/** Heat is smooth, so one value serves a square this many points across. */
export const CELL = 4

/** How far the field runs on past the view, so that most frames of a pan only move it. */
const MARGIN = 96

/** Within this change of zoom the field is stretched, and past it drawn again. */
const ZOOM_SLACK = 0.1

/** Beyond this many changes, drawing everything once costs less than patching around each. */
const MOST_PATCHES = 24

/** Strength by squared distance from the centre: level under the pin, then easing to nothing. */
const STEPS = 1024
const FALLOFF = Float32Array.from({ length: STEPS }, (_, step) => {
  const out = Math.max(0, (Math.sqrt(step / STEPS) - 0.2) / 0.8)
  return 1 - out * out * (3 - 2 * out)
})

/** Where the field's corner lies in a view, and how many points a cell takes there. */
export interface Placement {
  left: number
  top: number
  scale: number
}

/** A box of cells. Its right and bottom edges are outside it. */
interface Patch {
  left: number
  top: number
  right: number
  bottom: number
}

/**
 * The strength of heat over the view, a byte for each cell. A cell takes the strongest glow that
 * reaches it and never their sum, so that quiet parks side by side stay quiet.
 */
export class HeatField {
  readonly columns: number
  readonly rows: number
  readonly cells: Uint8Array
  private readonly cellsPerWorld: number
  private readonly radius: number

  constructor(readonly anchor: MapView) {
    this.columns = Math.ceil((anchor.width + 2 * MARGIN) / CELL)
    this.rows = Math.ceil((anchor.height + 2 * MARGIN) / CELL)
    this.cells = new Uint8Array(this.columns * this.rows)
    this.cellsPerWorld = worldSize(anchor.zoom) / CELL
    this.radius = radiusAt(anchor.zoom) / CELL
  }

  placeIn(view: MapView): Placement {
    const size = worldSize(view.zoom)
    const scale = size / this.cellsPerWorld
    return {
      scale,
      left: eastOf(this.anchor.x, view.x) * size + (view.width - this.columns * scale) / 2,
      top: (this.anchor.y - view.y) * size + (view.height - this.rows * scale) / 2,
    }
  }

  serves(view: MapView): boolean {
    const { left, top, scale } = this.placeIn(view)
    return (
      Math.abs(view.zoom - this.anchor.zoom) <= ZOOM_SLACK &&
      Math.max(left, top) <= 0 &&
      left + this.columns * scale >= view.width &&
      top + this.rows * scale >= view.height
    )
  }

  drawAll(glows: readonly Glow[]) {
    this.draw(glows, { left: 0, top: 0, right: this.columns, bottom: this.rows })
  }

  /** Draws again only as far as the changed glows can reach. */
  drawAround(changed: readonly Glow[], glows: readonly Glow[]) {
    if (changed.length > MOST_PATCHES) return this.drawAll(glows)
    for (const glow of changed) {
      const [x, y] = [this.columnOf(glow), this.rowOf(glow)]
      this.draw(glows, {
        left: Math.max(0, Math.floor(x - this.radius)),
        top: Math.max(0, Math.floor(y - this.radius)),
        right: Math.min(this.columns, Math.ceil(x + this.radius) + 1),
        bottom: Math.min(this.rows, Math.ceil(y + this.radius) + 1),
      })
    }
  }

  private columnOf(glow: Glow) {
    return eastOf(glow.x, this.anchor.x) * this.cellsPerWorld + (this.columns - 1) / 2
  }

  private rowOf(glow: Glow) {
    return (glow.y - this.anchor.y) * this.cellsPerWorld + (this.rows - 1) / 2
  }

  private draw(glows: readonly Glow[], patch: Patch) {
    const { cells, columns } = this
    const { left, top, right, bottom } = patch
    if (left >= right || top >= bottom) return
    for (let row = top; row < bottom; row++) {
      cells.fill(0, row * columns + left, row * columns + right)
    }
    for (const glow of glows) {
      const reach = this.radius * glow.spread
      const y = this.rowOf(glow)
      if (y + reach < top || y - reach > bottom) continue
      const x = this.columnOf(glow)
      if (x + reach < left || x - reach > right) continue
      this.stamp(x, y, reach, glow.strength * 255, patch)
    }
  }

  private stamp(x: number, y: number, reach: number, peak: number, patch: Patch) {
    const { cells, columns } = this
    const toStep = STEPS / (reach * reach)
    const lastRow = Math.min(patch.bottom - 1, Math.floor(y + reach))
    for (let row = Math.max(patch.top, Math.ceil(y - reach)); row <= lastRow; row++) {
      const down = (row - y) * (row - y)
      const half = Math.sqrt(reach * reach - down)
      const last = Math.min(patch.right - 1, Math.floor(x + half))
      for (let column = Math.max(patch.left, Math.ceil(x - half)); column <= last; column++) {
        const at = row * columns + column
        const held = cells[at] ?? 0
        if (held >= peak) continue
        const value = peak * (FALLOFF[((down + (column - x) * (column - x)) * toStep) | 0] ?? 0)
        if (value > held) cells[at] = value
      }
    }
  }
}
