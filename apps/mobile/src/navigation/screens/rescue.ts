import type { ScreenTable } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type RescueParams = {
  Rescue: undefined
  LostReport: { reportId: string }
  Assistant: undefined
  Premium: undefined
  Insights: undefined
  Support: undefined
}

export const rescueScreens: ScreenTable<keyof RescueParams> = {
  Rescue: { component: UnbuiltScreen, title: 'Rescue hub', path: 'rescue' },
  LostReport: { component: UnbuiltScreen, title: 'Report', path: 'rescue/:reportId' },
  Assistant: { component: UnbuiltScreen, title: 'Assistant', path: 'assistant' },
  Premium: { component: UnbuiltScreen, title: 'Premium', path: 'premium' },
  Insights: { component: UnbuiltScreen, title: 'Insights', path: 'insights' },
  Support: { component: UnbuiltScreen, title: 'Support', path: 'support' },
}
