import { FAR_FROM_PARK_M, metresBetween, type Point } from '@romp/shared'
import History from 'lucide-react-native/icons/history'
import MapPin from 'lucide-react-native/icons/map-pin'
import { showMenu } from '@/components/ui'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'

/**
 * Calls `proceed` with "Here now" when the device is near the park or has no fix, and otherwise
 * asks first. Closing the question calls nothing. The fix goes no further than this comparison.
 */
export function useFarFromParkQuestion() {
  const { fix } = useWhereabouts()
  return (park: Point & { name: string }, proceed: (status: 'here_now' | 'was_here') => void) => {
    const metres = fix ? metresBetween(fix, park) : 0
    if (metres <= FAR_FROM_PARK_M) return proceed('here_now')
    showMenu(`You are ${formatDistance(metres)} from ${park.name}`, [
      { label: 'Check in anyway', icon: MapPin, onPress: () => proceed('here_now') },
      { label: 'Post as "Was here"', icon: History, onPress: () => proceed('was_here') },
    ])
  }
}
