import { wordsOf } from '../search/words'

/** With a decimal point or comma. Neither coordinates nor ratings are large enough to have thousands. */
export function numberIn(text: string): number | undefined {
  const plain = text.normalize('NFKC').replace(/^'/, '').replace(/^[−–]/, '-').replace(',', '.')
  return /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : undefined
}

/** Decimal degrees, with a sign or a hemisphere: "-73.98", "73,98 W", "40.7° N". */
export function degreesIn(text: string): number | undefined {
  const hemisphere = /^[NSEW]|[NSEW]$/i.exec(text)?.[0] ?? ''
  const degrees = numberIn(text.replace(hemisphere, '').replace(/[°º]/, '').trim())
  return degrees !== undefined && /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees
}

const YES =
  /^(yes|y|true|t|x|ja|wahr|oui|vrai|si|sim|full|fully|(fully )?fenced|fence|wall|hedge|[1-9]\d*( 0+)?)$/
/** A dog can leave a park that is partly fenced. */
const NO =
  /^(no|n|false|f|nein|falsch|non|faux|nee|nao|none|keine|unfenced|not fenced|part(ial|ially|ly)( fenced)?|teilweise|0( 0+)?)$/

/** Anything that is neither a yes nor a no is unknown. */
export function flagIn(text: string): boolean | undefined {
  if (/^[✓✔]/u.test(text)) return true
  const words = wordsOf(text).join(' ')
  if (YES.test(words)) return true
  return NO.test(words) ? false : undefined
}

/** Out of 5. Exports write 0 for "not rated". */
export function ratingIn(text: string): number | undefined {
  const rating = numberIn(text.replace(/ ?\/ ?5$/, ''))
  return rating !== undefined && rating >= 1 && rating <= 5
    ? Math.round(rating * 10) / 10
    : undefined
}
