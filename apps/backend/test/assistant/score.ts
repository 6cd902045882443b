import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import { findEmergency } from '@romp/shared'
import { answerFromGuide } from '../../src/services/assistant/guide-answer'

export const QUESTION_SETS = ['tuning', 'tuning-hard', 'blind', 'blind-2', 'blind-3', 'held-out']

/** A label is `emergency`, `unknown`, `breed` or the id of a page of the guide. */
interface Labelled {
  label: string
  question: string
}

const outcomeOf = (question: string) =>
  findEmergency(question)
    ? 'emergency'
    : (answerFromGuide(question, undefined, new Date(0))?.topic ?? 'unknown')

/** Runs one file of model-labelled questions past the emergency rule and the guide. */
export function score(set: string) {
  const file = readFileSync(new URL(`questions/${set}.tsv`, import.meta.url))
  const rows = parse<Labelled>(file, { columns: true, delimiter: '\t', quote: false }).map(
    (row) => ({
      ...row,
      outcome: outcomeOf(row.question),
    }),
  )
  const emergencies = rows.filter(({ label }) => label === 'emergency')
  const others = rows.filter(({ label }) => label !== 'emergency')
  const covered = others.filter(({ label }) => label !== 'unknown')
  const uncovered = others.filter(({ label }) => label === 'unknown')
  const wrong = (some: typeof rows) => some.filter(({ label, outcome }) => label !== outcome)
  return {
    covered,
    offTopic: wrong(covered),
    uncovered,
    answeredAnyway: wrong(uncovered),
    emergencies,
    missed: wrong(emergencies),
    others,
    falselyRaised: others.filter(({ outcome }) => outcome === 'emergency'),
  }
}
