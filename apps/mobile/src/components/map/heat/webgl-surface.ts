import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web'
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas'
import CanvasKitInit, { type CanvasKit, type Surface } from 'canvaskit-wasm/full'
import type { HeatSurface } from './renderer'

/** Pixels for each point. The field is coarser still, so the browser may stretch the rest. */
const DENSITY = 0.5

let loading: Promise<CanvasKit> | undefined

function loadCanvasKit(wasmUrl: string) {
  loading ??= CanvasKitInit({ locateFile: () => wasmUrl }).catch((error: unknown) => {
    loading = undefined
    throw error
  })
  return loading
}

/**
 * Skia on a canvas of our own. Skia's web view draws a frame later than the map under it, and at
 * the screen's full density, of which heat has no need.
 */
export async function openWebGlSurface(element: HTMLCanvasElement, wasmUrl: string) {
  const kit = await loadCanvasKit(wasmUrl)
  const handle = kit.GetWebGLContext(element)
  const context = kit.MakeWebGLContext(handle)
  if (!context) throw new Error('Skia cannot use this WebGL context')
  let target: Surface | null = null

  const surface: HeatSurface = {
    skia: JsiSkApi(kit),
    present(view, draw) {
      const [width, height] = [Math.ceil(view.width * DENSITY), Math.ceil(view.height * DENSITY)]
      if (!target || element.width !== width || element.height !== height) {
        target?.delete()
        Object.assign(element, { width, height })
        element.style.width = `${width / DENSITY}px`
        target = kit.MakeOnScreenGLSurface(context, width, height, kit.ColorSpace.SRGB)
        target?.getCanvas().scale(DENSITY, DENSITY)
      }
      if (!target) return
      const canvas = target.getCanvas()
      canvas.clear(kit.TRANSPARENT)
      draw(new JsiSkCanvas(kit, canvas))
      target.flush()
    },
  }

  function close() {
    target?.delete()
    context?.delete()
    kit.deleteContext(handle)
  }
  return { surface, close }
}
