import type { Feature } from './feature'

export const rescueFeature: Feature = {}
