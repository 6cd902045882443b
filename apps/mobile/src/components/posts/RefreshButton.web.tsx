import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { IconButton } from '@/components/ui'

/** A browser has no pull to refresh. */
export function RefreshButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      variant="card"
      aria-busy={busy}
      color={busy ? 'inputEdge' : 'text'}
      onPress={onPress}
    />
  )
}
