/** One record of a file, whatever its format. */
export interface Row {
  /** How to find it in the file, such as "line 12". */
  where: string
  /** Only the cells that hold something. */
  cells: Map<string, string>
  /** GeoJSON, not yet checked. */
  geometry?: unknown
  /** Why it cannot be read at all. */
  fault?: string
}

export interface Table {
  columns: string[]
  rows: Row[]
  /** The format itself carries positions, so no column has to. */
  hasGeometry: boolean
}

const NOTHING = /^(?:null|nan|n\/a|#n\/a|<null>|-+)$/i

/** One line of storable text. What exports write for "nothing" becomes empty. */
export function tidy(text: string): string {
  const line = text
    .replace(/[\p{Surrogate}\u200B\uFEFF]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize()
  return NOTHING.test(line) ? '' : line
}

function cellText(value: unknown): string {
  if (typeof value === 'string') return tidy(value)
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : ''
}

export function cellsOf(entries: [column: string, value: unknown][]): Row['cells'] {
  const cells = new Map<string, string>()
  for (const [column, value] of entries) {
    const text = cellText(value)
    if (text && !cells.has(column)) cells.set(column, text)
  }
  return cells
}

/** A value as a message shows it. */
export const quoted = (text: string) => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`
