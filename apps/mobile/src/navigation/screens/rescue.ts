import { AssistantScreen } from '@/screens/AssistantScreen'
import { InsightsScreen } from '@/screens/InsightsScreen'
import { LostReportFormScreen } from '@/screens/LostReportFormScreen'
import { LostReportScreen } from '@/screens/LostReportScreen'
import { PremiumScreen } from '@/screens/PremiumScreen'
import { RescueScreen } from '@/screens/RescueScreen'
import { SupportScreen } from '@/screens/SupportScreen'
import type { ScreenTable } from '../types'

export type RescueParams = {
  Rescue: undefined
  LostReport: { reportId: string }
  /** Edits `reportId` or the refused write `unsentId`, or starts from the details of `dogId`. */
  LostReportForm: { reportId?: string; unsentId?: string; dogId?: string } | undefined
  Assistant: undefined
  Premium: undefined
  Insights: undefined
  Support: undefined
}

export const rescueScreens: ScreenTable<keyof RescueParams> = {
  Rescue: { component: RescueScreen, title: 'Rescue hub', path: 'rescue' },
  LostReport: { component: LostReportScreen, title: 'Report', path: 'rescue/:reportId' },
  LostReportForm: { component: LostReportFormScreen, title: 'Report a dog', path: 'report-a-dog' },
  Assistant: { component: AssistantScreen, title: 'Assistant', path: 'assistant' },
  Premium: { component: PremiumScreen, title: 'Premium', path: 'premium' },
  Insights: { component: InsightsScreen, title: 'Insights', path: 'insights' },
  Support: { component: SupportScreen, title: 'Support', path: 'support' },
}
