const SHORT_FORMS = [
  ['st', 'street'],
  ['st', 'saint'],
  ['ave', 'avenue'],
  ['rd', 'road'],
  ['blvd', 'boulevard'],
  ['dr', 'drive'],
  ['ln', 'lane'],
  ['sq', 'square'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]

/** "street" gives "st", and "st" gives "street" and "saint". */
export const otherFormsOf = (word: string) =>
  SHORT_FORMS.filter((forms) => forms.includes(word)).flatMap((forms) =>
    forms.filter((form) => form !== word),
  )

/** As `wordsOf` leaves them. */
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиіклмнопрстуфхцчшщъыьэюяє',
  'αβγδεζηθικλμνξοπρστυφχψω',
]

/** A shorter word is one slip away from too many others. */
const SHORTEST_CORRECTED = 4
const LONGEST_CORRECTED = 24

/** What a word would be without one slip: a letter missed, added, wrong, or swapped with the next. */
export function slipsOf(word: string): string[] {
  const letters = [...word]
  if (letters.length < SHORTEST_CORRECTED || letters.length > LONGEST_CORRECTED) return []
  // House 120 is no guess for house 128.
  if (/^\d/.test(word)) return []
  const alphabet = [...(ALPHABETS.find((all) => letters.some((one) => all.includes(one))) ?? '')]
  const slips = letters.flatMap((letter, at) =>
    [
      letters.toSpliced(at, 1),
      letters.toSpliced(at, 2, letters[at + 1] ?? '', letter),
      ...alphabet.flatMap((other) => [letters.with(at, other), letters.toSpliced(at, 0, other)]),
    ].map((slip) => slip.join('')),
  )
  return [...new Set(slips)].filter((slip) => slip !== word)
}
