import type { ReactNode } from 'react'
import type { ImportOutcome } from '@romp/shared'
import { formatCount, formatPoint, KIND_NAME, whereabouts } from '../../lib/format'

function Rows({ caption, head, rows }: { caption: string; head: string[]; rows: ReactNode[][] }) {
  if (rows.length === 0) return null
  return (
    <table className="w-full text-left text-sm">
      <caption className="pb-1 text-left text-base font-semibold">{caption}</caption>
      <thead className="text-muted">
        <tr>
          {head.map((name) => (
            <th key={name} className="py-2 pr-3 font-normal">
              {name}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells, row) => (
          <tr key={row} className="border-t align-top">
            {cells.map((cell, column) => (
              <td key={column} className="py-2 pr-3">
                {cell}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  )
}

export function ImportReport({ outcome }: { outcome: ImportOutcome }) {
  const { added, updated, unchanged, skipped, firstPlaces, firstSkipped, notes } = outcome
  const totals = {
    New: added,
    Changed: updated - unchanged,
    Unchanged: unchanged,
    Skipped: skipped,
  }
  return (
    <>
      <dl className="grid grid-cols-2 gap-2 sm:grid-cols-4">
        {Object.entries(totals).map(([label, count]) => (
          <div key={label} className="rounded-xl bg-tint p-3">
            <dt className="text-sm text-muted">{label}</dt>
            <dd className="text-2xl font-semibold">{formatCount(count)}</dd>
          </div>
        ))}
      </dl>
      {notes.map((note) => (
        <p key={note}>{note}</p>
      ))}
      <Rows
        caption="The first places in the file"
        head={['Name', 'Kind', 'Address', 'Position']}
        rows={firstPlaces.map((place) => [
          place.name || 'No name',
          KIND_NAME[place.kind],
          whereabouts(place),
          formatPoint(place),
        ])}
      />
      <Rows
        caption={skipped > firstSkipped.length ? 'The first skipped rows' : 'Skipped rows'}
        head={['Where', 'Name', 'Why']}
        rows={firstSkipped.map(({ where, name, reason }) => [where, name, reason])}
      />
    </>
  )
}
