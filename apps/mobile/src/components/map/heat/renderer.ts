import type { SkCanvas } from '@shopify/react-native-skia/lib/module/skia/types'
import type { Camera } from '../camera'
import type { MapView } from '../view'
import { HeatField } from './field'
import { Glows, type Spot } from './glows'
import { HeatPainter, type SkiaParts } from './painter'
import type { HeatLook } from './scale'

/** Where Skia's drawing ends up: a picture on a phone, a WebGL canvas on the web. */
export interface HeatSurface {
  skia: SkiaParts
  /** Shows what `draw` puts on an empty canvas the size of the view. */
  present(view: MapView, draw: (canvas: SkCanvas) => void): void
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
    this.stopFollowing = camera.moves.add(() => this.paint())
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

  private paint() {
    const { view } = this.camera
    const field = this.fieldFor(view)
    this.surface.present(view, (canvas) => this.painter.draw(canvas, field, view))
  }

  private fieldFor(view: MapView): HeatField {
    const changed = this.glows.advance(performance.now())
    if (!this.field?.serves(view)) {
      this.field = new HeatField(view)
      this.field.drawAll(this.glows.all)
    } else if (changed.length > 0) this.field.drawAround(changed, this.glows.all)
    else return this.field
    this.painter.load(this.field)
    return this.field
  }
}
