import { checkFileSize, FileRefused, type ImportOptions } from './options'
import { readDelimited } from './read-delimited'
import { readJson } from './read-json'
import type { Table } from './table'

const FORMATS = 'Export it as GeoJSON, Overpass JSON, CSV or TSV.'

/** What publishers also offer, by its first bytes. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^504b0304/, 'a zip archive (a workbook, a shapefile or a KMZ)'],
  [/^1f8b/, 'compressed with gzip'],
  [/^d0cf11e0/, 'an Excel workbook'],
  [/^0000270a/, 'a shapefile'],
  [/^53514c697465/, 'a GeoPackage'],
]

/** A title above a CSV header may start with a bracket too. */
const STARTS_AS_JSON = /^\s*(\{|\[\s*[[\]{"])/

function decoderFor(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true })
  } catch {
    throw new FileRefused(`"${encoding}" is not an encoding. Try windows-1252 or utf-16le.`)
  }
}

function decode(bytes: Uint8Array, encoding = 'UTF-8'): string {
  const start = Buffer.from(bytes.subarray(0, 6)).toString('hex')
  const [, format] = OTHER_FORMATS.find(([mark]) => mark.test(start)) ?? []
  if (format) throw new FileRefused(`The file is ${format}. ${FORMATS}`)

  const decoder = decoderFor(encoding)
  try {
    // Unless it streams, Node 20 reads windows-1252 as Latin-1 and loses ’ and €.
    const text = decoder.decode(bytes, { stream: true }) + decoder.decode()
    if (!text.includes('\0')) return text
  } catch {
    // Refused below, like UTF-16 that passes for UTF-8.
  }
  const likely = /^(feff|00)/.test(start)
    ? 'utf-16be'
    : /^(fffe|..00)/.test(start)
      ? 'utf-16le'
      : 'windows-1252'
  throw new FileRefused(
    `The file is not ${encoding} text, or is damaged. Say what it is with --encoding, such as --encoding ${likely}.`,
  )
}

/** Tells the format from the content, since portals name their downloads freely. */
export function readTable(bytes: Uint8Array, options: ImportOptions): Table {
  checkFileSize(bytes.length)
  const text = decode(bytes, options.encoding)
  const first = /\S/.exec(text)?.[0]
  if (!first) throw new FileRefused('The file is empty.')
  if (first === '<') throw new FileRefused(`The file is XML or a web page. ${FORMATS}`)
  return STARTS_AS_JSON.test(text) ? readJson(text, options) : readDelimited(text, options)
}
