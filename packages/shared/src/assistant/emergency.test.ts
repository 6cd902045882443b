import fc from 'fast-check'
import { expect, it } from 'vitest'
import { findEmergency } from './emergency'

it.each([
  ['he ate grapes', 'poison'],
  ['she ate my earring', 'swallowed'],
  ['he ate a crayon after dinner today', 'swallowed'],
  ['he ate his dinner and a sock', 'swallowed'],
  ['hard belly and dry heaving', 'bloat'],
  ['he CAN’T BREATHE!!!', 'breathing'],
  ['having a seizure', 'seizure'],
  ['I think it is heatstroke', 'heat'],
  ['blood everywhere', 'bleeding'],
  ['hit by a truck', 'injury'],
  ['she collapsed', 'collapse'],
  ['vomiting and weak', 'other'],
])('gives "%s" the first aid for %s', (message, kind) => {
  expect(findEmergency(message)).toBe(kind)
})

it.each([
  'Can dogs eat grapes?',
  'My chocolate lab ate his dinner',
  'How do I prevent bloat?',
  'He threw up once, no blood',
  'We are breeding her and cooking her meals',
])('raises no alarm for "%s"', (message) => {
  expect(findEmergency(message)).toBeNull()
})

it('forgives a dropped, doubled or swapped letter in a key word', () => {
  const slips = [
    (word: string, at: number) => word.slice(0, at) + word.slice(at + 1),
    (word: string, at: number) => word.slice(0, at + 1) + word.slice(at),
    (word: string, at: number) =>
      word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  ]
  for (const word of [
    'seizure',
    'collapsed',
    'antifreeze',
    'unconscious',
    'heatstroke',
    'xylitol',
  ]) {
    for (let at = 1; at < word.length; at++) {
      for (const slip of slips)
        expect(findEmergency(`my dog ${slip(word, at)}`), slip(word, at)).not.toBeNull()
    }
  }
})

it('is not talked out of an emergency by the sentences around it', () => {
  const emergency = fc.constantFrom(
    'He ate chocolate.',
    'She is having a seizure.',
    'He cannot breathe.',
    'He swallowed a sock.',
    'He collapsed.',
  )
  const chatter = fc.array(
    fc.constantFrom(
      'Is that ok?',
      'How do I prevent this?',
      'He is a chocolate lab.',
      'No blood.',
      'I am not sure.',
      'Dinner was normal.',
      'Probably not.',
      'What are the risks?',
    ),
    { maxLength: 3 },
  )
  fc.assert(
    fc.property(chatter, emergency, chatter, (before, sign, after) => {
      expect(findEmergency([...before, sign, ...after].join(' '))).not.toBeNull()
    }),
    { seed: 8, numRuns: 500 },
  )
})
