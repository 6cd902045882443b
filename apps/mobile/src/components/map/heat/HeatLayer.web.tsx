import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { useEffect, useRef, useState } from 'react'
import type { HeatSurface } from './renderer'
import { useHeatRenderer, type HeatLayerProps } from './use-heat-renderer'

/** The first call for a context decides these. Heat has no edges to smooth. */
const PLAIN = { antialias: false, depth: false }

/** Fetches Skia only now, and only with WebGL. Without it the pins still carry the levels. */
async function openSurface(canvas: HTMLCanvasElement) {
  if (!canvas.getContext('webgl2', PLAIN)) return
  const { openWebGlSurface } = await import('./webgl-surface')
  return openWebGlSurface(canvas, wasmUrl)
}

export function HeatLayer(props: HeatLayerProps) {
  const holder = useRef<HTMLDivElement>(null)
  const [surface, setSurface] = useState<HeatSurface>()
  const [attempt, setAttempt] = useState(0)
  useHeatRenderer(surface, props)

  useEffect(() => {
    const canvas = document.createElement('canvas')
    holder.current?.append(canvas)
    const life = new AbortController()
    const { signal } = life
    const again = () => setAttempt(attempt + 1)
    // A browser may take the context from a tab in the background. A new canvas gets a new one.
    canvas.addEventListener('webglcontextlost', again, { signal })
    const opening = openSurface(canvas).catch(
      () => void addEventListener('online', again, { signal }),
    )
    void opening.then((opened) => signal.aborted || setSurface(opened?.surface))
    return () => {
      life.abort()
      canvas.remove()
      setSurface(undefined)
      void opening.then((opened) => opened?.close())
    }
  }, [attempt])

  return <div ref={holder} data-testid="heat" style={{ position: 'absolute', inset: 0 }} />
}
