import {
  BadgeCheck,
  Flag,
  Headset,
  Scale,
  ScrollText,
  Store,
  Trees,
  Upload,
  Users,
  type LucideIcon,
} from 'lucide-react'
import type { ComponentType } from 'react'
import type { QueueName } from '@romp/shared'
import { AccountsPage } from './AccountsPage'
import { ClaimsPage } from './ClaimsPage'
import { DisputesPage } from './DisputesPage'
import { ImportPage } from './ImportPage'
import { LogPage } from './LogPage'
import { ParksPage } from './ParksPage'
import { ProvidersPage } from './ProvidersPage'
import { ReportsPage } from './ReportsPage'
import { SupportPage } from './SupportPage'

interface Section {
  path: string
  label: string
  icon: LucideIcon
  Page: ComponentType
  /** Whose count of waiting items the sidebar shows. */
  queue?: QueueName
}

export const SECTIONS: Section[] = [
  {
    path: '/providers',
    label: 'Providers',
    icon: BadgeCheck,
    Page: ProvidersPage,
    queue: 'providers',
  },
  { path: '/reports', label: 'Reports', icon: Flag, Page: ReportsPage, queue: 'reports' },
  { path: '/disputes', label: 'Disputes', icon: Scale, Page: DisputesPage, queue: 'disputes' },
  { path: '/claims', label: 'Listing claims', icon: Store, Page: ClaimsPage, queue: 'claims' },
  { path: '/parks', label: 'Added parks', icon: Trees, Page: ParksPage, queue: 'parks' },
  { path: '/support', label: 'Support', icon: Headset, Page: SupportPage, queue: 'support' },
  { path: '/accounts', label: 'Accounts', icon: Users, Page: AccountsPage },
  { path: '/import', label: 'Import places', icon: Upload, Page: ImportPage },
  { path: '/log', label: 'Action log', icon: ScrollText, Page: LogPage },
]
