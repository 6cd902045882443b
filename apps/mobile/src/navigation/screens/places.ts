import type { ScreenTable } from '../types'
import { UnbuiltScreen } from '../UnbuiltScreen'

export type PlaceParams = {
  PlaceDetail: { placeId: string }
}

export const placeScreens: ScreenTable<keyof PlaceParams> = {
  PlaceDetail: { component: UnbuiltScreen, title: 'Place', path: 'places/:placeId' },
}
