import { accountScreens } from './screens/account'
import { bookingScreens } from './screens/bookings'
import { chatScreens } from './screens/chat'
import { mapScreens } from './screens/map'
import { parkScreens } from './screens/parks'
import { placeScreens } from './screens/places'
import { postScreens } from './screens/posts'
import { rescueScreens } from './screens/rescue'
import type { FeatureParams, ScreenTable } from './types'

export const screenTable: ScreenTable<keyof FeatureParams> = {
  ...accountScreens,
  ...bookingScreens,
  ...chatScreens,
  ...mapScreens,
  ...parkScreens,
  ...placeScreens,
  ...postScreens,
  ...rescueScreens,
}

export const screenNames = Object.keys(screenTable).filter(
  (name): name is keyof FeatureParams => name in screenTable,
)
