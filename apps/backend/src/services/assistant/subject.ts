import { differenceInMonths } from 'date-fns'
import type { DogSize } from '@romp/shared'
import type { DogRow } from '../../db/schema/dogs'
import { findBreed } from './breeds'
import type { Breed } from './guide/breeds'
import type { LifeStage } from './guide/topic'

export const HISTORY_LENGTH = 20

export type Happening = { at: Date } & ({ minutes: number; park: string } | { caption: string })

/** The dog that a question is about. */
export interface Subject {
  name: string
  breedName: string
  breed?: Breed
  size?: DogSize
  ageMonths?: number
  stage?: LifeStage
  /** Its latest posts and park visits, newest first. */
  history: Happening[]
}

/** The age in months at which each stage ends. Bigger dogs grow up later and age sooner. */
const STAGE_ENDS: Record<DogSize, [puppy: number, adolescent: number, adult: number]> = {
  small: [7, 15, 120],
  medium: [8, 18, 96],
  large: [9, 24, 84],
  giant: [12, 30, 72],
}

function lifeStage(ageMonths: number, size: DogSize = 'medium'): LifeStage {
  const [puppy, adolescent, adult] = STAGE_ENDS[size]
  if (ageMonths < puppy) return 'puppy'
  if (ageMonths < adolescent) return 'adolescent'
  return ageMonths < adult ? 'adult' : 'senior'
}

export function subjectOf(dog: DogRow, history: Happening[], now: Date): Subject {
  const breed = findBreed(dog.breed)
  const size = dog.size ?? breed?.size
  const subject = { name: dog.name, breedName: dog.breed, breed, size, history }
  if (!dog.birthDate) return subject
  const ageMonths = Math.max(0, differenceInMonths(now, new Date(dog.birthDate)))
  return { ...subject, ageMonths, stage: lifeStage(ageMonths, size) }
}

export const counted = (count: number, unit: string) => `${count} ${unit}${count === 1 ? '' : 's'}`

/** Such as "Beagle, 4 months old". */
export function describeSubject({ breedName, ageMonths }: Subject): string {
  if (ageMonths === undefined) return breedName
  const age =
    ageMonths < 24 ? counted(ageMonths, 'month') : counted(Math.floor(ageMonths / 12), 'year')
  return `${breedName}, ${age} old`
}
