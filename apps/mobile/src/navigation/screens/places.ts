import { PlaceDetailScreen } from '@/screens/PlaceDetailScreen'
import type { ScreenTable } from '../types'

export type PlaceParams = {
  PlaceDetail: { placeId: string }
}

export const placeScreens: ScreenTable<keyof PlaceParams> = {
  PlaceDetail: { component: PlaceDetailScreen, title: 'Place', path: 'places/:placeId' },
}
