import type { Dog } from '@romp/shared'

export const MissingDogButton = (_: { dog: Dog }) => null
