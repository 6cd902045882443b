// Not the package's root, which on the web cannot be loaded before CanvasKit.
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
  type SkCanvas,
  type Skia,
  type SkShader,
} from '@shopify/react-native-skia/lib/module/skia/types'
import type { Size } from '../view'
import type { HeatField } from './field'
import { RAMP_LENGTH, rampOf, type HeatLook } from './scale'

export type SkiaParts = Pick<Skia, 'Data' | 'Image' | 'Paint' | 'RuntimeEffect'>

const COLOUR_BY_STRENGTH = `
  uniform shader field;
  uniform shader ramp;
  half4 main(float2 at) { return ramp.eval(float2(field.eval(at).a * ${RAMP_LENGTH - 1} + 0.5, 0.5)); }
`

/** Colours a field of strengths. It is one draw call, however many parks are lit. */
export class HeatPainter {
  private readonly effect
  private readonly paint
  private ramp?: SkShader
  private strengths?: SkShader

  constructor(private readonly skia: SkiaParts) {
    this.effect = skia.RuntimeEffect.Make(COLOUR_BY_STRENGTH)
    this.paint = skia.Paint()
  }

  setLook(look: HeatLook) {
    this.ramp?.dispose()
    this.ramp = this.shaderOf(rampOf(look), RAMP_LENGTH, 1, ColorType.RGBA_8888)
    this.compose()
  }

  /** Takes a copy of the field as it is now. */
  load({ cells, columns, rows }: HeatField) {
    this.strengths?.dispose()
    this.strengths = this.shaderOf(cells, columns, rows, ColorType.Alpha_8)
    this.compose()
  }

  /** Draws the field that was loaded last, a unit for each cell. */
  draw(canvas: SkCanvas, size: Size) {
    if (this.effect && this.ramp && this.strengths)
      canvas.drawRect({ x: 0, y: 0, ...size }, this.paint)
  }

  dispose() {
    for (const held of [this.strengths, this.ramp, this.paint, this.effect]) held?.dispose()
  }

  private shaderOf(pixels: Uint8Array, width: number, height: number, colorType: ColorType) {
    const bytes = this.skia.Data.fromBytes(pixels)
    const format = { width, height, colorType, alphaType: AlphaType.Unpremul }
    const image = this.skia.Image.MakeImage(format, bytes, pixels.length / height)
    const { Clamp } = TileMode
    const shader = image?.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None)
    image?.dispose()
    bytes.dispose()
    return shader
  }

  private compose() {
    if (!this.effect || !this.ramp || !this.strengths) return
    const shader = this.effect.makeShaderWithChildren([], [this.strengths, this.ramp])
    this.paint.setShader(shader)
    shader.dispose()
  }
}
