import type { Feature } from './feature'

export const bookingsFeature: Feature = {}
