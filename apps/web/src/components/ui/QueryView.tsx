import { CircleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button } from './Button'
import { Notice } from './Notice'

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown }
  /** The title over an error. */
  failure?: string
  children: (data: Data) => ReactNode
}

/** A query's data, with its loading and error states. Data that failed to refresh stays shown. */
export function QueryView<Data>({
  query,
  failure = 'This could not be loaded',
  children,
}: Props<Data>) {
  const { data, error, refetch } = query
  const shape = 'h-32 rounded-2xl bg-tint motion-safe:animate-pulse'
  return (
    <>
      {error && (
        <Notice icon={CircleAlert} title={failure} help={error.message}>
          <Button onClick={() => refetch()}>Retry</Button>
        </Notice>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <div role="status" aria-label="Loading" className="grid gap-4">
          <div className={shape} />
          <div className={shape} />
        </div>
      )}
    </>
  )
}
