import { motion, SECOND, toPoint, toWorld } from '@romp/shared'
import { Map as LeafletMap } from 'leaflet'
import type { Camera } from '../camera'
import { inView, MAX_ZOOM, MIN_ZOOM, type Pose } from '../view'

/** Leaflet takes these as they are, so the map stops at the poles and goes round without end. */
const POLE_TO_POLE: [number, number][] = [
  [-85, -1e5],
  [85, 1e5],
]

/** A Leaflet map that the camera follows and steers. */
export function openLeafletMap(container: HTMLElement, camera: Camera, still = false) {
  const map = new LeafletMap(container, {
    center: toPoint(camera.view),
    zoom: camera.view.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: POLE_TO_POLE,
    maxBoundsViscosity: 1,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 45,
    // Its CSS zoom reports no frames, so the layers above could not follow it.
    zoomAnimation: false,
    fadeAnimation: false,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    doubleClickZoom: false,
    boxZoom: false,
    dragging: !still,
    touchZoom: !still,
    scrollWheelZoom: !still,
    keyboard: !still,
  })

  function follow() {
    const { x: width, y: height } = map.getSize()
    if (width === 0 || height === 0) return
    camera.moved({ ...toWorld(map.getCenter()), zoom: map.getZoom(), width, height })
  }

  function rest() {
    follow()
    camera.rested()
  }

  function goTo(pose: Pose) {
    const { lat, lng } = toPoint(pose)
    const turns = Math.round((map.getCenter().lng - lng) / 360)
    const near = inView(camera.view, pose, camera.view.height * 2)
    const animate = near && !still && !matchMedia('(prefers-reduced-motion: reduce)').matches
    map.flyTo([lat, lng + 360 * turns], pose.zoom, { animate, duration: motion.slow / SECOND })
  }

  map.on('move', follow).on('moveend', rest)
  map.on('dblclick', ({ latlng }) => {
    if (!still) goTo({ ...toWorld(latlng), zoom: Math.min(MAX_ZOOM, map.getZoom() + 1) })
  })
  // A covered screen has no size. The map keeps its last one, and is there as it was on return.
  const sizes = new ResizeObserver(() => {
    if (container.clientHeight > 0) map.invalidateSize({ animate: false })
  })
  sizes.observe(container)
  const stopSteering = camera.requests.add(goTo)
  rest()

  function close() {
    stopSteering()
    sizes.disconnect()
    map.off('move moveend').remove()
  }
  return { map, close }
}
