/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
}
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')
const APOSTROPHES = /['’‘`´ʼʻ]/g
const MAX_WORD_LENGTH = 40

/** Scripts written without spaces, where a search may start at any character. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u

/** The words of a text, without case, accents or punctuation. They hold only letters and digits. */
export function wordsOf(text: string): string[] {
  const folded = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(UNPLAIN, (letter) => PLAIN[letter] ?? letter)
  const words = folded.match(/[\p{L}\p{N}]+/gu) ?? []
  return words.map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  )
}

/** Names that differ only in case, accents, spaces or punctuation have the same key. */
export const nameKeyOf = (name: string) => wordsOf(name).join('')

const endingsOf = (word: string) => [...word].map((_, at, letters) => letters.slice(at).join(''))

/** Every word by which a text is found: "Off-Leash" by "offleash", and "PetSmart" by "smart". */
export function findableBy(text: string): string[] {
  const words = wordsOf(text)
  const joined = wordsOf(text.replace(/[-.&/]/g, ''))
  const parted = wordsOf(text.replace(APOSTROPHES, ' ').replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
  const inner = words.filter((word) => UNSPACED.test(word)).flatMap(endingsOf)
  return [...new Set([...words, ...joined, ...parted.filter((word) => word.length > 1), ...inner])]
}
