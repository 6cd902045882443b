import type { MapColors } from '@romp/shared'
import { TILE_SIZE, worldSize } from '../view'
import type { Label, Shape, ShapeLayer } from './shapes'

export interface Tile {
  x: number
  y: number
  z: number
}

/** Shapes this far outside a tile can still reach into it with the width of their line. */
const BLEED = 24

const LABEL_FROM_ZOOM = 12
const LABEL_ROOM = { width: 170, height: 120 }
const LABEL_FONT = '600 8.5px system-ui, sans-serif'

function trace(pen: CanvasRenderingContext2D, { parts }: Shape, { x, y, z }: Tile, turn: number) {
  const size = worldSize(z)
  for (const part of parts) {
    let [lastLeft, lastTop] = [NaN, NaN]
    for (let at = 0; at < part.length; at += 2) {
      const left = ((part[at] ?? 0) + turn) * size - x * TILE_SIZE
      const top = (part[at + 1] ?? 0) * size - y * TILE_SIZE
      if (at === 0) pen.moveTo(left, top)
      else if (at < part.length - 2 && Math.abs(left - lastLeft) + Math.abs(top - lastTop) < 0.7)
        continue
      else pen.lineTo(left, top)
      lastLeft = left
      lastTop = top
    }
  }
}

/** Calls `visit` for each shape that touches the tile, with the turns of the world that bring it there. */
function eachShapeIn(tile: Tile, shapes: Shape[], visit: (shape: Shape, turn: number) => void) {
  const edge = (index: number, bleed: number) => (index * TILE_SIZE + bleed) / worldSize(tile.z)
  const [west, east] = [edge(tile.x, -BLEED), edge(tile.x + 1, BLEED)]
  const [north, south] = [edge(tile.y, -BLEED), edge(tile.y + 1, BLEED)]
  for (const shape of shapes) {
    if (shape.south < north || shape.north > south) continue
    for (let turn = Math.ceil(west - shape.east); turn <= east - shape.west; turn++) {
      visit(shape, turn)
    }
  }
}

/** Colours and widths, from the bottom up. Streets widen as the map closes in, and fade out of a wide view. */
function strokesOf(role: 'street' | 'road', zoom: number, colors: MapColors): [string, number][] {
  const width = 1.7 ** (zoom - 14)
  if (role === 'street') return zoom < 12 ? [] : [[colors.street, 1.5 * width]]
  if (zoom < 9) return []
  return [
    [colors.roadEdge, 3 * width + (zoom < 12 ? 0.4 : 1.2)],
    [colors.road, 3 * width],
  ]
}

/** The same labels are chosen for every tile of a zoom, so that one can run across their edges. */
export function labelsAt(zoom: number, layers: ShapeLayer[]): Label[] {
  if (zoom < LABEL_FROM_ZOOM) return []
  const size = worldSize(zoom)
  const chosen: Label[] = []
  for (const label of layers.flatMap((layer) => layer.labels)) {
    const crowds = (other: Label) =>
      Math.abs(other.x - label.x) * size < LABEL_ROOM.width &&
      Math.abs(other.y - label.y) * size < LABEL_ROOM.height
    if (!chosen.some(crowds)) chosen.push(label)
  }
  return chosen
}

export function drawLabels(
  pen: CanvasRenderingContext2D,
  tile: Tile,
  labels: Label[],
  colors: MapColors,
) {
  pen.font = LABEL_FONT
  pen.letterSpacing = '0.8px'
  pen.textAlign = 'center'
  pen.fillStyle = colors.label
  pen.strokeStyle = colors.land
  pen.lineWidth = 3
  for (const { x, y, name } of labels) {
    const left = x * worldSize(tile.z) - tile.x * TILE_SIZE
    const top = y * worldSize(tile.z) - tile.y * TILE_SIZE
    if (Math.max(Math.abs(left), Math.abs(top)) > 2 * TILE_SIZE) continue
    pen.strokeText(name.toUpperCase(), left, top)
    pen.fillText(name.toUpperCase(), left, top)
  }
}

export function drawShapes(
  pen: CanvasRenderingContext2D,
  tile: Tile,
  layers: ShapeLayer[],
  colors: MapColors,
) {
  pen.fillStyle = colors.water
  pen.fillRect(0, 0, 2 * TILE_SIZE, 2 * TILE_SIZE)
  pen.lineCap = pen.lineJoin = 'round'
  for (const { role, shapes } of layers) {
    if (role === 'street' || role === 'road') {
      const strokes = strokesOf(role, tile.z, colors)
      if (strokes.length === 0) continue
      pen.beginPath()
      eachShapeIn(tile, shapes, (shape, turn) => trace(pen, shape, tile, turn))
      for (const [color, width] of strokes) {
        pen.strokeStyle = color
        pen.lineWidth = width
        pen.stroke()
      }
    } else if (role !== 'label') {
      pen.fillStyle = colors[role === 'world' ? 'backdrop' : role]
      eachShapeIn(tile, shapes, (shape, turn) => {
        pen.beginPath()
        trace(pen, shape, tile, turn)
        pen.fill('evenodd')
      })
    }
  }
}
