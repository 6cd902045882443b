import type { ReactNode } from 'react'
import type { Person } from '@romp/shared'
import { Avatar } from './Avatar'

interface Props {
  title: string
  subtitle: string
  person?: Person
  badges?: ReactNode
  /** Labelled lines. An empty one is left out. */
  facts?: Record<string, ReactNode>
  actions?: ReactNode
}

export function ItemCard({ title, subtitle, person, badges, facts = {}, actions }: Props) {
  const shown = Object.entries(facts).filter(([, value]) => Boolean(value))
  return (
    <article aria-label={title} className="card flex flex-wrap items-center gap-4">
      <header className="flex grow basis-56 items-center gap-3">
        {person && <Avatar person={person} />}
        <div>
          <div className="flex flex-wrap items-center gap-x-2">
            <h2 className="text-lg/6 font-semibold">{title}</h2>
            {badges}
          </div>
          <p className="text-sm text-muted">{subtitle}</p>
        </div>
      </header>
      {shown.length > 0 && (
        <dl className="grid w-full gap-2">
          {shown.map(([label, value]) => (
            <div key={label} className="grid gap-x-4 sm:grid-cols-[8rem_1fr]">
              <dt className="text-sm/6 text-muted">{label}</dt>
              <dd className="whitespace-pre-line">{value}</dd>
            </div>
          ))}
        </dl>
      )}
      {actions && <footer className="flex flex-wrap gap-2">{actions}</footer>}
    </article>
  )
}
