import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'

interface Props {
  icon: LucideIcon
  title: string
  help: string
  children?: ReactNode
}

/** Stands in for content: nothing here, it failed, or it is done. */
export function Notice({ icon: Icon, title, help, children }: Props) {
  return (
    <div role="status" className="flex flex-col items-center gap-2 px-4 py-12 text-center">
      <Icon size={32} className="text-muted" />
      <h2 className="text-lg font-semibold">{title}</h2>
      <p className="mb-2 max-w-md text-muted">{help}</p>
      {children}
    </div>
  )
}
