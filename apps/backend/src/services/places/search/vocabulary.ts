import { sql } from 'drizzle-orm'
import type { Context } from '../../../context'
import { otherFormsOf, slipsOf } from './spellings'

/** A typed word, as the saved words that it may stand for. */
export interface Term {
  /** Alternatives in tsquery syntax. `wordsOf` leaves nothing in a word that would need escaping. */
  forms: string[]
  /** Roughly how many places have one of them. */
  uses: number
}

interface Guess {
  word: string
  isStart: boolean
}

/** A start shared by more words than this is taken to be everywhere. */
const WORDS_COUNTED = 40
const MAX_CORRECTIONS = 12
/** A shorter word is corrected only to whole words, since nearly anything starts like it. */
const SHORTEST_UNFINISHED = 5

export async function learnWords(ctx: Context, words: string[]): Promise<void> {
  // In one order, so that two writers cannot deadlock.
  await ctx.db.execute(sql`
    insert into place_words (word, uses)
    select word, count(*) from unnest(${sql.param(words)}::text[]) as word group by word order by word
    on conflict (word) do update set uses = place_words.uses + excluded.uses`)
}

/** The guesses that some place bears out, most used first. Each costs one probe of an index. */
async function confirmed(ctx: Context, guesses: Guess[]) {
  const { rows } = await ctx.db.execute<{ at: number; words: number; uses: number }>(sql`
    select at::int - 1 as at, count(*)::int as words, sum(known.uses)::int as uses
    from unnest(
      ${sql.param(guesses.map(({ word }) => word))}::text[],
      ${sql.param(guesses.map(({ word, isStart }) => (isStart ? `${word}\u{10FFFF}` : word)))}::text[]
    ) with ordinality as guess(low, high, at),
    lateral (
      select uses from place_words where word ~>=~ low and word ~<=~ high
      order by word using ~<~ limit ${WORDS_COUNTED}
    ) as known
    group by at order by 3 desc, 1`)
  return rows.flatMap(({ at, words, uses }) => {
    const guess = guesses[at]
    return guess ? { ...guess, uses: words < WORDS_COUNTED ? uses : Infinity } : []
  })
}

async function termOf(ctx: Context, guesses: Guess[]): Promise<Term> {
  const known = guesses.length > 0 ? (await confirmed(ctx, guesses)).slice(0, MAX_CORRECTIONS) : []
  return {
    forms: known.map(({ word, isStart }) => `'${word}'${isStart ? ':*' : ''}`),
    uses: known.reduce((sum, { uses }) => sum + uses, 0),
  }
}

/** Words that start as typed, and their short or long forms. */
export const asTyped = (ctx: Context, word: string) =>
  termOf(ctx, [
    { word, isStart: true },
    ...otherFormsOf(word).map((form) => ({ word: form, isStart: false })),
  ])

/** Words that are one slip from what was typed. */
export const asMeant = (ctx: Context, word: string) =>
  termOf(
    ctx,
    slipsOf(word).map((slip) => ({ word: slip, isStart: word.length >= SHORTEST_UNFINISHED })),
  )
