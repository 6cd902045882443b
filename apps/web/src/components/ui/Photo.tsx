import { useState } from 'react'

/** Opens at full size in a new tab. */
export function Photo({ url, label }: { url: string; label: string }) {
  const [brokenUrl, setBrokenUrl] = useState<string>()
  if (brokenUrl === url) return <p className="text-sm text-muted">{label}: no longer there.</p>
  return (
    <a href={url} target="_blank" rel="noreferrer" className="block w-fit rounded-xl">
      <img
        src={url}
        alt={label}
        onError={() => setBrokenUrl(url)}
        className="h-40 min-w-20 rounded-xl border bg-tint object-contain"
      />
    </a>
  )
}
