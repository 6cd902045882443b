import type { ScreenTable } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type ParkParams = {
  ParkDetail: { placeId: string }
}

export const parkScreens: ScreenTable<keyof ParkParams> = {
  ParkDetail: { component: UnbuiltScreen, title: 'Park', path: 'parks/:placeId' },
}
