import { useState } from 'react'
import { thumbUrlOf } from '@romp/shared'

/** Photos and videos, each of which opens at full size in a new tab. */
export function Files({ urls, label }: { urls: string[]; label: string }) {
  return (
    <div className="flex flex-wrap gap-2">
      {urls.map((url, index) => (
        <Thumbnail key={url} url={url} label={`${label} ${index + 1}`} />
      ))}
    </div>
  )
}

function Thumbnail({ url, label }: { url: string; label: string }) {
  const [isGone, setGone] = useState(false)
  if (isGone) return <p className="text-muted">{label} is no longer there.</p>
  return (
    <a href={url} target="_blank" rel="noreferrer" className="block rounded-xl">
      <img
        src={thumbUrlOf(url)}
        alt={label}
        onError={() => setGone(true)}
        className="h-40 min-w-20 rounded-xl border bg-tint object-contain"
      />
    </a>
  )
}
