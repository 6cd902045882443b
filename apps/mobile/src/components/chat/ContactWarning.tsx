import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { Notice } from '@/components/ui'
import type { ChatLine } from './chat-lines'

/** The warning goes by itself once the talk has moved on by this many messages. */
const RECENT_LINES = 8

export function ContactWarning({ lines }: { lines: ChatLine[] }) {
  const [dismissedKey, setDismissedKey] = useState<string>()
  const flagged = lines.slice(0, RECENT_LINES).find((line) => line.flaggedContact)
  if (!flagged || flagged.key === dismissedKey) return null
  return (
    <Notice
      tone="warning"
      icon={ShieldCheck}
      title="Contact details were shared"
      text="Booking in the app keeps you protected, and part of each booking supports partner shelters."
      onDismiss={() => setDismissedKey(flagged.key)}
    />
  )
}
