import MiniSearch from 'minisearch'
import { stemmer } from 'stemmer'
import { plainWords } from '@romp/shared'
import { GUIDE, type Page } from './guide'

const wordSet = (words: string) => new Set(words.trim().split(/\s+/))

/** Dropped even inside a phrase, so that "licks her paws" is "licking paws". */
const FILLER = wordSet(
  'a an the my our your his her hers him he she hes shes its their them they some any very really',
)

/** They count only as part of a phrase. */
const COMMON = wordSet(`
  about after again all also am and anything are as at bad be because been before being best but by
  can cant could day did do does doesnt dog dogs doing dont each enough ever every for from get gets
  getting give go goes going good got had has have help how i if im in into is isnt it ive just keep
  keeps know let like little long lot make many me more much need needs new no normal not now of off
  often ok okay old on one or out over please puppy safe seems should since so start still stop
  sure take tell than that then there theres these thing think this time to too up us use want was
  way we week what whats when where which while who why will with wont would year you`)

const SAME_AS: Record<string, string> = {
  poo: 'poop',
  poos: 'poop',
  wee: 'pee',
  weeing: 'pee',
  lead: 'leash',
  pup: 'puppy',
  puppies: 'puppy',
  feet: 'paws',
  foot: 'paws',
  ate: 'eat',
}

const LONGEST_PHRASE = 3

const wordsIn = (text: string) =>
  plainWords(text)
    .split(' ')
    .filter((word) => word && !FILLER.has(word))
    .map((word) => (Object.hasOwn(SAME_AS, word) ? (SAME_AS[word] ?? word) : word))

const singleTerms = (text: string) =>
  wordsIn(text)
    .filter((word) => !COMMON.has(word))
    .map(stemmer)

const phraseTerm = (words: string[]) => words.map(stemmer).join('_')

function phraseTerms(text: string): string[] {
  const words = wordsIn(text)
  return words.flatMap((_, from) =>
    Array.from({ length: LONGEST_PHRASE - 1 }, (_, more) => from + more + 2)
      .filter((to) => to <= words.length)
      .map((to) => phraseTerm(words.slice(from, to))),
  )
}

function buildIndex() {
  const index = new MiniSearch({
    fields: ['names', 'nameParts', 'answer'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  })
  index.addAll(
    GUIDE.map(({ id, title, words, answer }) => ({
      id,
      names: words
        .split(', ')
        .map((name) => phraseTerm(wordsIn(name)))
        .join(' '),
      nameParts: singleTerms(`${title} ${words}`).join(' '),
      answer: singleTerms(answer).join(' '),
    })),
  )
  return index
}

const index = buildIndex()
const pages = new Map(GUIDE.map((page) => [page.id, page]))

const SHORTEST_FUZZY = 7
/** Without one of a page's names, a question must share this many words with the page. */
const WORDS_WITHOUT_A_NAME = 3

const OTHER_ANIMAL =
  /\b(my|our) (cat|kitten|rabbit|hamster|guinea pig|bird|parrot|horse|fish|goldfish|snake|lizard|turtle)s?\b/
const A_DOG = /\b(dogs?|pup|puppy|he|she|him|her|his)\b/

/** The pages that speak to a question, best first. None when the guide does not cover it. */
export function findPages(question: string): Page[] {
  const plain = plainWords(question)
  if (OTHER_ANIMAL.test(plain) && !A_DOG.test(plain)) return []
  const terms = [...new Set([...singleTerms(question), ...phraseTerms(question)])]
  return index
    .search(terms.join(' '), {
      boost: { names: 4, nameParts: 1.5, answer: 1 },
      boostTerm: (term) => (term.includes('_') ? 2 : 1),
      // Only a word that the guide does not know is taken for a misspelling.
      fuzzy: (term) =>
        term.length >= SHORTEST_FUZZY && !term.includes('_') && index.search(term).length === 0
          ? 1
          : false,
    })
    .filter(
      ({ match, queryTerms }) =>
        Object.values(match).flat().includes('names') || queryTerms.length >= WORDS_WITHOUT_A_NAME,
    )
    .flatMap(({ id }) => pages.get(String(id)) ?? [])
}
