import { HOUR } from '@romp/shared'
import { accountEndpoints } from '../routes/accounts'
import { dogEndpoints } from '../routes/dogs'
import { notificationEndpoints } from '../routes/notifications'
import { peopleEndpoints } from '../routes/people'
import { serverEndpoints } from '../routes/server'
import { forgetSpentLimits } from '../services/limits/limits'
import type { Feature } from './feature'

export const accountsFeature: Feature = {
  endpoints: [
    ...serverEndpoints,
    ...accountEndpoints,
    ...dogEndpoints,
    ...peopleEndpoints,
    ...notificationEndpoints,
  ],
  sweeps: [{ name: 'forget spent limits', everyMs: HOUR, run: forgetSpentLimits }],
}
