import { MINUTE, SECOND } from '@romp/shared'
import { serveParksLive } from '../realtime/parks'
import { parkEndpoints } from '../routes/parks'
import { alertOfQuietParks } from '../services/parks/alerts'
import { reshowCheckIns } from '../services/parks/audience'
import { endCheckInsOfAccount, endCheckInsOfDog, endDueCheckIns } from '../services/parks/ending'
import { refreshUsualWeeks } from '../services/parks/usual'
import type { Feature } from './feature'

export const parksFeature: Feature = {
  endpoints: parkEndpoints,
  live: serveParksLive,
  sweeps: [
    { name: 'end due check-ins', everyMs: SECOND / 2, run: endDueCheckIns },
    { name: 'alert of quiet parks', everyMs: 10 * SECOND, run: alertOfQuietParks },
    { name: 'refresh usual weeks', everyMs: MINUTE, run: refreshUsualWeeks },
  ],
  onAccountHidden: endCheckInsOfAccount,
  onDogDeleted: endCheckInsOfDog,
  onProfileChanged: reshowCheckIns,
}
