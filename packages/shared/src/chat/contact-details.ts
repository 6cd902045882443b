const EMAIL = /[^\s@]@[\w-]+\.[a-z]/i

/** Endings that are not also words, since "good.dog" and "ok.me too" only lack a space. */
const BARE_ENDINGS =
  'com|net|org|edu|gov|info|biz|io|co|app|dev|xyz|uk|ca|au|nz|ie|de|fr|es|nl|eu|ly|gg|tv'

const LINKS = [
  /[a-z]:\/\/\S/i,
  /\bwww\.\w/i,
  /\w\.[a-z]{2,24}\/\w/i,
  new RegExp(String.raw`\w\.(?:${BARE_ENDINGS})\b(?!-)`, 'i'),
]

const YEAR = String.raw`(?:19|20)\d\d`
const MONTH = '(?:0?[1-9]|1[0-2])'
const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`
const clock = (mark: string) => String.raw`(?:[01]?\d|2[0-4])${mark}[0-5]\d`

const DATES_AND_TIMES = [
  ...['-', String.raw`\.`, '/'].flatMap((mark) => [
    [YEAR, MONTH, DAY].join(mark),
    [DAY, MONTH, YEAR].join(mark),
    [MONTH, DAY, YEAR].join(mark),
  ]),
  `${clock('[:.]')} ?- ?${clock('[:.]')}`,
  clock(':'),
]

/** Only when it stands alone: the middle of a longer number is not a date. */
const DATE_OR_TIME = new RegExp(
  String.raw`(?<![\d+]|\d[.-])(?:${DATES_AND_TIMES.join('|')})(?![.-]?\d)`,
  'g',
)

const SEVEN_DIGITS = /\d(?:[ .()[\]+-]{0,3}\d){6}/

/** Whether a message holds an e-mail address, a link, or what may be a phone number. */
export function hasContactDetails(body: string): boolean {
  const plain = body.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-')
  return (
    EMAIL.test(plain) ||
    LINKS.some((link) => link.test(plain)) ||
    SEVEN_DIGITS.test(plain.replace(DATE_OR_TIME, '#'))
  )
}
