import type { Area, Point } from '@romp/shared'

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

const EDGES = 4

/**
 * The items that reach into one cell. Their edges lie side by side in one array, since following a
 * pointer to each of a city's maps took longer than sending to the few that match.
 */
class Cell<Item> {
  readonly items: Item[] = []
  private readonly edges: number[] = []

  add(item: Item, { south, north, west, east }: Area): void {
    this.items.push(item)
    this.edges.push(south, north, west, east)
  }

  /** The last item takes its place. */
  delete(item: Item): void {
    const at = this.items.indexOf(item)
    if (at < 0) return
    this.items.copyWithin(at, -1).length--
    this.edges.copyWithin(at * EDGES, -EDGES).length -= EDGES
  }

  forEachHolding({ lat, lng }: Point, visit: (item: Item) => void): void {
    const { items, edges } = this
    for (let at = 0; at < edges.length; at += EDGES) {
      if (lat < (edges[at] ?? 0) || lat > (edges[at + 1] ?? 0)) continue
      const west = edges[at + 2] ?? 0
      const east = edges[at + 3] ?? 0
      const isBetween = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east
      const item = isBetween && items[at / EDGES]
      if (item) visit(item)
    }
  }
}

/** Finds the areas that hold a point. A street and a continent cost the same to keep. */
export class AreaIndex<Item extends { readonly area: Area }> {
  private readonly cells = new Map<number, Cell<Item>>()

  add(item: Item): void {
    for (const key of cellsOf(item.area)) {
      const cell = this.cells.get(key) ?? new Cell<Item>()
      this.cells.set(key, cell)
      cell.add(item, item.area)
    }
  }

  delete(item: Item): void {
    for (const key of cellsOf(item.area)) {
      const cell = this.cells.get(key)
      cell?.delete(item)
      if (cell?.items.length === 0) this.cells.delete(key)
    }
  }

  /** `visit` must not add or delete. */
  forEachHolding(point: Point, visit: (item: Item) => void): void {
    for (let level = 0; level <= FINEST_LEVEL; level++) {
      const key = cellKey(level, columnAt(level, point.lng), rowAt(level, point.lat))
      this.cells.get(key)?.forEachHolding(point, visit)
    }
  }
}
