import { MINUTE } from '@romp/shared'
import { premiumEndpoints } from '../routes/premium'
import { renewDueSubscriptions, stopRenewal } from '../services/premium/subscriptions'
import type { Feature } from './feature'

export const premiumFeature: Feature = {
  endpoints: premiumEndpoints,
  sweeps: [{ name: 'renew subscriptions', everyMs: 10 * MINUTE, run: renewDueSubscriptions }],
  onAccountHidden: stopRenewal,
}
