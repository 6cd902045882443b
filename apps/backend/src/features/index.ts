import { accountsFeature } from './accounts'
import { adminFeature } from './admin'
import { assistantFeature } from './assistant'
import { bookingsFeature } from './bookings'
import { chatFeature } from './chat'
import { mapFeature } from './map'
import { mediaFeature } from './media'
import { parksFeature } from './parks'
import { placesFeature } from './places'
import { postsFeature } from './posts'
import { premiumFeature } from './premium'
import { reportsFeature } from './reports'
import { rescueFeature } from './rescue'
import { purgeFeature } from './purge'

export const features = [
  accountsFeature,
  mediaFeature,
  placesFeature,
  mapFeature,
  parksFeature,
  chatFeature,
  postsFeature,
  reportsFeature,
  bookingsFeature,
  rescueFeature,
  assistantFeature,
  premiumFeature,
  adminFeature,
  purgeFeature,
]
