import Crown from 'lucide-react-native/icons/crown'
import Medal from 'lucide-react-native/icons/medal'
import { Badge } from '@/components/ui'

export function FounderBadge({
  founderNo,
  charter,
}: {
  founderNo: number | null
  charter: boolean
}) {
  if (founderNo === null) return null
  return (
    <Badge
      tone="primary"
      icon={charter ? Crown : Medal}
      label={`${charter ? 'Charter Founder' : 'Founder'} #${founderNo}`}
    />
  )
}
