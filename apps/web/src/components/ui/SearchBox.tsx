import { useSearchParams } from 'react-router'
import { Button } from './Button'
import { INPUT_STYLE } from './Field'

/** What the page's `SearchBox` was last asked for. */
export const useSearch = () => useSearchParams()[0].get('q') ?? ''

export function SearchBox({ label, maxLength }: { label: string; maxLength: number }) {
  const [params, setParams] = useSearchParams()
  const asked = useSearch()
  const search = (form: FormData) =>
    setParams({ ...Object.fromEntries(params), q: String(form.get('q')).trim() })
  return (
    <form role="search" action={search} className="mb-4 flex items-end gap-2">
      <label className="flex grow flex-col gap-1">
        <span className="text-sm font-semibold">{label}</span>
        <input
          key={asked}
          name="q"
          type="search"
          defaultValue={asked}
          maxLength={maxLength}
          className={INPUT_STYLE}
        />
      </label>
      <Button type="submit">Search</Button>
    </form>
  )
}
