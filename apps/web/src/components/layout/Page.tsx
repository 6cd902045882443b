import type { ReactNode } from 'react'
import { PRODUCT_NAME } from '@romp/shared'
import { useOnline } from '../../hooks/use-online'

export interface PageProps {
  title: string
  about: string
  children: ReactNode
}

export function Page({ title, about, children }: PageProps) {
  const online = useOnline()
  return (
    <>
      <title>{`${title} · ${PRODUCT_NAME}`}</title>
      {!online && (
        <p role="status" className="mb-4 rounded-xl bg-offline px-4 py-2 text-on-offline">
          You are offline. This may be out of date, and nothing can be saved.
        </p>
      )}
      <h1 className="text-2xl font-semibold">{title}</h1>
      <p className="mt-1 mb-6 text-muted">{about}</p>
      {children}
    </>
  )
}
