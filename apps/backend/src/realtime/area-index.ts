import { areaHolds, type Area, type Point } from '@romp/shared'
import { SetMap } from './set-map'

/** Cells at the finest level are about 2 km tall. */
const FINEST_LEVEL = 14

const cellSize = (level: number) => 360 / 2 ** level

function cellKey(level: number, column: number, row: number): number {
  const columns = 2 ** level
  return (row * columns + (column % columns)) * (FINEST_LEVEL + 1) + level
}

const columnAt = (level: number, lng: number) => Math.floor((lng + 180) / cellSize(level))
const rowAt = (level: number, lat: number) => Math.floor((lat + 90) / cellSize(level))

/** The cells, at most two by two, of the finest grid whose cells are as large as the area. */
function cellsOf({ west, south, east, north }: Area): Set<number> {
  const unwrappedEast = east < west ? east + 360 : east
  const span = Math.max(unwrappedEast - west, north - south)
  const level = Math.min(FINEST_LEVEL, Math.floor(Math.log2(360 / span)))
  const cells = new Set<number>()
  for (let column = columnAt(level, west); column <= columnAt(level, unwrappedEast); column++) {
    for (let row = rowAt(level, south); row <= rowAt(level, north); row++) {
      cells.add(cellKey(level, column, row))
    }
  }
  return cells
}

/** Finds the areas that hold a point. A street and a continent cost the same to keep. */
export class AreaIndex<Item extends { readonly area: Area }> {
  private readonly cells = new SetMap<number, Item>()

  add(item: Item): void {
    for (const cell of cellsOf(item.area)) this.cells.add(cell, item)
  }

  delete(item: Item): void {
    for (const cell of cellsOf(item.area)) this.cells.delete(cell, item)
  }

  forEachHolding(point: Point, visit: (item: Item) => void): void {
    for (let level = 0; level <= FINEST_LEVEL; level++) {
      const cell = cellKey(level, columnAt(level, point.lng), rowAt(level, point.lat))
      for (const item of this.cells.get(cell)) if (areaHolds(item.area, point)) visit(item)
    }
  }
}
