import { HOUR } from '@romp/shared'
import { rescueEndpoints } from '../routes/rescue'
import { alertQueue } from '../services/rescue/alerts'
import { closeOldReports } from '../services/rescue/reports'
import type { Feature } from './feature'

export const rescueFeature: Feature = {
  endpoints: rescueEndpoints,
  start: (ctx) => alertQueue.start(ctx),
  stop: (ctx) => alertQueue.stop(ctx),
  sweeps: [
    alertQueue.sweep,
    { name: 'close old lost reports', everyMs: HOUR, run: closeOldReports },
  ],
}
