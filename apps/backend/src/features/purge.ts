import { HOUR } from '@romp/shared'
import { purgeClosedAccounts } from '../services/purge/purge'
import type { Feature } from './feature'

export const purgeFeature: Feature = {
  sweeps: [{ name: 'purge closed accounts', everyMs: HOUR, run: purgeClosedAccounts }],
}
