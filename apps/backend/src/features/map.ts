import { mapEndpoints } from '../routes/map'
import type { Feature } from './feature'

export const mapFeature: Feature = { endpoints: mapEndpoints }
