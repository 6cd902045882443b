import { mountBasemapFiles, placeEndpoints } from '../routes/places'
import type { Feature } from './feature'

export const placesFeature: Feature = { endpoints: placeEndpoints, mount: mountBasemapFiles }
