import type { PlaceKind } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Stethoscope from 'lucide-react-native/icons/stethoscope'

export const KINDS: Record<PlaceKind, { label: string; icon: LucideIcon }> = {
  park: { label: 'Parks', icon: PawPrint },
  vet: { label: 'Vets', icon: Stethoscope },
  shop: { label: 'Shops', icon: ShoppingBag },
}
