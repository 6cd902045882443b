import type { MapColors } from '@romp/shared'
import { GridLayer } from 'leaflet'
import { MAX_ZOOM, TILE_SIZE } from '../view'
import { drawLabels, drawShapes, labelsAt, type Tile } from './draw-tile'
import type { Label, ShapeLayer } from './shapes'

/** Between whole zooms a tile is stretched, so it is drawn finer than even a plain screen needs. */
const DENSITY = 2

/** Tiles overlap by a point, or hairlines would show between them at such zooms. */
const SIDE = TILE_SIZE + 1

/** The server's own layers, drawn tile by tile, so that panning costs no redraw. */
export class LocalTiles extends GridLayer {
  private readonly labels = new Map<number, Label[]>()

  constructor(
    private readonly layers: ShapeLayer[],
    private readonly colors: MapColors,
  ) {
    super({ maxZoom: MAX_ZOOM, updateWhenIdle: false, updateInterval: 50 })
    this.on('tileloadstart', ({ tile }) => (tile.style.width = tile.style.height = `${SIDE}px`))
  }

  protected override createTile(tile: Tile) {
    const canvas = document.createElement('canvas')
    canvas.width = canvas.height = SIDE * DENSITY
    // Keeps the drawing off the GPU, which is slow at thousands of thin lines.
    const pen = canvas.getContext('2d', { willReadFrequently: true })
    if (!pen) return canvas
    const labels = this.labels.get(tile.z) ?? labelsAt(tile.z, this.layers)
    this.labels.set(tile.z, labels)
    pen.scale(DENSITY, DENSITY)
    drawShapes(pen, tile, this.layers, this.colors)
    drawLabels(pen, tile, labels, this.colors)
    return canvas
  }
}
