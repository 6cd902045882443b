declare module 'd3-geo-projection' {
  import type { GeoProjection } from 'd3-geo'

  export function geoProject<Shape>(shape: Shape, projection: GeoProjection): Shape
}
