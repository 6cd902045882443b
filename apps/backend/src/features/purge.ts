import type { Feature } from './feature'

export const purgeFeature: Feature = {}
