import { useState } from 'react'
import { useHref } from 'react-router'
import type { Answer } from '@romp/shared'
import { formatTime } from '../../lib/format'
import { Button } from '../ui/Button'
import { INPUT_STYLE } from '../ui/Field'

export function ResetLink({ token, expiresAt }: Answer<'makeResetLink'>) {
  // In the fragment, which a browser sends to no server and so to no log.
  const link = `${location.origin}${useHref('/reset')}#${token}`
  const [copied, setCopied] = useState(false)
  const copy = () => navigator.clipboard.writeText(link).then(() => setCopied(true))
  return (
    <>
      <div className="flex w-full gap-2">
        <input
          aria-label="Reset link"
          readOnly
          autoFocus
          value={link}
          onFocus={(event) => event.target.select()}
          className={INPUT_STYLE}
        />
        {window.isSecureContext && (
          <Button tone="primary" onClick={copy}>
            {copied ? 'Copied' : 'Copy'}
          </Button>
        )}
      </div>
      <p className="text-sm text-muted">
        It works until {formatTime(expiresAt)}, and will not be shown again.
      </p>
    </>
  )
}
