import { formatDistanceStrict } from 'date-fns'
import { DAY, plainWords } from '@romp/shared'
import { describeBreed, findBreed, withoutBreeds } from './breeds'
import { asksForDose } from './doses'
import { GUIDE, type Page } from './guide'
import type { Breed } from './guide/breeds'
import { symptoms } from './guide/symptoms'
import { findPages } from './search'
import { counted, describeSubject, HISTORY_LENGTH, type Subject } from './subject'

export interface GuideAnswer {
  /** A page's id, or `breed`. */
  topic: string
  text: string
}

const MOST_NOTES = 3
const RECENT_MS = 30 * DAY

/** Pages so general that a named breed's own description is the better answer. */
const GENERAL_PAGES = new Set(['choosing-breed', 'mixed-breeds', 'checkups', 'warning-signs'])
const ABOUT_OWN_BREED = /\b((his|her|this|their|dogs|my) breed|prone to|health (problems|issues))\b/

function notesFor({ notes = {} }: Page, { name, stage, size, breed }: Subject): string[] {
  return [stage, ...(breed?.traits ?? []), size]
    .flatMap((key) => (key && notes[key]) ?? [])
    .slice(0, MOST_NOTES)
    .map((note) => note.replaceAll('{name}', () => name))
}

function activityNote({ name, history }: Subject, now: Date): string {
  const lastWeek = history.filter(({ at }) => now.getTime() - at.getTime() < 7 * DAY)
  const lengths = lastWeek.flatMap((each) => ('minutes' in each ? each.minutes : []))
  if (lengths.length === 0)
    return `${name} has no park check-ins in the last 7 days, though I can’t see other walks.`
  const minutes = lengths.reduce((sum, each) => sum + each, 0)
  const atLeast =
    lastWeek.length === history.length && history.length === HISTORY_LENGTH ? 'at least ' : ''
  return `In the last 7 days ${name} had ${atLeast}${counted(lengths.length, 'park visit')}, ${counted(minutes, 'minute')} in all.`
}

function postNote(page: Page, { history }: Subject, now: Date): string[] {
  if (!Object.hasOwn(symptoms, page.id)) return []
  const post = history.find(
    (each) =>
      'caption' in each &&
      now.getTime() - each.at.getTime() < RECENT_MS &&
      findPages(each.caption)[0] === page,
  )
  if (!post) return []
  const ago = formatDistanceStrict(post.at, now)
  return [
    `Your post from ${ago} ago seems to mention this too. If it has gone on since then, call your vet.`,
  ]
}

function tailored(page: Page, subject: Subject | undefined, now: Date): string {
  const general = `${page.title}\n${page.answer}`
  if (!subject) return general
  const activity = page.usesActivity ? [activityNote(subject, now)] : []
  const notes = [...notesFor(page, subject), ...activity, ...postNote(page, subject, now)]
  if (notes.length === 0) return general
  return `${general}\n\nFor ${subject.name} (${describeSubject(subject)})\n${notes.join(' ')}`
}

const withBreed = (page: Page, breed: Breed) =>
  `${page.title}\n${page.answer}\n\n${describeBreed(breed)}`

export function doseRefusal(subject: Subject | undefined, now: Date): GuideAnswer {
  const page = GUIDE.find(({ id }) => id === 'medicines')
  if (!page) throw new Error('The guide has no page on medicines')
  return { topic: page.id, text: tailored(page, subject, now) }
}

/** Null when the guide does not cover the question. */
export function answerFromGuide(
  question: string,
  subject: Subject | undefined,
  now: Date,
): GuideAnswer | null {
  if (asksForDose(question)) return doseRefusal(subject, now)
  const named = findBreed(question)
  const [page] = findPages(withoutBreeds(question))
  const breed = named ?? (ABOUT_OWN_BREED.test(plainWords(question)) ? subject?.breed : undefined)
  if (breed && (!page || GENERAL_PAGES.has(page.id)))
    return { topic: 'breed', text: describeBreed(breed) }
  if (!page) return null
  const isOtherBreed = named && named !== subject?.breed
  return {
    topic: page.id,
    text: isOtherBreed ? withBreed(page, named) : tailored(page, subject, now),
  }
}
