import { ParkDetailScreen } from '@/screens/ParkDetailScreen'
import type { ScreenTable } from '../types'

export type ParkParams = {
  ParkDetail: { placeId: string }
}

export const parkScreens: ScreenTable<keyof ParkParams> = {
  ParkDetail: { component: ParkDetailScreen, title: 'Park', path: 'parks/:placeId' },
}
