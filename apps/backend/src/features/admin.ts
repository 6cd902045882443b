import { adminEndpoints } from '../routes/admin'
import { voidResetLink } from '../services/admin/reset-links'
import type { Feature } from './feature'

export const adminFeature: Feature = { endpoints: adminEndpoints, onAccountHidden: voidResetLink }
