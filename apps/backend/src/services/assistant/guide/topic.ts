import type { DogSize } from '@romp/shared'

export type LifeStage = 'puppy' | 'adolescent' | 'adult' | 'senior'

export type Trait =
  | 'flatFaced'
  | 'deepChested'
  | 'longBacked'
  | 'doubleCoat'
  | 'growingCoat'
  | 'thinCoat'
  | 'dropEars'
  | 'energetic'
  | 'herder'
  | 'hunter'
  | 'gainsWeight'

/** One page of the guide. No page gives the dose of a medicine. */
export interface Topic {
  title: string
  /** What owners call it, in US and British English. The search weighs these above the answer. */
  words: string
  answer: string
  /** Added for the dogs that they fit. `{name}` stands for the dog. */
  notes?: Partial<Record<LifeStage | DogSize | Trait, string>>
  /** The dog's recent park visits bear on the answer. */
  usesActivity?: true
}

export type Chapter = Record<string, Topic>
