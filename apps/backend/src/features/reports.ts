import { reportEndpoints } from '../routes/reports'
import type { Feature } from './feature'

export const reportsFeature: Feature = { endpoints: reportEndpoints }
