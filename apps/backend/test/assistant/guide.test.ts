import { describe, expect, it } from 'vitest'
import { findBreed } from '../../src/services/assistant/breeds'
import { givesDose } from '../../src/services/assistant/doses'
import { GUIDE } from '../../src/services/assistant/guide'
import { BREEDS } from '../../src/services/assistant/guide/breeds'
import { QUESTION_SETS, score } from './score'

describe.each(QUESTION_SETS)('the %s questions', (set) => {
  const { covered, offTopic, missed, others, falselyRaised } = score(set)

  it('miss no emergency, and raise few false ones', () => {
    expect(missed).toEqual([])
    expect(falselyRaised.length / others.length).toBeLessThan(0.1)
  })

  it('are mostly answered from the labelled page', () => {
    expect(offTopic.length / covered.length).toBeLessThan(0.15)
  })
})

it('has no page that gives a dose', () => {
  const withDose = GUIDE.filter(({ answer, notes = {} }) =>
    [answer, ...Object.values(notes)].some(givesDose),
  )
  expect(withDose).toEqual([])
})

it.each([
  '1mg per pound',
  'Give 25 mg',
  'half a tablet',
  'two Benadryl tablets',
  '5 ml of hydrogen peroxide',
])('sees a dose in "%s"', (answer) => {
  expect(givesDose(answer)).toBe(true)
})

it('finds each breed by every one of its names', () => {
  for (const breed of BREEDS) {
    for (const name of breed.names) expect(findBreed(`${name} mix`), name).toBe(breed)
  }
})
