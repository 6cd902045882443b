import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web'
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas'
import CanvasKitInit, { type CanvasKit, type Surface } from 'canvaskit-wasm/full'
import type { HeatSurface } from './renderer'

let loading: Promise<CanvasKit> | undefined

function loadCanvasKit(wasmUrl: string) {
  loading ??= CanvasKitInit({ locateFile: () => wasmUrl }).catch((error: unknown) => {
    loading = undefined
    throw error
  })
  return loading
}

/**
 * Skia on a canvas of our own, a pixel for each cell, which the browser moves and stretches. Skia's
 * web view would draw a frame later than the map under it, and at the screen's full density.
 */
export async function openWebGlSurface(element: HTMLCanvasElement, wasmUrl: string) {
  const kit = await loadCanvasKit(wasmUrl)
  const handle = kit.GetWebGLContext(element)
  const context = kit.MakeWebGLContext(handle)
  if (!context) throw new Error('Skia cannot use this WebGL context')
  Object.assign(element.style, { position: 'absolute', transformOrigin: '0 0' })
  let target: Surface | null = null

  const surface: HeatSurface = {
    skia: JsiSkApi(kit),
    present({ width, height }, draw) {
      if (!target || element.width !== width || element.height !== height) {
        target?.delete()
        Object.assign(element, { width, height })
        target = kit.MakeOnScreenGLSurface(context, width, height, kit.ColorSpace.SRGB)
      }
      if (!target) return
      const canvas = target.getCanvas()
      canvas.clear(kit.TRANSPARENT)
      draw(new JsiSkCanvas(kit, canvas))
      target.flush()
    },
    place({ left, top, scale }) {
      element.style.transform = `translate(${left}px, ${top}px) scale(${scale})`
    },
  }

  function close() {
    target?.delete()
    context?.delete()
    kit.deleteContext(handle)
  }
  return { surface, close }
}
