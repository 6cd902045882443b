import type { LostReport } from '@romp/shared'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Siren from 'lucide-react-native/icons/siren'
import { Badge, type BadgeProps } from '@/components/ui'

const LOOKS = {
  lost: { label: 'Lost', tone: 'danger', icon: Siren },
  found: { label: 'Found', tone: 'success', icon: PawPrint },
  reunited: { label: 'Reunited', tone: 'success', icon: HeartHandshake },
  closed: { label: 'Closed', tone: 'neutral' },
} satisfies Record<string, BadgeProps>

export const lookOfType = (type: LostReport['type']) => LOOKS[type]

export const ReportBadge = ({ report: { state, type } }: { report: LostReport }) => (
  <Badge {...LOOKS[state === 'open' ? type : state]} />
)
