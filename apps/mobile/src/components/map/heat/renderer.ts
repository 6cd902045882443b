import type { SkCanvas } from '@shopify/react-native-skia/lib/module/skia/types'
import type { Camera } from '../camera'
import type { MapView, Size } from '../view'
import { HeatField, type Placement } from './field'
import { Glows, type Spot } from './glows'
import { HeatPainter, type SkiaParts } from './painter'
import type { HeatLook } from './scale'

/** Where Skia's drawing ends up: a picture on a phone, a WebGL canvas on the web. */
export interface HeatSurface {
  skia: SkiaParts
  /** Replaces the picture with what `draw` puts on an empty canvas. */
  present(size: Size, draw: (canvas: SkCanvas) => void): void
  /** Moves the picture, which is all that most frames of a pan need. */
  place(placement: Placement): void
}

/** Keeps heat on a surface in step with a camera and with counts. At rest it does no work. */
export class HeatRenderer {
  private readonly glows: Glows
  private readonly painter: HeatPainter
  private readonly stopFollowing: () => void
  private field?: HeatField
  private frame?: number

  constructor(
    private readonly surface: HeatSurface,
    private readonly camera: Camera,
    easeMs: number,
  ) {
    this.glows = new Glows(easeMs)
    this.painter = new HeatPainter(surface.skia)
    this.stopFollowing = camera.moves.add((view) => this.follow(view))
  }

  setLook(look: HeatLook) {
    this.painter.setLook(look)
    this.requestFrame()
  }

  /** These are now all the lit parks. */
  show(spots: Spot[]) {
    this.glows.replace(spots, performance.now())
    if (!this.glows.settled) this.requestFrame()
  }

  /** These parks changed. */
  update(spots: Spot[]) {
    this.glows.update(spots, performance.now())
    if (!this.glows.settled) this.requestFrame()
  }

  dispose() {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame)
    this.stopFollowing()
    this.painter.dispose()
  }

  private requestFrame() {
    this.frame ??= requestAnimationFrame(() => {
      this.frame = undefined
      this.paint()
      if (!this.glows.settled) this.requestFrame()
    })
  }

  private follow(view: MapView) {
    if (this.field?.serves(view)) this.surface.place(this.field.placeIn(view))
    else this.paint()
  }

  private paint() {
    const { view } = this.camera
    const changed = this.glows.advance(performance.now())
    if (this.field?.serves(view)) this.field.drawAround(changed, this.glows.all)
    else {
      this.field = new HeatField(view)
      this.field.drawAll(this.glows.all)
    }
    const size = { width: this.field.columns, height: this.field.rows }
    this.painter.load(this.field)
    this.surface.present(size, (canvas) => this.painter.draw(canvas, size))
    this.surface.place(this.field.placeIn(view))
  }
}
