import { MINUTE } from '@romp/shared'
import { mediaEndpoints, mountMediaFiles } from '../routes/media'
import { eraseDue, finishErasing } from '../services/media/removal'
import { loadSigningKey } from '../services/media/signing'
import { clearOldScratch } from '../services/media/storage'
import type { Feature } from './feature'

export const mediaFeature: Feature = {
  endpoints: mediaEndpoints,
  mount: mountMediaFiles,
  start: loadSigningKey,
  stop: finishErasing,
  sweeps: [
    { name: 'unused uploads', everyMs: 10 * MINUTE, run: eraseDue },
    { name: 'abandoned scratch folders', everyMs: 60 * MINUTE, run: clearOldScratch },
  ],
}
