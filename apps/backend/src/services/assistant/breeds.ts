import { plainWords } from '@romp/shared'
import { BREEDS, type Breed } from './guide/breeds'
import type { Trait } from './guide/topic'

/** Longest first, so that "French Bulldog" is not read as "Bulldog". */
const NAMES = BREEDS.flatMap((breed) =>
  breed.names.map((name) => ({ breed, name: plainWords(name) })),
)
  .sort((a, b) => b.name.length - a.name.length)
  .map(({ breed, name }) => ({
    breed,
    pattern: new RegExp(`\\b${name.replace(/y$/, '(y|ie)')}(s|es)?\\b`),
  }))

export function findBreed(text: string): Breed | undefined {
  const words = plainWords(text)
  return NAMES.find(({ pattern }) => pattern.test(words))?.breed
}

/** So that a "chocolate lab" or a "cattle dog" does not lead the search astray. */
export const withoutBreeds = (text: string) =>
  NAMES.reduce(
    (words, { pattern }) => words.replace(pattern, 'dog'),
    plainWords(text).replace(/\bchocolate (?=lab)/, ''),
  )

const NEEDS: Partial<Record<Trait, string>> = {
  energetic: 'Plan on about two hours of exercise a day for an adult, plus training or games.',
  flatFaced: 'The short muzzle makes heat and hard exercise risky.',
  doubleCoat: 'The double coat sheds heavily.',
  growingCoat: 'The coat sheds little but needs frequent combing and regular trims.',
  hunter: 'The urge to hunt makes off-leash walks harder.',
}

export function describeBreed({ names, size, traits, character, health }: Breed): string {
  const needs = traits.flatMap((trait) => NEEDS[trait] ?? [])
  return [
    `The ${names[0]} is a ${size} breed, typically ${character}.`,
    ...needs,
    `It is prone to ${health}. Every dog is an individual, so take this as a starting point.`,
  ].join(' ')
}
