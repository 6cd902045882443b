import type { OpeningHours } from '@romp/shared'
import { readHours } from '../hours'
import type { Columns, Field } from './columns'
import type { ImportOptions } from './options'
import { tidy, type Row } from './table'
import { flagIn, ratingIn } from './values'

/** Longer text is cut. */
const MAX_TEXT_LENGTH = 255

/** What a row says of a place. A fact that it does not give is undefined. */
export interface Facts {
  name?: string
  address?: string
  city?: string
  state?: string
  hoursJson?: OpeningHours
  rating?: number
  fenced?: boolean
  water?: boolean
}

function cut(text: string | undefined): string | undefined {
  if (!text) return undefined
  return text.length > MAX_TEXT_LENGTH ? `${tidy(text.slice(0, MAX_TEXT_LENGTH - 1))}…` : text
}

export function factsOf(columns: Columns, row: Row, options: ImportOptions): Facts {
  const text = (field: Field) => cut(columns.read(row, field))
  const first = <Value>(field: Field, read: (text: string) => Value | undefined) =>
    columns
      .of(field)
      .map((column) => row.cells.get(column))
      .map((cell) => (cell === undefined ? undefined : read(cell)))
      .find((value) => value !== undefined)

  const street = text('street') && [text('houseNumber'), text('street')].filter(Boolean).join(' ')
  const hours = text('hours')
  return {
    name: text('name'),
    address: cut([text('address') ?? street, text('suburb')].filter(Boolean).join(', ')),
    city: text('city') ?? cut(tidy(options.city ?? '')),
    state: text('state') ?? cut(tidy(options.state ?? '')),
    // Cut hours could be read as different ones.
    hoursJson: hours?.endsWith('…') ? { text: hours, week: null } : first('hours', readHours),
    rating: first('rating', ratingIn),
    fenced: first('fenced', flagIn),
    water: first('water', flagIn),
  }
}
