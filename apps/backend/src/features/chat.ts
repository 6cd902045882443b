import { MINUTE } from '@romp/shared'
import { serveChatLive } from '../realtime/chat'
import { servePresenceLive, stopPresence } from '../realtime/presence'
import { chatEndpoints } from '../routes/chat'
import { releaseDeletedPhotos } from '../services/chat/changing'
import { refreshInboxesShowing } from '../services/chat/threads'
import { activityOf, SAVE_ACTIVITY_EVERY_MS } from '../services/presence/activity'
import { contactsChanged } from '../services/presence/contacts'
import type { Feature } from './feature'

export const chatFeature: Feature = {
  endpoints: chatEndpoints,
  live(hub, ctx) {
    serveChatLive(hub, ctx)
    servePresenceLive(hub, ctx)
  },
  sweeps: [
    {
      name: 'save activity',
      everyMs: SAVE_ACTIVITY_EVERY_MS,
      run: (ctx) => activityOf(ctx).save(),
    },
    {
      name: 'release the photos of deleted messages',
      everyMs: 10 * MINUTE,
      run: (ctx) => releaseDeletedPhotos(ctx),
    },
  ],
  stop: stopPresence,
  async onAccountHidden(ctx, userId) {
    contactsChanged.publish(ctx, { userId })
    await refreshInboxesShowing(ctx, userId)
  },
}
