import { MINUTE } from '@romp/shared'
import { postEndpoints } from '../routes/posts'
import { keepAudiencesOf } from '../services/posts/posts'
import { removeExpiredStories, removeStoriesOf } from '../services/posts/stories'
import type { Feature } from './feature'

export const postsFeature: Feature = {
  endpoints: postEndpoints,
  sweeps: [{ name: 'expired stories', everyMs: MINUTE, run: removeExpiredStories }],
  async onDogDeleted(ctx, dogId) {
    await keepAudiencesOf(ctx, dogId)
    await removeStoriesOf(ctx, dogId)
  },
}
