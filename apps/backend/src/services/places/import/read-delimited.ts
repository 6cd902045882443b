import { CsvError, parse, type Options } from 'csv-parse/sync'
import { countKnownColumns } from './columns'
import { checkRowCount, FileRefused, type ImportOptions } from './options'
import { cellsOf, tidy, type Row, type Table } from './table'

const DELIMITERS = [',', ';', '\t', '|']
/** How far down a header may stand, below titles and notes. */
const HEADER_SEARCH_ROWS = 20
const HEADER_SEARCH_CHARACTERS = 64 * 1024

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
}

/** Of the first rows, read with each delimiter, the one with most known column names, else the widest. */
function findHeader(text: string, options: ImportOptions) {
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS)
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(start, {
      ...LENIENT,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    }).map((record, at) => {
      const columns = record.map(tidy)
      const width = columns.filter(Boolean).length
      const known = width > 1 ? countKnownColumns(columns, options) : 0
      // One known name may be a value, such as a park called "Water".
      return { delimiter, at, columns, width, known: at === 0 || known > 1 ? known : 0 }
    }),
  )
  const [best] = candidates.sort((a, b) => b.known - a.known || b.width - a.width || a.at - b.at)
  if (!best) throw new FileRefused('The file has no header row. Is a quote left open?')
  return best
}

function rowOf(columns: string[], record: string[], line: number): Row {
  const cells = cellsOf(record.map((value, at) => [columns[at] ?? '', value]))
  const isTooLong = record.slice(columns.length).some((value) => tidy(value) !== '')
  const fault = isTooLong ? 'more cells than the header has (is a comma not in quotes?)' : undefined
  return { where: `line ${line}`, cells, fault }
}

/** CSV and TSV, as a portal exports them or a spreadsheet saves them. */
export function readDelimited(text: string, options: ImportOptions): Table {
  const { delimiter, at, columns } = findHeader(text, options)
  const rows: Row[] = []
  let lastLine = 0
  try {
    parse(text, {
      ...LENIENT,
      delimiter,
      // Trimming lets a quote open after ", ", but would swallow a tab.
      ltrim: delimiter !== '\t',
      from: at + 2,
      on_record(record, { lines }) {
        const row = rowOf(columns, record, lines)
        if (row.cells.size > 0) checkRowCount(rows.push(row))
        lastLine = lines
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const cause = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'A quote is never closed.' : error.message
    throw new FileRefused(`The file cannot be read past line ${lastLine || at + 1}. ${cause}`)
  }
  return { columns: [...new Set(columns.filter(Boolean))], rows, hasGeometry: false }
}
